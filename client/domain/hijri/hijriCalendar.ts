import type { AnnouncedMonth } from "@/types/calendar";
import type { HijriCalendar } from "@/types/hijri";
import type { CivilDate } from "@/types/time";
import { addDays, daysBetween } from "../civilDate";
import { memoize } from "../memoize";
import { monthAt, monthIndex, nearestMonthIndex, ummAlQuraStart } from "./ummAlQura";

export const RAMADAN = 9;
export const SHAWWAL = 10;

/** The start nearest to `start` that months of 29 or 30 days can reach from an announced one. */
export function withinReach(start: CivilDate, index: number, announced: AnnouncedMonth): CivilDate {
  const months = index - monthIndex(announced);
  const fewestDays = Math.min(months * 29, months * 30);
  const mostDays = Math.max(months * 29, months * 30);
  const days = daysBetween(announced.start, start);
  if (days < fewestDays) return addDays(announced.start, fewestDays);
  if (days > mostDays) return addDays(announced.start, mostDays);
  return start;
}

/**
 * Umm al-Qura, shifted by the user's adjustment. The mosque's announced starts win, and the
 * months around them move only as far as needed to keep 29 or 30 days.
 */
export function createHijriCalendar(
  adjustment: number,
  announcedMonths: readonly AnnouncedMonth[] = [],
): HijriCalendar {
  const startAt = memoize((index: number) =>
    announcedMonths.reduce(
      (start, announced) => withinReach(start, index, announced),
      addDays(ummAlQuraStart(index), -adjustment),
    ),
  );

  return {
    dateOf(date) {
      const nearest = nearestMonthIndex(date);
      const index = startAt(nearest) <= date ? nearest : nearest - 1;
      return { ...monthAt(index), day: daysBetween(startAt(index), date) + 1 };
    },
    startOf: (month) => startAt(monthIndex(month)),
    lengthOf: (month) => daysBetween(startAt(monthIndex(month)), startAt(monthIndex(month) + 1)),
  };
}
