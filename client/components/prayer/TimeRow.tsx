import { useNavigation } from "@react-navigation/native";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { RADIUS, SIZE, SPACING } from "@/constants/theme";
import { congregationTimes, isJumuah } from "@/domain/prayer/nextPrayer";
import { clockTimeIn } from "@/domain/zonedTime";
import { useCardSurface } from "@/hooks/useCardSurface";
import { useSetting } from "@/hooks/useSetting";
import { useTheme } from "@/hooks/useTheme";
import { useTimetable } from "@/hooks/useTimetable";
import { formatSigned } from "@/i18n/format";
import type { DayTimes, Prayer, TimeOfDay } from "@/types/prayer";
import { AppText } from "../AppText";
import { Picture } from "../pictures/Picture";
import { Row } from "../Row";
import { Touchable } from "../Touchable";
import { Bell } from "./Bell";

export type Standing = "past" | "next" | "later";

const TIME_TONES = { past: "textSecondary", next: "primary", later: "text" } as const;

export interface TimeRowProps {
  day: DayTimes;
  name: TimeOfDay;
  standing: Standing;
  /** Set when the row is not today's. */
  dayLabel?: string;
}

export const TimeRow = memo(function TimeRow({
  day,
  name,
  standing,
  dayLabel,
}: TimeRowProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const { timeZone } = useTimetable();
  const offsets = useSetting("offsets");
  const surface = useCardSurface(standing === "next" ? "primaryTint" : "card");
  const title = t(`prayer.names.${name}`);
  const time = clockTimeIn(day.times[name], timeZone);
  const isPast = standing === "past";

  function detailsOf(prayer: Prayer): (string | false)[] {
    const congregation = congregationTimes(day, prayer).map((at) => clockTimeIn(at, timeZone));
    const label = t(isJumuah(day, prayer) ? "prayer.jumuah" : "prayer.iqama");
    return [
      congregation.length > 0 && `${label} ${congregation.join(", ")}`,
      offsets[prayer] !== 0 && t("dates.minutes", { minutes: formatSigned(offsets[prayer]) }),
    ];
  }
  const details = [dayLabel, ...(name === "sunrise" ? [] : detailsOf(name))].filter(Boolean);

  return (
    <View style={[styles.card, isPast ? [styles.past, { borderColor: colors.border }] : surface]}>
      {standing === "next" && <View style={[styles.bar, { backgroundColor: colors.primary }]} />}
      <Touchable
        aria-label={[title, time, ...details].join(", ")}
        accessibilityHint={t("prayer.openSettings")}
        onPress={() => navigation.navigate("PrayerSettings")}
        style={styles.main}
      >
        <View style={isPast && styles.faded}>
          <Picture name={name} size={30} />
        </View>
        <Row gap="xs" spread style={styles.words}>
          <View style={styles.titles}>
            <AppText variant="bodyStrong" tone={isPast ? "textSecondary" : "text"}>
              {title}
            </AppText>
            {details.length > 0 && (
              <AppText variant="caption" tone="textSecondary" tabular>
                {details.join(" · ")}
              </AppText>
            )}
          </View>
          <AppText variant="time" tone={TIME_TONES[standing]} tabular>
            {time}
          </AppText>
        </Row>
      </Touchable>
      {name === "sunrise" ? <View style={styles.noBell} /> : <Bell prayer={name} />}
    </View>
  );
});

const styles = StyleSheet.create({
  card: {
    flex: 1,
    flexDirection: "row",
    minHeight: 54,
    marginVertical: SPACING.xs,
    paddingEnd: SPACING.xs,
    borderRadius: RADIUS.md,
  },
  past: { borderWidth: 1 },
  faded: { opacity: 0.55 },
  bar: {
    position: "absolute",
    top: SPACING.md,
    bottom: SPACING.md,
    start: 0,
    width: 4,
    borderRadius: RADIUS.full,
  },
  main: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    paddingStart: SPACING.md,
    paddingVertical: SPACING.xs,
  },
  words: { flex: 1 },
  titles: { flexShrink: 1 },
  noBell: { width: SIZE.touchTarget },
});
