import type { HijriMonth } from "@/types/hijri";
import type { CivilDate } from "@/types/time";
import { addDays, daysBetween, noonUtc } from "../civilDate";
import { lazy } from "../memoize";

/** Months counted from year 0, so that neighbours differ by one. */
export function monthIndex({ year, month }: HijriMonth): number {
  return year * 12 + month - 1;
}

export function monthAt(index: number): HijriMonth {
  return { year: Math.floor(index / 12), month: (index % 12) + 1 };
}

const MEAN_MONTH_DAYS = 29.530589;
const KNOWN_MONTH = { index: monthIndex({ year: 1446, month: 1 }), start: "2024-07-07" };

// The one form that Hermes accepts on both platforms: the calendar in the locale, all numeric.
const formatter = lazy(
  () =>
    new Intl.DateTimeFormat("en-US-u-ca-islamic-umalqura", {
      year: "numeric",
      month: "numeric",
      day: "numeric",
      timeZone: "UTC",
    }),
);

function dayOfMonth(date: CivilDate): number {
  const text = formatter().format(noonUtc(date)); // "9/5/1448 AH"
  const day = text.match(/\d+/g)?.[1];
  if (day === undefined) throw new Error(`Unreadable Hijri date: ${text}`);
  return Number(day);
}

export function ummAlQuraStart(index: number): CivilDate {
  const daysToMidMonth = Math.round((index - KNOWN_MONTH.index + 0.5) * MEAN_MONTH_DAYS);
  const midMonth = addDays(KNOWN_MONTH.start, daysToMidMonth);
  return addDays(midMonth, 1 - dayOfMonth(midMonth));
}

/** The month whose start is closest to the date, before or after it. */
export function nearestMonthIndex(date: CivilDate): number {
  return KNOWN_MONTH.index + Math.round(daysBetween(KNOWN_MONTH.start, date) / MEAN_MONTH_DAYS);
}
