import { datesFrom } from "@/domain/civilDate";
import type { CalendarDay, OfficialCalendar } from "@/types/calendar";

export function calendarDay(date: string, changes: Partial<CalendarDay> = {}): CalendarDay {
  return {
    date,
    fajr: "06:19",
    sunrise: "07:52",
    dhuhr: "12:51",
    asr: "15:21",
    maghrib: "17:42",
    isha: "19:00",
    ...changes,
  };
}

export function calendarOf(
  days: CalendarDay[],
  extras: Partial<OfficialCalendar> = {},
): OfficialCalendar {
  return { version: 1, year: 2027, publishedAt: "2027-01-02T09:00:00Z", days, ...extras };
}

/** January 2027, with the same times every day. */
export function january(changes: Partial<CalendarDay> = {}): OfficialCalendar {
  return calendarOf(datesFrom("2027-01-01", 31).map((date) => calendarDay(date, changes)));
}
