import type { CalendarDay, CalendarProblem } from "@/types/calendar";
import { PRAYERS, TIMES_OF_DAY, type Prayer } from "@/types/prayer";
import type { ClockTime } from "@/types/time";
import { FRIDAY, isCivilDate, weekdayOf } from "../civilDate";
import { minutesAhead } from "../clockMinutes";
import { isRecord } from "../records";
import { isClockTime } from "../zonedTime";

const MAX_HOURS_AFTER_ISHA = 4;

function notAClockTime(value: unknown): string {
  return value === undefined ? "is missing" : `${JSON.stringify(value)} is not HH:mm`;
}

/** A late Isha may be prayed after midnight, in the small hours of the next day. */
export function isAfterMidnight(day: CalendarDay, prayer: Prayer, iqama: ClockTime): boolean {
  return prayer === "isha" && iqama < day.fajr;
}

function faultOfIqama(day: CalendarDay, prayer: Prayer, iqama: ClockTime): string | undefined {
  if (iqama < day[prayer] && !isAfterMidnight(day, prayer, iqama)) {
    return `${iqama} is before the prayer begins at ${day[prayer]}`;
  }
  return prayer === "isha" && minutesAhead(day.isha, iqama) > MAX_HOURS_AFTER_ISHA * 60
    ? `${iqama} is more than ${MAX_HOURS_AFTER_ISHA} hours after Isha at ${day.isha}`
    : undefined;
}

function readIqama(
  value: unknown,
  day: CalendarDay,
  path: string,
  dropped: CalendarProblem[],
): CalendarDay["iqama"] {
  if (!isRecord(value)) {
    dropped.push({ path, message: "is not a set of times by prayer" });
    return undefined;
  }
  const iqama: CalendarDay["iqama"] = {};
  for (const prayer of PRAYERS) {
    const time = value[prayer];
    if (time === undefined) continue;
    const message = isClockTime(time) ? faultOfIqama(day, prayer, time) : notAClockTime(time);
    if (message) dropped.push({ path: `${path}.${prayer}`, message });
    else iqama[prayer] = String(time);
  }
  return iqama;
}

function readJumuah(
  value: unknown,
  day: CalendarDay,
  path: string,
  dropped: CalendarProblem[],
): CalendarDay["jumuah"] {
  if (!Array.isArray(value) || !value.every(isClockTime)) {
    dropped.push({ path, message: "is not a list of HH:mm times" });
  } else if (value.length > 0 && weekdayOf(day.date) !== FRIDAY) {
    dropped.push({ path, message: `${day.date} is not a Friday` });
  } else if (value.some((time) => time <= day.sunrise || time >= day.maghrib)) {
    dropped.push({ path, message: "is not between sunrise and Maghrib" });
  } else {
    return [...new Set(value)].sort();
  }
  return undefined;
}

/** Faults in the date or times go to `problems`, and those in optional fields to `dropped`. */
export function readDay(
  row: unknown,
  path: string,
  problems: CalendarProblem[],
  dropped: CalendarProblem[],
): CalendarDay | undefined {
  if (!isRecord(row) || !isCivilDate(row.date)) {
    problems.push({ path: `${path}.date`, message: "is not a real YYYY-MM-DD date" });
    return undefined;
  }

  const day = { date: row.date } as CalendarDay;
  const problemsBefore = problems.length;
  let previous = "";
  for (const name of TIMES_OF_DAY) {
    const time = row[name];
    if (!isClockTime(time)) {
      problems.push({ path: `${path}.${name}`, message: notAClockTime(time) });
      continue;
    }
    if (time <= previous) {
      const message = `${time} is not after the time before it, ${previous}`;
      problems.push({ path: `${path}.${name}`, message });
    }
    day[name] = time;
    previous = time;
  }
  if (problems.length > problemsBefore) return undefined;

  if (row.iqama !== undefined) day.iqama = readIqama(row.iqama, day, `${path}.iqama`, dropped);
  if (row.jumuah !== undefined) day.jumuah = readJumuah(row.jumuah, day, `${path}.jumuah`, dropped);
  return day;
}
