import { useCallback, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { BackHeader } from "@/components/BackHeader";
import { Chip } from "@/components/Chip";
import { Divider } from "@/components/Divider";
import { IconButton } from "@/components/IconButton";
import { NotLoaded } from "@/components/NotLoaded";
import { AyahList } from "@/components/reader/AyahList";
import { Screen } from "@/components/Screen";
import { SPACING } from "@/constants/theme";
import { useRuntime } from "@/contexts/RuntimeContext";
import { surahName } from "@/domain/quran/names";
import { useHeldWhileCovered } from "@/hooks/useHeldWhileCovered";
import { useListening } from "@/hooks/useListening";
import { useLoaded } from "@/hooks/useLoaded";
import { useEdition, useQuranChoice } from "@/hooks/useQuranChoice";
import { useReadingPlace } from "@/hooks/useReadingPlace";
import { useSetting } from "@/hooks/useSetting";
import { useWhileVisible } from "@/hooks/useWhileVisible";
import type { ScreenProps } from "@/types/navigation";

function Reader({ navigation, route }: ScreenProps<"Reader">): ReactElement {
  const { t } = useTranslation();
  const { device, player, quran } = useRuntime();
  const { surah } = route.params;
  // The list is laid out again once, on return from the settings, and not at each change.
  const edition = useHeldWhileCovered(useEdition());
  const fontSize = useHeldWhileCovered(useQuranChoice("fontSize"));
  const { ayah, moveTo } = useReadingPlace(route.params);
  const loaded = useLoaded(
    useCallback(() => quran.library.openSurah(surah, edition), [edition, quran, surah]),
  );
  const passage = loaded.status === "ready" ? loaded.value : undefined;
  const row = passage?.ayahs[ayah - 1];
  const isRecited = useListening((listening) => listening?.surah === surah);
  useWhileVisible(device.system.keepAwake);

  return (
    <Screen fill="card">
      <BackHeader title={surahName(surah, useSetting("language"))}>
        {!isRecited && (
          <IconButton
            icon="play"
            size={40}
            label={t("recitation.listen")}
            onPress={() => player.playFrom({ surah, ayah })}
          />
        )}
        <IconButton
          icon="sliders"
          size={40}
          label={t("quran.settings.title")}
          onPress={() => navigation.navigate("QuranSettings")}
        />
      </BackHeader>
      <View style={styles.chips}>
        <Chip text={t("quran.surahTitle", { name: surah })} />
        {row && <Chip text={t("quran.juz", { number: row.juz })} />}
        {row && <Chip text={t("quran.page", { number: row.page })} />}
        <Chip text={t(`quran.riwayat.${edition.riwaya}`)} fill="goldTint" ink="goldText" />
      </View>
      <Divider />
      {passage ? (
        // Every row changes height with the size, so the list is laid out afresh at the same ayah.
        <AyahList
          key={fontSize}
          passage={passage}
          fontSize={fontSize}
          currentAyah={ayah}
          onMove={moveTo}
        />
      ) : (
        <NotLoaded subject="quran" loaded={loaded} />
      )}
    </Screen>
  );
}

export function ReaderScreen(props: ScreenProps<"Reader">): ReactElement {
  const { surah, ayah } = props.route.params;
  // The player can send an open reader to another place, where it starts afresh.
  return <Reader key={`${surah}:${ayah}`} {...props} />;
}

const styles = StyleSheet.create({
  chips: {
    flexDirection: "row",
    flexWrap: "wrap",
    gap: 6,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.sm,
  },
});
