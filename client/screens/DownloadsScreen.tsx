import { useCallback, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { BackHeader } from "@/components/BackHeader";
import { DownloadRow } from "@/components/recitation/DownloadRow";
import { DownloadsSummary } from "@/components/recitation/DownloadsSummary";
import { ReciterCard } from "@/components/recitation/ReciterCard";
import { Screen } from "@/components/Screen";
import { ScreenList } from "@/components/ScreenList";
import { SPACING } from "@/constants/theme";
import { useRuntime } from "@/contexts/RuntimeContext";
import { reciterName } from "@/domain/quran/names";
import { useQuranChoice } from "@/hooks/useQuranChoice";
import { useSetting } from "@/hooks/useSetting";
import { useWhileVisible } from "@/hooks/useWhileVisible";
import { EVERY_SURAH } from "@/stores/downloadStore";

export function DownloadsScreen(): ReactElement {
  const { t } = useTranslation();
  const reciter = useQuranChoice("reciter");
  const name = reciterName(reciter, useSetting("language"));
  const downloads = useRuntime().quran.downloadsOf(reciter);
  useWhileVisible(useCallback(() => void downloads.scan(EVERY_SURAH), [downloads]));

  return (
    <Screen>
      <BackHeader title={t("recitation.downloads.title")} />
      <ScreenList
        data={EVERY_SURAH}
        renderItem={({ item }) => <DownloadRow surah={item} downloads={downloads} />}
        ListHeaderComponent={
          <View style={styles.header}>
            <ReciterCard />
            <DownloadsSummary downloads={downloads} reciterName={name} />
          </View>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { gap: SPACING.md, paddingVertical: SPACING.sm } });
