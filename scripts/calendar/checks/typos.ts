import { tzOffset } from "@date-fns/tz/tzOffset";
import { addDays } from "@/domain/civilDate";
import { memoize } from "@/domain/memoize";
import { instantAt } from "@/domain/zonedTime";
import type { CalendarDay } from "@/types/calendar";
import { TIMES_OF_DAY, type TimeOfDay } from "@/types/prayer";
import type { CivilDate } from "@/types/time";
import { toMinutes } from "@/domain/clockMinutes";
import type { DayProblem } from "./types";

const MAX_MINUTES_FROM_NEIGHBOURS = 10;
/** The first and last days have one side only, so they are held against two days on it. */
const NEAREST_DAYS = [-1, 1, -2, 2];

export function findTypos(days: readonly CalendarDay[], timeZone: string): DayProblem[] {
  const byDate = new Map(days.map((day) => [day.date, day]));
  const offsetOn = memoize((date: CivilDate) =>
    tzOffset(timeZone, instantAt(date, "12:00", timeZone)),
  );
  // In UTC a clock change is no jump.
  const utcMinutes = (day: CalendarDay, name: TimeOfDay): number =>
    toMinutes(day[name]) - offsetOn(day.date);

  return days.flatMap((day) => {
    const nearest = NEAREST_DAYS.flatMap((step) => byDate.get(addDays(day.date, step)) ?? []);
    const neighbours = nearest.slice(0, 2);
    if (neighbours.length === 0) return [];

    return TIMES_OF_DAY.filter((name) =>
      neighbours.every(
        (other) =>
          Math.abs(utcMinutes(day, name) - utcMinutes(other, name)) > MAX_MINUTES_FROM_NEIGHBOURS,
      ),
    ).map((name) => ({
      date: day.date,
      field: name,
      message:
        `${day[name]} is a likely typo, more than ${MAX_MINUTES_FROM_NEIGHBOURS} minutes from ` +
        `the neighbouring days (${neighbours.map((other) => other[name]).join(" and ")})`,
    }));
  });
}
