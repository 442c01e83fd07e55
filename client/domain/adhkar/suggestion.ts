import { addMinutes } from "date-fns/addMinutes";
import type { DhikrCategory } from "@/types/adhkar";
import type { Prayer } from "@/types/prayer";
import { congregationTimes, lastPrayer } from "../prayer/nextPrayer";
import type { Timetable } from "../prayer/timetable";

const AFTER_PRAYER_MINUTES = 30;

const BETWEEN_PRAYERS: Record<Prayer, DhikrCategory> = {
  fajr: "morning",
  dhuhr: "everyday",
  asr: "evening",
  maghrib: "evening",
  isha: "sleep",
};

/** The after-prayer set lasts from an adhan until a while after the congregation has prayed. */
export function suggestCategory(timetable: Timetable, now: Date): DhikrCategory {
  const { prayer, day, at } = lastPrayer(timetable, now);
  const prayedAt = Math.max(...[at, ...congregationTimes(day, prayer)].map(Number));
  return now < addMinutes(prayedAt, AFTER_PRAYER_MINUTES) ? "afterPrayer" : BETWEEN_PRAYERS[prayer];
}
