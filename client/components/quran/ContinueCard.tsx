import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { SPACING } from "@/constants/theme";
import { useRuntime } from "@/contexts/RuntimeContext";
import { citeAyah } from "@/domain/quran/names";
import { useInChosenRiwaya } from "@/hooks/useInChosenRiwaya";
import { useSetting } from "@/hooks/useSetting";
import type { AyahReference } from "@/types/quran";
import { AppText } from "../AppText";
import { Card } from "../Card";
import { Chip } from "../Chip";
import { Icon } from "../Icon";
import { IconCircle } from "../IconCircle";
import { StarPattern } from "../pictures/StarPattern";
import { Touchable } from "../Touchable";

const RECENT_SURAHS = 4;

/** The last place read, and under it the last place in each of a few earlier surahs. */
export function ContinueCard(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const language = useSetting("language");
  const { places } = useStore(useRuntime().quran.progress);
  const [latest, ...earlier] = places.slice(0, RECENT_SURAHS).map(useInChosenRiwaya());
  if (!latest) return null;

  const open = ({ surah, ayah }: AyahReference): void =>
    navigation.navigate("Reader", { surah, ayah });
  const labelOf = (place: AyahReference): string =>
    `${t("quran.continue")}: ${citeAyah(place, language)}`;

  return (
    <Card fill="hero" style={styles.card}>
      <StarPattern tone="onHero" />
      <Touchable aria-label={labelOf(latest)} onPress={() => open(latest)} style={styles.latest}>
        <IconCircle icon="book-open" look="hero" />
        <View style={styles.words}>
          <AppText variant="label" tone="heroAccent">
            {t("quran.continue")}
          </AppText>
          <AppText variant="subheading" tone="onHero">
            {citeAyah(latest, language)}
          </AppText>
        </View>
        <Icon name="chevron-right" tone="onHero" />
      </Touchable>
      <View style={styles.earlier}>
        {earlier.map((place) => (
          <Touchable
            key={place.surah}
            aria-label={labelOf(place)}
            onPress={() => open(place)}
            style={styles.chip}
          >
            <Chip text={citeAyah(place, language)} fill="heroChip" ink="onHero" />
          </Touchable>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: SPACING.xs, overflow: "hidden" },
  latest: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingVertical: SPACING.md,
  },
  words: { flex: 1 },
  earlier: { flexDirection: "row", flexWrap: "wrap", columnGap: SPACING.sm },
  chip: { justifyContent: "center" },
});
