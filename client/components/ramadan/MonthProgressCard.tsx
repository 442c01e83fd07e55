import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { SPACING } from "@/constants/theme";
import { FIRST_OF_LAST_TEN, type Fast } from "@/domain/hijri/ramadan";
import { useTheme } from "@/hooks/useTheme";
import { AppText } from "../AppText";
import { Figures, type Figure } from "../Figures";
import { ProgressBar } from "../ProgressBar";
import { SeasonCard } from "./SeasonCard";

export function MonthProgressCard({ fast: { number, daysInMonth } }: { fast: Fast }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const figures: Figure[] = [
    { value: number, label: t("ramadan.day"), tone: "primary" },
    { value: daysInMonth - number, label: t("ramadan.daysLeft") },
  ];
  if (number < FIRST_OF_LAST_TEN) {
    figures.push({ value: FIRST_OF_LAST_TEN - number, label: t("ramadan.toLastTen") });
  }

  return (
    <SeasonCard title={t("ramadan.mubarak")}>
      <Figures variant="display" figures={figures} />
      <View aria-hidden style={styles.bar}>
        <ProgressBar fraction={number / daysInMonth} track="card" />
        <View
          style={[
            styles.mark,
            {
              start: `${(100 * (FIRST_OF_LAST_TEN - 1)) / daysInMonth}%`,
              backgroundColor: colors.gold,
            },
          ]}
        />
        <AppText variant="caption" tone="textSecondary" style={styles.lastTen}>
          {t("ramadan.lastTen")}
        </AppText>
      </View>
    </SeasonCard>
  );
}

const styles = StyleSheet.create({
  bar: { gap: SPACING.sm },
  mark: { position: "absolute", top: -4, width: 3, height: 14, borderRadius: 2 },
  lastTen: { alignSelf: "flex-end" },
});
