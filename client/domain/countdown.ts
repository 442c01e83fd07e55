import { differenceInMinutes } from "date-fns/differenceInMinutes";
import { differenceInSeconds } from "date-fns/differenceInSeconds";

// Both round up: a countdown to iftar must never read zero before the time has come.

export function minutesUntil(target: Date, now: Date): number {
  return Math.max(0, differenceInMinutes(target, now, { roundingMethod: "ceil" }));
}

/** "HH:MM:SS". */
export function clockUntil(target: Date, now: Date): string {
  const seconds = Math.max(0, differenceInSeconds(target, now, { roundingMethod: "ceil" }));
  return [Math.floor(seconds / 3600), Math.floor(seconds / 60) % 60, seconds % 60]
    .map((part) => String(part).padStart(2, "0"))
    .join(":");
}
