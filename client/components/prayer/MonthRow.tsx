import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { RADIUS, SPACING } from "@/constants/theme";
import { dateParts, FRIDAY, weekdayOf } from "@/domain/civilDate";
import { clockTimeIn } from "@/domain/zonedTime";
import { useTheme } from "@/hooks/useTheme";
import { formatDateWithWeekday, nameIn } from "@/i18n/format";
import { TIMES_OF_DAY, type DayTimes } from "@/types/prayer";
import { CellText } from "../CellText";

export const MONTH_ROW_HEIGHT = 44;
export const CALCULATED_MARK = "*";
export const ESTIMATE_MARK = "≈";

export function MonthHeadings(): ReactElement {
  const { t } = useTranslation();
  const names = TIMES_OF_DAY.map((name) =>
    t(name === "sunrise" ? "prayer.month.sunrise" : `prayer.names.${name}`),
  );
  return (
    <View aria-hidden style={styles.headings}>
      {[t("prayer.month.day"), ...names].map((heading) => (
        <CellText key={heading} variant="tiny" tone="textSecondary" style={styles.cell}>
          {heading}
        </CellText>
      ))}
    </View>
  );
}

interface MonthRowProps {
  day: DayTimes;
  timeZone: string;
  isToday: boolean;
}

function markOf({ isPolarEstimate, source }: DayTimes): string {
  if (isPolarEstimate) return ESTIMATE_MARK;
  return source === "official" ? "" : CALCULATED_MARK;
}

export function MonthRow({ day, timeZone, isToday }: MonthRowProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const weekday = weekdayOf(day.date);
  const times = TIMES_OF_DAY.map((name) => ({
    name,
    time: clockTimeIn(day.times[name], timeZone),
  }));
  const ink = isToday ? "onPrimary" : "text";
  const dayInk = weekday === FRIDAY && !isToday ? "goldText" : ink;
  const label = [
    ...(isToday ? [t("dates.today")] : []),
    formatDateWithWeekday(t, day.date),
    ...times.map(({ name, time }) => `${t(`prayer.names.${name}`)} ${time}`),
    t(day.isPolarEstimate ? "prayer.month.estimated" : `prayer.badge.${day.source}`),
  ].join(", ");

  return (
    <View
      accessible
      aria-label={label}
      style={[
        styles.row,
        weekday === FRIDAY && { backgroundColor: colors.goldTint },
        isToday && { backgroundColor: colors.primary },
      ]}
    >
      <View style={styles.cell}>
        <CellText variant="smallStrong" tone={dayInk}>
          {dateParts(day.date).day + markOf(day)}
        </CellText>
        <CellText variant="tiny" tone={dayInk}>
          {nameIn(t, "shortWeekdays", weekday)}
        </CellText>
      </View>
      {times.map(({ name, time }) => (
        <CellText
          key={name}
          variant="small"
          tone={ink}
          style={[styles.cell, day.source !== "official" && styles.calculated]}
        >
          {time}
        </CellText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  headings: { flexDirection: "row", paddingVertical: SPACING.sm },
  row: {
    flexDirection: "row",
    alignItems: "center",
    height: MONTH_ROW_HEIGHT,
    borderRadius: RADIUS.sm,
  },
  cell: { flex: 1 },
  calculated: { fontStyle: "italic" },
});
