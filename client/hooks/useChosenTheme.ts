import { useMemo } from "react";
import { useColorScheme } from "react-native";
import { PALETTES } from "@/constants/theme";
import type { Theme } from "@/contexts/ThemeContext";
import { RAMADAN } from "@/domain/hijri/hijriCalendar";
import { directionOf } from "@/i18n/languages";
import { useSetting } from "./useSetting";
import { useTimetable, useToday } from "./useTimetable";

/** The theme that the settings, the system and the Hijri month call for. */
export function useChosenTheme(): Theme {
  const setting = useSetting("theme");
  const systemScheme = useColorScheme();
  const direction = directionOf(useSetting("language"));
  const isRamadan = useTimetable().hijri.dateOf(useToday()).month === RAMADAN;

  const isDark = (setting === "system" ? systemScheme : setting) === "dark";
  const everyday = isDark ? PALETTES.dark : PALETTES.light;
  const ramadan = isDark ? PALETTES.ramadanDark : PALETTES.ramadanLight;
  const colors = isRamadan ? ramadan : everyday;
  return useMemo(() => ({ colors, direction }), [colors, direction]);
}
