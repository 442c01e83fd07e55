import type { HijriCalendar, HijriDate } from "@/types/hijri";
import type { CivilDate } from "@/types/time";
import { addDays } from "../civilDate";

/** `isNight` marks those kept on the night before, since a Hijri day begins at Maghrib. */
const EVENTS = [
  { id: "newYear", month: 1, day: 1, isNight: false },
  { id: "ashura", month: 1, day: 10, isNight: false },
  { id: "mawlid", month: 3, day: 12, isNight: false },
  { id: "isra", month: 7, day: 27, isNight: true },
  { id: "midShaban", month: 8, day: 15, isNight: true },
  { id: "ramadan", month: 9, day: 1, isNight: false },
  { id: "qadr", month: 9, day: 27, isNight: true },
  { id: "eidAlFitr", month: 10, day: 1, isNight: false },
  { id: "arafah", month: 12, day: 9, isNight: false },
  { id: "eidAlAdha", month: 12, day: 10, isNight: false },
] as const;

type HijriEvent = (typeof EVENTS)[number];
export type DatedEvent = HijriEvent & { year: number; date: CivilDate };

export function eventOn({ month, day }: HijriDate): HijriEvent | undefined {
  return EVENTS.find((event) => event.month === month && event.day === day);
}

/** The next occurrence of each, today included, soonest first. */
export function upcomingEvents(hijri: HijriCalendar, today: CivilDate): DatedEvent[] {
  const thisYear = hijri.dateOf(today).year;
  return [thisYear, thisYear + 1]
    .flatMap((year) =>
      EVENTS.map((event) => {
        const date = addDays(hijri.startOf({ year, month: event.month }), event.day - 1);
        return { ...event, year, date };
      }),
    )
    .filter(({ date }) => date >= today)
    .slice(0, EVENTS.length);
}
