import type { CivilDate } from "@/types/time";
import { addDays } from "../civilDate";
import type { Timetable } from "../prayer/timetable";
import { dateIn } from "../zonedTime";
import { RAMADAN, SHAWWAL } from "./hijriCalendar";

export const FIRST_OF_LAST_TEN = 21;

export interface Fast {
  /** 1 on the first day. */
  number: number;
  daysInMonth: number;
  /** Tomorrow's once the fast is broken. */
  suhoor: Date;
  iftar: Date;
  isBroken: boolean;
  next: "suhoor" | "iftar";
}

export type RamadanStatus =
  | { phase: "countdown"; startsAt: Date; firstDay: CivilDate }
  | { phase: "eve"; suhoor: Date }
  | { phase: "fasting"; fast: Fast }
  | { phase: "eid" };

/** Far north, iftar can come after midnight, and until then it is still yesterday's fast. */
function fastingDate(timetable: Timetable, now: Date): CivilDate {
  const today = dateIn(now, timetable.timeZone);
  const yesterday = addDays(today, -1);
  const tomorrow = addDays(today, 1);
  if (now < timetable.day(yesterday).times.maghrib) return yesterday;
  return now < timetable.day(tomorrow).times.fajr ? today : tomorrow;
}

export function ramadanStatus(timetable: Timetable, now: Date): RamadanStatus {
  const date = fastingDate(timetable, now);
  const { year, month, day } = timetable.hijri.dateOf(date);
  if (month === SHAWWAL && day === 1) return { phase: "eid" };

  if (month !== RAMADAN) {
    const comingYear = month > RAMADAN ? year + 1 : year;
    const firstDay = timetable.hijri.startOf({ year: comingYear, month: RAMADAN });
    const startsAt = timetable.day(addDays(firstDay, -1)).times.maghrib;
    return now < startsAt
      ? { phase: "countdown", startsAt, firstDay }
      : { phase: "eve", suhoor: timetable.day(firstDay).times.fajr };
  }

  const daysInMonth = timetable.hijri.lengthOf({ year, month });
  const { fajr, maghrib: iftar } = timetable.day(date).times;
  const isBroken = now >= iftar;
  if (isBroken && day === daysInMonth) return { phase: "eid" };

  const suhoor = isBroken ? timetable.day(addDays(date, 1)).times.fajr : fajr;
  const next = now < suhoor ? "suhoor" : "iftar";
  return { phase: "fasting", fast: { number: day, daysInMonth, suhoor, iftar, isBroken, next } };
}
