import { tzOffset } from "@date-fns/tz/tzOffset";
import { addMinutes } from "date-fns/addMinutes";
import { minutesInDay } from "date-fns/constants";
import type { CivilDate, ClockTime } from "@/types/time";
import { utcDateOf } from "./civilDate";

// Hermes keeps the zone it started in, so nothing here reads a Date's local fields.

const CLOCK_PATTERN = /^(?:[01]\d|2[0-3]):[0-5]\d$/;

export function isClockTime(value: unknown): value is ClockTime {
  return typeof value === "string" && CLOCK_PATTERN.test(value);
}

function wallClockAsUtc(instant: Date, timeZone: string): Date {
  return addMinutes(instant, tzOffset(timeZone, instant));
}

export function dateIn(instant: Date, timeZone: string): CivilDate {
  return utcDateOf(wallClockAsUtc(instant, timeZone));
}

export function clockTimeIn(instant: Date, timeZone: string): ClockTime {
  return wallClockAsUtc(instant, timeZone).toISOString().slice(11, 16);
}

/** On a clock change, a repeated time means its first occurrence and a skipped one moves later. */
export function instantAt(date: CivilDate, time: ClockTime, timeZone: string): Date {
  const wallClock = new Date(`${date}T${time}:00Z`);
  const offsetBefore = tzOffset(timeZone, addMinutes(wallClock, -minutesInDay));
  const ifUnchanged = addMinutes(wallClock, -offsetBefore);
  const offsetThen = tzOffset(timeZone, ifUnchanged);
  if (offsetThen === offsetBefore) return ifUnchanged;

  const ifChanged = addMinutes(wallClock, -offsetThen);
  return tzOffset(timeZone, ifChanged) === offsetThen ? ifChanged : ifUnchanged;
}
