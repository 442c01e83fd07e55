import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { RefreshControl } from "react-native";
import { AlertBanner } from "@/components/alerts/AlertBanner";
import { AppText } from "@/components/AppText";
import { Hero } from "@/components/prayer/Hero";
import { Notices } from "@/components/prayer/Notices";
import { TimeBanners } from "@/components/prayer/TimeBanners";
import { Timeline } from "@/components/prayer/Timeline";
import { FastCard } from "@/components/ramadan/FastCard";
import { MonthProgressCard } from "@/components/ramadan/MonthProgressCard";
import { SeasonCard } from "@/components/ramadan/SeasonCard";
import { UntilRamadanCard } from "@/components/ramadan/UntilRamadanCard";
import { Screen } from "@/components/Screen";
import { ScreenScroll } from "@/components/ScreenScroll";
import { useRuntime } from "@/contexts/RuntimeContext";
import { minutesUntil } from "@/domain/countdown";
import { ramadanStatus } from "@/domain/hijri/ramadan";
import { nextPrayer } from "@/domain/prayer/nextPrayer";
import { clockTimeIn, dateIn } from "@/domain/zonedTime";
import { useLastUpdate } from "@/hooks/useLastUpdate";
import { useNow } from "@/hooks/useNow";
import { useTheme } from "@/hooks/useTheme";
import { useTimetable } from "@/hooks/useTimetable";

export function PrayerScreen(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { calendar, place } = useRuntime();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const update = useLastUpdate();
  const timetable = useTimetable();
  const now = useNow("minute");
  const day = timetable.day(dateIn(now, timetable.timeZone));
  const next = nextPrayer(timetable, now);
  const ramadan = ramadanStatus(timetable, now);

  async function refresh(): Promise<void> {
    setIsRefreshing(true);
    void place.refresh();
    await calendar.refresh();
    setIsRefreshing(false);
  }

  return (
    <Screen>
      <ScreenScroll
        refreshControl={
          <RefreshControl
            refreshing={isRefreshing}
            onRefresh={refresh}
            tintColor={colors.primary}
            colors={[colors.primary]}
            progressBackgroundColor={colors.card}
          />
        }
      >
        <Hero day={day} next={next} now={now} />
        {ramadan.phase === "fasting" && <FastCard fast={ramadan.fast} />}
        {ramadan.phase === "eve" && (
          <SeasonCard
            title={t("ramadan.begun")}
            subtitle={t("ramadan.firstSuhoor", {
              time: clockTimeIn(ramadan.suhoor, timetable.timeZone),
            })}
          />
        )}
        {ramadan.phase === "eid" && (
          <SeasonCard title={t("ramadan.eid")} subtitle={t("ramadan.eidText")} />
        )}
        <TimeBanners day={day} now={now} />
        <AlertBanner />
        <Timeline day={day} next={next} now={now} />
        <Notices today={day.date} />
        {ramadan.phase === "fasting" && <MonthProgressCard fast={ramadan.fast} />}
        {ramadan.phase === "countdown" && (
          <UntilRamadanCard
            minutesLeft={minutesUntil(ramadan.startsAt, now)}
            firstDay={ramadan.firstDay}
          />
        )}
        {update && !update.isStale && (
          <AppText variant="caption" tone="textSecondary" centered>
            {update.text}
          </AppText>
        )}
      </ScreenScroll>
    </Screen>
  );
}
