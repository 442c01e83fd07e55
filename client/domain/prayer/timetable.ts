import { addMinutes } from "date-fns/addMinutes";
import type { CalendarDay, OfficialCalendar } from "@/types/calendar";
import type { HijriCalendar } from "@/types/hijri";
import type { Mosque } from "@/types/mosque";
import type { Coordinates, Place } from "@/types/place";
import { PRAYERS, TIMES_OF_DAY, type DayTimes, type Times } from "@/types/prayer";
import type { CivilDate } from "@/types/time";
import { isAfterMidnight } from "../calendar/day";
import { addDays } from "../civilDate";
import { distanceKm } from "../distance";
import { createHijriCalendar } from "../hijri/hijriCalendar";
import { memoize } from "../memoize";
import { recordOf } from "../records";
import type { Settings } from "../settings";
import { instantAt } from "../zonedTime";
import { calculateTimes } from "./calculateTimes";

const CITY_RADIUS_KM = 50;

export interface TimetableInputs extends Pick<
  Settings,
  "source" | "method" | "madhab" | "offsets" | "hijriAdjust" | "keepMosqueTimes"
> {
  mosque: Mosque;
  calendar: OfficialCalendar | null;
  phoneLocation: Coordinates | null;
  phoneTimeZone: string;
}

/** The one source of times and Hijri dates, for every screen and for the alerts. */
export interface Timetable {
  /** The zone in which times are shown and days begin. */
  timeZone: string;
  /** True when the times are for the phone's location instead of the mosque's. */
  followsPhone: boolean;
  hijri: HijriCalendar;
  day(date: CivilDate): DayTimes;
}

export function isAwayFrom(mosque: Place, location: Coordinates | null): location is Coordinates {
  return location !== null && distanceKm(mosque.coordinates, location) > CITY_RADIUS_KM;
}

function placeOf(inputs: TimetableInputs): Place {
  return isAwayFrom(inputs.mosque, inputs.phoneLocation) && !inputs.keepMosqueTimes
    ? { coordinates: inputs.phoneLocation, timeZone: inputs.phoneTimeZone }
    : inputs.mosque;
}

function congregationOf(row: CalendarDay, timeZone: string): Pick<DayTimes, "iqama" | "jumuah"> {
  const iqama: DayTimes["iqama"] = {};
  for (const prayer of PRAYERS) {
    const time = row.iqama?.[prayer];
    if (!time) continue;
    const date = isAfterMidnight(row, prayer, time) ? addDays(row.date, 1) : row.date;
    iqama[prayer] = instantAt(date, time, timeZone);
  }
  return { iqama, jumuah: (row.jumuah ?? []).map((time) => instantAt(row.date, time, timeZone)) };
}

export function createTimetable(inputs: TimetableInputs): Timetable {
  const { mosque, calendar, method, madhab, offsets } = inputs;
  const place = placeOf(inputs);
  const followsPhone = place !== mosque;
  const wantsOfficial = isAwayFrom(mosque, inputs.phoneLocation)
    ? inputs.keepMosqueTimes
    : inputs.source === "official";
  const hijri = createHijriCalendar(inputs.hijriAdjust, calendar?.hijriMonths);
  const calculation = { place, method, madhab, hijri, mosqueCalculation: mosque.calculation };
  // The calendar holds only for the mosque's city.
  const rows = new Map(followsPhone ? [] : calendar?.days.map((row) => [row.date, row]));

  function beforeOffsets(date: CivilDate): Pick<DayTimes, "times" | "source" | "isPolarEstimate"> {
    const row = rows.get(date);
    if (wantsOfficial && row) {
      const times = recordOf(TIMES_OF_DAY, (name) => instantAt(date, row[name], mosque.timeZone));
      return { times, source: "official", isPolarEstimate: false };
    }
    return {
      ...calculateTimes(date, calculation),
      source: wantsOfficial ? "fallback" : "calculated",
    };
  }

  function withOffsets(times: Times): Times {
    return {
      ...times,
      ...recordOf(PRAYERS, (prayer) => addMinutes(times[prayer], offsets[prayer])),
    };
  }

  const day = memoize((date: CivilDate): DayTimes => {
    const base = beforeOffsets(date);
    const row = rows.get(date);
    const congregation = row ? congregationOf(row, mosque.timeZone) : { iqama: {}, jumuah: [] };
    return { date, ...base, times: withOffsets(base.times), ...congregation };
  });

  return { timeZone: place.timeZone, followsPhone, hijri, day };
}
