import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { ARABIC_FONT, RADIUS, SIZE, SPACING } from "@/constants/theme";
import { getSurah } from "@/data/surahs";
import { useIsRecited } from "@/hooks/useListening";
import { useTheme } from "@/hooks/useTheme";
import type { Passage } from "@/types/quran";
import { AppText } from "../AppText";
import { StarPattern } from "../pictures/StarPattern";
import { RecitedText } from "../RecitedText";
import { TranslatedVerses } from "./TranslatedVerses";

export function SurahHeading({
  passage,
  fontSize,
}: {
  passage: Passage;
  fontSize: number;
}): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { surah, ayahs, basmala, fontFamily, translation } = passage;
  const { arabicName, revelation } = getSurah(surah);
  const isRecited = useIsRecited(surah, 0);
  const facts = [t(`quran.revelation.${revelation}`), t("quran.ayahs", { count: ayahs.length })];

  return (
    <View>
      <View style={[styles.frame, { borderColor: colors.gold, backgroundColor: colors.goldTint }]}>
        <StarPattern tone="goldText" />
        <View
          accessible
          role="heading"
          style={[styles.cartouche, { borderColor: colors.gold, backgroundColor: colors.card }]}
        >
          <RecitedText
            centered
            text={t("quran.surahTitle", { lng: "ar", name: arabicName })}
            fontFamily={ARABIC_FONT}
            fontSize={26}
          />
          <AppText variant="caption" tone="goldText" centered>
            {facts.join(" · ")}
          </AppText>
        </View>
      </View>
      {basmala && (
        <View style={[styles.basmala, isRecited && { backgroundColor: colors.primaryTint }]}>
          <RecitedText centered text={basmala.text} fontFamily={fontFamily} fontSize={fontSize} />
          {translation && basmala.translation.length > 0 && (
            <TranslatedVerses verses={basmala.translation} direction={translation.direction} />
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    margin: SIZE.gutter,
    marginBottom: SPACING.sm,
    paddingVertical: SPACING.sm,
    paddingHorizontal: SPACING.huge,
    borderWidth: 1.5,
    borderRadius: RADIUS.sm,
    overflow: "hidden",
  },
  cartouche: {
    paddingBottom: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderWidth: 1,
    borderRadius: 40,
  },
  basmala: { gap: SPACING.sm, paddingHorizontal: SPACING.xl, paddingVertical: SPACING.md },
});
