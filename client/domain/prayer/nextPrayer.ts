import { PRAYERS, type DayTimes, type Prayer } from "@/types/prayer";
import { addDays, datesFrom } from "../civilDate";
import { dateIn } from "../zonedTime";
import type { Timetable } from "./timetable";

export interface PrayerMoment {
  prayer: Prayer;
  day: DayTimes;
  at: Date;
}

/** Far north, yesterday's Isha can fall after midnight and tomorrow's Fajr before it. */
function prayersAround(timetable: Timetable, now: Date): PrayerMoment[] {
  const yesterday = addDays(dateIn(now, timetable.timeZone), -1);
  return datesFrom(yesterday, 3)
    .map(timetable.day)
    .flatMap((day) => PRAYERS.map((prayer) => ({ prayer, day, at: day.times[prayer] })));
}

export function nextPrayer(timetable: Timetable, now: Date): PrayerMoment {
  return prayersAround(timetable, now)
    .filter(({ at }) => at > now)
    .reduce((soonest, moment) => (moment.at < soonest.at ? moment : soonest));
}

export function lastPrayer(timetable: Timetable, now: Date): PrayerMoment {
  return prayersAround(timetable, now)
    .filter(({ at }) => at <= now)
    .reduce((latest, moment) => (moment.at > latest.at ? moment : latest));
}

export function isJumuah(day: DayTimes, prayer: Prayer): boolean {
  return prayer === "dhuhr" && day.jumuah.length > 0;
}

/** When the congregation prays. On Fridays Jumu'ah takes the place of Dhuhr's iqama. */
export function congregationTimes(day: DayTimes, prayer: Prayer): Date[] {
  if (isJumuah(day, prayer)) return day.jumuah;
  const iqama = day.iqama[prayer];
  return iqama ? [iqama] : [];
}

/** The iqama still to come for a prayer whose adhan has passed. */
export function pendingIqama(timetable: Timetable, now: Date): PrayerMoment | undefined {
  return prayersAround(timetable, now)
    .filter(({ at }) => at <= now)
    .flatMap(({ day, prayer }) => congregationTimes(day, prayer).map((at) => ({ prayer, day, at })))
    .find(({ at }) => at > now);
}
