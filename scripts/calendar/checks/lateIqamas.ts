import type { CalendarDay } from "@/types/calendar";
import { PRAYERS, type Prayer } from "@/types/prayer";
import type { ClockTime } from "@/types/time";
import { TIME_NAMES } from "../wording";
import type { DayProblem } from "./types";

const ENDS_AT = { fajr: "sunrise", dhuhr: "asr", asr: "maghrib", maghrib: "isha" } as const;

function faultOfIqama(day: CalendarDay, prayer: Prayer, iqama: ClockTime): string | undefined {
  // The app's own validator bounds Isha's.
  if (prayer === "isha") return undefined;
  const end = ENDS_AT[prayer];
  return iqama < day[end] ? undefined : `${iqama} is not before ${TIME_NAMES[end]} at ${day[end]}`;
}

export function findLateIqamas(day: CalendarDay): DayProblem[] {
  return PRAYERS.flatMap((prayer) => {
    const iqama = day.iqama?.[prayer];
    const message = iqama && faultOfIqama(day, prayer, iqama);
    return message ? [{ date: day.date, field: `iqama.${prayer}` as const, message }] : [];
  });
}
