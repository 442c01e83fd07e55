import { useRef, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, type ScrollViewInstance } from "react-native";
import { AppText } from "@/components/AppText";
import { BackHeader } from "@/components/BackHeader";
import { Card } from "@/components/Card";
import { Divider } from "@/components/Divider";
import { MonthPager } from "@/components/MonthPager";
import {
  CALCULATED_MARK,
  ESTIMATE_MARK,
  MONTH_ROW_HEIGHT,
  MonthHeadings,
  MonthRow,
} from "@/components/prayer/MonthRow";
import { Screen } from "@/components/Screen";
import { SPACING } from "@/constants/theme";
import { datesOfMonth, firstOfMonth } from "@/domain/civilDate";
import { useBottomClearance } from "@/hooks/useBottomClearance";
import { usePlaceName } from "@/hooks/usePlaceName";
import { useTimetable, useToday } from "@/hooks/useTimetable";
import { formatHijriMonth, formatMonth } from "@/i18n/format";

const ROWS_ABOVE_TODAY = 3;

export function MonthTimetableScreen(): ReactElement {
  const { t } = useTranslation();
  const timetable = useTimetable();
  const today = useToday();
  const marginBottom = useBottomClearance();
  const scroll = useRef<ScrollViewInstance>(null);
  const [month, setMonth] = useState(firstOfMonth(today));
  const dates = datesOfMonth(month);
  const days = dates.map(timetable.day);
  const hijriMonths = new Set(
    dates.map((date) => formatHijriMonth(t, timetable.hijri.dateOf(date))),
  );
  const legend = [
    days.some(({ source }) => source !== "official")
      ? `${CALCULATED_MARK} ${t("prayer.month.calculated")}`
      : t("prayer.badge.official"),
    ...(days.some(({ isPolarEstimate }) => isPolarEstimate)
      ? [`${ESTIMATE_MARK} ${t("prayer.month.estimated")}`]
      : []),
  ];

  function showToday(): void {
    const y = Math.max(0, dates.indexOf(today) - ROWS_ABOVE_TODAY) * MONTH_ROW_HEIGHT;
    scroll.current?.scrollTo({ y, animated: false });
  }

  return (
    <Screen>
      <BackHeader title={t("prayer.month.title")} subtitle={usePlaceName()} />
      <Card style={[styles.table, { marginBottom }]}>
        <MonthPager
          title={formatMonth(t, month)}
          subtitle={[...hijriMonths].join(" – ")}
          onStep={(step) => setMonth(firstOfMonth(month, step))}
        />
        <MonthHeadings />
        <Divider />
        <ScrollView key={month} ref={scroll} onContentSizeChange={showToday}>
          {days.map((day) => (
            <MonthRow
              key={day.date}
              day={day}
              timeZone={timetable.timeZone}
              isToday={day.date === today}
            />
          ))}
        </ScrollView>
        <Divider />
        <AppText
          variant="caption"
          tone="textSecondary"
          centered
          maxFontSizeMultiplier={1.4}
          style={styles.legend}
        >
          {legend.join("\n")}
        </AppText>
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  table: {
    flex: 1,
    gap: 0,
    marginHorizontal: SPACING.sm,
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.sm,
  },
  legend: { paddingTop: SPACING.sm },
});
