import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { AppText } from "@/components/AppText";
import { BackHeader } from "@/components/BackHeader";
import { Card } from "@/components/Card";
import { MonthPager } from "@/components/MonthPager";
import { Picture } from "@/components/pictures/Picture";
import { StarPattern } from "@/components/pictures/StarPattern";
import { ComingEvents } from "@/components/ramadan/ComingEvents";
import { HijriGrid } from "@/components/ramadan/HijriGrid";
import { Screen } from "@/components/Screen";
import { ScreenScroll } from "@/components/ScreenScroll";
import { SectionLabel } from "@/components/SectionLabel";
import { SPACING } from "@/constants/theme";
import { datesFrom } from "@/domain/civilDate";
import { monthAt, monthIndex } from "@/domain/hijri/ummAlQura";
import { useTimetable, useToday } from "@/hooks/useTimetable";
import {
  formatDateWithWeekday,
  formatHijriDate,
  formatHijriMonth,
  formatMonth,
} from "@/i18n/format";

export function HijriMonthScreen(): ReactElement {
  const { t } = useTranslation();
  const { hijri } = useTimetable();
  const today = useToday();
  const [monthsAhead, setMonthsAhead] = useState(0);
  const month = monthAt(monthIndex(hijri.dateOf(today)) + monthsAhead);
  const dates = datesFrom(hijri.startOf(month), hijri.lengthOf(month));
  const civilMonths = new Set(dates.map((date) => formatMonth(t, date)));

  return (
    <Screen>
      <BackHeader title={t("ramadan.calendar.title")} />
      <ScreenScroll>
        <Card fill="hero" accessible style={styles.hero}>
          <StarPattern tone="onHero" />
          <Picture name="crescent" size={48} />
          <AppText variant="heading" tone="onHero" centered>
            {formatHijriDate(t, hijri.dateOf(today))}
          </AppText>
          <AppText variant="small" tone="onHeroSecondary" centered>
            {formatDateWithWeekday(t, today)}
          </AppText>
        </Card>
        <Card style={styles.month}>
          <MonthPager
            title={formatHijriMonth(t, month)}
            subtitle={[...civilMonths].join(" – ")}
            onStep={(step) => setMonthsAhead(monthsAhead + step)}
          />
          <HijriGrid dates={dates} />
        </Card>
        <SectionLabel text={t("ramadan.calendar.upcoming")} />
        <ComingEvents />
        <AppText variant="caption" tone="textSecondary" centered>
          {t("ramadan.calendar.note")}
        </AppText>
      </ScreenScroll>
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: "center", gap: SPACING.xs, overflow: "hidden" },
  month: { paddingHorizontal: SPACING.sm },
});
