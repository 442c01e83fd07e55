import { noonUtc } from "@/domain/civilDate";
import type { TimeOfDay } from "@/types/prayer";
import type { CivilDate } from "@/types/time";

const LONGEST_QUOTE = 40;

export const TIME_NAMES: Record<TimeOfDay, string> = {
  fajr: "Fajr",
  sunrise: "sunrise",
  dhuhr: "Dhuhr",
  asr: "Asr",
  maghrib: "Maghrib",
  isha: "Isha",
};

const longDate = new Intl.DateTimeFormat("en-GB", { dateStyle: "long", timeZone: "UTC" });

export function describeDate(date: CivilDate): string {
  return longDate.format(noonUtc(date));
}

export function describeDates(first: CivilDate, last: CivilDate): string {
  return first === last ? describeDate(first) : `${describeDate(first)} to ${describeDate(last)}`;
}

export function count(amount: number, noun: string): string {
  return `${amount} ${noun}${amount === 1 ? "" : "s"}`;
}

export function quote(text: string): string {
  return JSON.stringify(text.length > LONGEST_QUOTE ? `${text.slice(0, LONGEST_QUOTE)}…` : text);
}
