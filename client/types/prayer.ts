import type { CivilDate } from "./time";

export const PRAYERS = ["fajr", "dhuhr", "asr", "maghrib", "isha"] as const;
export type Prayer = (typeof PRAYERS)[number];

export const TIMES_OF_DAY = ["fajr", "sunrise", "dhuhr", "asr", "maghrib", "isha"] as const;
export type TimeOfDay = (typeof TIMES_OF_DAY)[number];

export const METHODS = [
  "mosque",
  "mwl",
  "isna",
  "egyptian",
  "ummAlQura",
  "karachi",
  "dubai",
  "qatar",
  "kuwait",
  "singapore",
  "turkey",
  "tehran",
  "moonsighting",
] as const;
export type Method = (typeof METHODS)[number];

export const MADHABS = ["shafi", "hanafi"] as const;
export type Madhab = (typeof MADHABS)[number];

export const SOURCES = ["official", "calculated"] as const;
export type Source = (typeof SOURCES)[number];

export type Times = Record<TimeOfDay, Date>;

export interface DayTimes {
  date: CivilDate;
  /** With the user's offsets applied. */
  times: Times;
  /** "fallback" is calculated because the official calendar lacks the day. */
  source: Source | "fallback";
  isPolarEstimate: boolean;
  iqama: Partial<Record<Prayer, Date>>;
  jumuah: Date[];
}
