import { millisecondsInDay } from "date-fns/constants";
import type { CivilDate } from "@/types/time";

// Day arithmetic runs in UTC, where no clock change can skip or repeat an hour.

export const FRIDAY = 5;

const DATE_PATTERN = /^\d{4}-\d{2}-\d{2}$/;

export function noonUtc(date: CivilDate): Date {
  return new Date(`${date}T12:00:00Z`);
}

export function isCivilDate(value: unknown): value is CivilDate {
  if (typeof value !== "string" || !DATE_PATTERN.test(value)) return false;
  // Date rolls 30 February over into March rather than refusing it.
  return noonUtc(value).getUTCDate() === Number(value.slice(8));
}

export function utcDateOf(instant: Date): CivilDate {
  return instant.toISOString().slice(0, 10);
}

/** Months and days out of range roll over: month 13 is next January. */
export function civilDate(year: number, month: number, day: number): CivilDate {
  return utcDateOf(new Date(Date.UTC(year, month - 1, day)));
}

export function dateParts(date: CivilDate): { year: number; month: number; day: number } {
  return {
    year: Number(date.slice(0, 4)),
    month: Number(date.slice(5, 7)),
    day: Number(date.slice(8)),
  };
}

export function addDays(date: CivilDate, days: number): CivilDate {
  return utcDateOf(new Date(noonUtc(date).getTime() + days * millisecondsInDay));
}

export function daysBetween(from: CivilDate, to: CivilDate): number {
  return (noonUtc(to).getTime() - noonUtc(from).getTime()) / millisecondsInDay;
}

export function datesFrom(first: CivilDate, count: number): CivilDate[] {
  return Array.from({ length: count }, (_, index) => addDays(first, index));
}

export function firstOfMonth(date: CivilDate, monthsLater: number = 0): CivilDate {
  const { year, month } = dateParts(date);
  return civilDate(year, month + monthsLater, 1);
}

export function datesOfMonth(date: CivilDate): CivilDate[] {
  const first = firstOfMonth(date);
  return datesFrom(first, daysBetween(first, firstOfMonth(date, 1)));
}

/** 0 is Sunday. */
export function weekdayOf(date: CivilDate): number {
  return noonUtc(date).getUTCDay();
}
