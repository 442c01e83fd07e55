import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { RADIUS, SPACING } from "@/constants/theme";
import { dateParts, FRIDAY, weekdayOf } from "@/domain/civilDate";
import { eventOn } from "@/domain/hijri/events";
import { useTheme } from "@/hooks/useTheme";
import { useTimetable, useToday } from "@/hooks/useTimetable";
import { formatDateWithWeekday, formatDayAndMonth, formatHijriDate, nameIn } from "@/i18n/format";
import type { CivilDate } from "@/types/time";
import { CellText } from "../CellText";

/** From Monday to Sunday. */
const WEEKDAYS = [1, 2, 3, 4, 5, 6, 0];

function toWeeks(dates: CivilDate[]): CivilDate[][] {
  const weeks: CivilDate[][] = [];
  for (const date of dates) {
    if (weeks.length === 0 || weekdayOf(date) === WEEKDAYS[0]) weeks.push([]);
    weeks.at(-1)?.push(date);
  }
  return weeks;
}

function DayCell({ date }: { date: CivilDate }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const hijriDate = useTimetable().hijri.dateOf(date);
  const isToday = date === useToday();
  const event = eventOn(hijriDate);
  const { day } = dateParts(date);
  const label = [
    isToday && t("dates.today"),
    formatHijriDate(t, hijriDate),
    formatDateWithWeekday(t, date),
    event && t(`ramadan.events.${event.id}`),
  ];
  return (
    <View
      accessible
      aria-label={label.filter(Boolean).join(", ")}
      style={[styles.cell, styles.day, isToday && { backgroundColor: colors.primary }]}
    >
      <CellText variant="bodyStrong" tone={isToday ? "onPrimary" : "text"}>
        {hijriDate.day}
      </CellText>
      <CellText variant="tiny" tone={isToday ? "onPrimary" : "textSecondary"}>
        {day === 1 ? formatDayAndMonth(t, date) : day}
      </CellText>
      <View
        style={[styles.dot, event && { backgroundColor: isToday ? colors.onPrimary : colors.gold }]}
      />
    </View>
  );
}

export function HijriGrid({ dates }: { dates: CivilDate[] }): ReactElement {
  const { t } = useTranslation();
  return (
    <View>
      <View aria-hidden style={styles.week}>
        {WEEKDAYS.map((weekday) => (
          <CellText
            key={weekday}
            variant="tiny"
            tone={weekday === FRIDAY ? "primary" : "textSecondary"}
            style={styles.cell}
          >
            {nameIn(t, "shortWeekdays", weekday)}
          </CellText>
        ))}
      </View>
      {toWeeks(dates).map((week) => (
        <View key={week[0]} style={styles.week}>
          {WEEKDAYS.map((weekday) => {
            const date = week.find((each) => weekdayOf(each) === weekday);
            return date ? (
              <DayCell key={weekday} date={date} />
            ) : (
              <View key={weekday} style={styles.cell} />
            );
          })}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  week: { flexDirection: "row" },
  cell: { flex: 1, paddingVertical: SPACING.xs },
  day: { alignItems: "center", borderRadius: RADIUS.sm },
  dot: { width: 6, height: 6, borderRadius: RADIUS.full },
});
