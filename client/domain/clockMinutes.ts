import { minutesInDay, minutesInHour } from "date-fns/constants";
import type { ClockTime } from "@/types/time";

export function toMinutes(time: ClockTime): number {
  return Number(time.slice(0, 2)) * minutesInHour + Number(time.slice(3));
}

/** Minutes past the end of the day wrap into the next. */
export function toClockTime(minutes: number): ClockTime {
  const hour = Math.floor((minutes % minutesInDay) / minutesInHour);
  return [hour, minutes % minutesInHour].map((part) => String(part).padStart(2, "0")).join(":");
}

/** How long until the clock next reads `to`, past midnight if need be. */
export function minutesAhead(from: ClockTime, to: ClockTime): number {
  return (toMinutes(to) - toMinutes(from) + minutesInDay) % minutesInDay;
}
