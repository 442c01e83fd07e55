import { PRAYERS, TIMES_OF_DAY, type Prayer, type TimeOfDay } from "@/types/prayer";

/** A time that a day can hold, named by its path in calendar.json. */
export type TimeField = TimeOfDay | `iqama.${Prayer}` | "jumuah";

export const TIME_FIELDS: readonly TimeField[] = [
  ...TIMES_OF_DAY,
  ...PRAYERS.map((prayer) => `iqama.${prayer}` as const),
  "jumuah",
];
