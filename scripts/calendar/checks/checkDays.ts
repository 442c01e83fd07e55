import { readDay } from "@/domain/calendar/day";
import type { CalendarDay, CalendarProblem } from "@/types/calendar";
import type { Place } from "@/types/place";
import { TIME_FIELDS } from "../fields";
import { sortByDate } from "../sortByDate";
import { findLateIqamas } from "./lateIqamas";
import { compareWithSun } from "./sun";
import type { DayProblem } from "./types";
import { findTypos } from "./typos";

/** Applies the app's rules to each day, then asks whether the days that pass are believable. */
export function checkDays(days: readonly CalendarDay[], place: Place): DayProblem[] {
  const broken: DayProblem[] = [];
  const accepted = sortByDate(days).flatMap((day) => {
    const faults: CalendarProblem[] = [];
    const read = readDay(day, "day", faults, faults);
    for (const { path, message } of faults) {
      const field = TIME_FIELDS.find((name) => path === `day.${name}`);
      broken.push({ date: day.date, field, message });
    }
    return read ?? [];
  });

  return sortByDate([
    ...broken,
    ...accepted.flatMap(findLateIqamas),
    ...compareWithSun(accepted, place),
    ...findTypos(accepted, place.timeZone),
  ]);
}
