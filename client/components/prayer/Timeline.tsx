import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { RADIUS, SPACING } from "@/constants/theme";
import type { PrayerMoment } from "@/domain/prayer/nextPrayer";
import { useTheme } from "@/hooks/useTheme";
import { formatDayAndMonth } from "@/i18n/format";
import { TIMES_OF_DAY, type DayTimes, type TimeOfDay } from "@/types/prayer";
import { TimeRow, type Standing, type TimeRowProps } from "./TimeRow";

interface TimelineProps {
  day: DayTimes;
  next: PrayerMoment;
  now: Date;
}

/** Today's six times, joined by the next prayer when that belongs to another day. */
export function Timeline({ day, next, now }: TimelineProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();

  function standingOf(name: TimeOfDay): Standing {
    if (next.day.date === day.date && next.prayer === name) return "next";
    return day.times[name] <= now ? "past" : "later";
  }

  const rows: TimeRowProps[] = TIMES_OF_DAY.map((name) => ({
    day,
    name,
    standing: standingOf(name),
  }));
  const nextRow = { day: next.day, name: next.prayer, standing: "next" } as const;
  if (next.day.date > day.date) {
    rows.push({ ...nextRow, dayLabel: t("dates.tomorrow") });
  } else if (next.day.date < day.date) {
    rows.unshift({ ...nextRow, dayLabel: formatDayAndMonth(t, next.day.date) });
  }

  return (
    <View style={styles.timeline}>
      {rows.map((row, index) => {
        const reached = row.standing === "later" ? colors.border : colors.primary;
        const passed = row.standing === "past" ? colors.primary : colors.border;
        return (
          <View key={row.day.date + row.name} style={styles.entry}>
            <View style={styles.rail}>
              <View style={[styles.line, index > 0 && { backgroundColor: reached }]} />
              <View
                style={[
                  styles.dot,
                  row.standing === "next" && styles.nextDot,
                  { backgroundColor: reached },
                ]}
              />
              <View style={[styles.line, index < rows.length - 1 && { backgroundColor: passed }]} />
            </View>
            <TimeRow {...row} />
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  timeline: { marginVertical: -SPACING.xs },
  entry: { flexDirection: "row", gap: SPACING.sm },
  rail: { width: 14, alignItems: "center" },
  line: { flex: 1, width: 2 },
  dot: { width: 8, height: 8, borderRadius: RADIUS.full },
  nextDot: { width: 14, height: 14 },
});
