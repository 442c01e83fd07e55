import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { SPACING } from "@/constants/theme";
import { minutesUntil } from "@/domain/countdown";
import { RAMADAN } from "@/domain/hijri/hijriCalendar";
import { isJumuah, pendingIqama, type PrayerMoment } from "@/domain/prayer/nextPrayer";
import { clockTimeIn, dateIn } from "@/domain/zonedTime";
import { useTimetable } from "@/hooks/useTimetable";
import { formatDuration } from "@/i18n/format";
import type { DayTimes } from "@/types/prayer";
import { AppText } from "../AppText";
import { ArabicName } from "../ArabicName";
import { Card } from "../Card";
import { Chip } from "../Chip";
import { IconButton } from "../IconButton";
import { Picture } from "../pictures/Picture";
import { StarPattern } from "../pictures/StarPattern";
import { Row } from "../Row";
import { Countdown } from "./Countdown";
import { DayPath } from "./DayPath";
import { HeroChips } from "./HeroChips";

interface HeroProps {
  day: DayTimes;
  next: PrayerMoment;
  now: Date;
}

function IqamaChip({ iqama, now }: { iqama: PrayerMoment; now: Date }): ReactElement {
  const { t } = useTranslation();
  const { day, prayer, at } = iqama;
  const name = isJumuah(day, prayer)
    ? t("prayer.jumuah")
    : `${t(`prayer.names.${prayer}`)} · ${t("prayer.iqama")}`;
  const text = t("prayer.timeLeft", { name, duration: formatDuration(t, minutesUntil(at, now)) });
  return (
    <Row style={styles.centered}>
      <Chip icon="users" text={text} fill="heroAccent" ink="hero" />
    </Row>
  );
}

export function Hero({ day, next, now }: HeroProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const timetable = useTimetable();
  const name = t(`prayer.names.${next.prayer}`);
  const time = clockTimeIn(next.at, timetable.timeZone);
  const isTomorrow = dateIn(next.at, timetable.timeZone) > day.date;
  const isRamadan = timetable.hijri.dateOf(day.date).month === RAMADAN;
  const iqama = pendingIqama(timetable, now);

  return (
    <Card fill="hero" style={styles.hero}>
      <StarPattern tone="onHero" />
      <Row gap="xs" style={styles.top}>
        <View aria-hidden style={styles.badge}>
          <Chip icon="clock" text={t("prayer.next")} fill="heroChip" ink="heroAccent" />
        </View>
        <IconButton
          icon="calendar"
          look="hero"
          size={40}
          label={t("prayer.month.title")}
          onPress={() => navigation.navigate("MonthTimetable")}
        />
        <IconButton
          icon="bell"
          look="hero"
          size={40}
          label={t("alerts.title")}
          onPress={() => navigation.navigate("AlertSettings")}
        />
      </Row>
      <View
        accessible
        role="heading"
        aria-label={`${t("prayer.next")}: ${name}`}
        style={styles.names}
      >
        <AppText variant="title" tone="onHero" maxFontSizeMultiplier={1.4}>
          {name}
        </AppText>
        <ArabicName text={t(`prayer.names.${next.prayer}`, { lng: "ar" })} tone="onHeroSecondary" />
      </View>
      <HeroChips day={day} />
      <Row gap="xs">
        {isRamadan && <Picture name="crescent" size={40} />}
        <View style={styles.countdown}>
          <Countdown name={name} target={next.at} variant="display" tone="onHero" />
          <AppText variant="small" tone="onHeroSecondary" centered>
            {t(isTomorrow ? "prayer.tomorrowAt" : "prayer.at", { time })}
          </AppText>
        </View>
        {isRamadan && <Picture name="lantern" size={40} />}
      </Row>
      {iqama && <IqamaChip iqama={iqama} now={now} />}
      {/* In Ramadan its room goes to suhoor and iftar. */}
      {!iqama && !isRamadan && <DayPath times={day.times} now={now} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  hero: { gap: SPACING.sm, paddingBottom: SPACING.md, overflow: "hidden" },
  top: { marginTop: -SPACING.xs, marginBottom: -SPACING.md },
  badge: { flex: 1, alignItems: "flex-start" },
  names: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: SPACING.sm,
    minHeight: 40,
    marginBottom: -SPACING.xs,
    pointerEvents: "none",
  },
  countdown: { flex: 1 },
  centered: { justifyContent: "center" },
});
