import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { usePlaceName } from "@/hooks/usePlaceName";
import { useTimetable } from "@/hooks/useTimetable";
import { formatHijriDate, formatShortDate } from "@/i18n/format";
import type { DayTimes } from "@/types/prayer";
import { Chip } from "../Chip";
import { Touchable } from "../Touchable";

const ON_HERO = { fill: "heroChip", ink: "onHero" } as const;
const SOURCE_ICONS = {
  official: "check-circle",
  calculated: "sun",
  fallback: "alert-circle",
} as const;

export function HeroChips({ day }: { day: DayTimes }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hijriDate = formatHijriDate(t, useTimetable().hijri.dateOf(day.date));
  return (
    <View style={styles.chips}>
      <Chip {...ON_HERO} icon="calendar" text={formatShortDate(t, day.date)} />
      <Touchable
        aria-label={`${t("ramadan.calendar.title")}: ${hijriDate}`}
        onPress={() => navigation.navigate("HijriMonth")}
        style={styles.target}
      >
        <Chip {...ON_HERO} icon="moon" text={hijriDate} trailingIcon="chevron-right" />
      </Touchable>
      <Chip {...ON_HERO} icon={SOURCE_ICONS[day.source]} text={t(`prayer.badge.${day.source}`)} />
      <Chip {...ON_HERO} icon="map-pin" text={usePlaceName()} />
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: 6 },
  // A full-size target that takes no more room than its chip.
  target: { maxWidth: "100%", marginVertical: -9, paddingVertical: 9, zIndex: 1 },
});
