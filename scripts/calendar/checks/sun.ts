import { MOSQUE } from "@/constants/mosque";
import { addDays } from "@/domain/civilDate";
import { createHijriCalendar } from "@/domain/hijri/hijriCalendar";
import { calculateTimes } from "@/domain/prayer/calculateTimes";
import { recordOf } from "@/domain/records";
import { clockTimeIn } from "@/domain/zonedTime";
import type { CalendarDay } from "@/types/calendar";
import type { Place } from "@/types/place";
import { TIMES_OF_DAY, type TimeOfDay } from "@/types/prayer";
import type { CivilDate } from "@/types/time";
import { toMinutes } from "@/domain/clockMinutes";
import { count, describeDates, TIME_NAMES } from "../wording";
import type { DayProblem } from "./types";

/** The times that no method or madhab moves by much. */
const FIXED_BY_THE_SUN = ["sunrise", "dhuhr", "maghrib"] as const;
const MAX_MINUTES_OUT = 30;
const ABOUT_AN_HOUR = { least: 50, most: 70 };

const hijri = createHijriCalendar(0);

/** Consecutive days that are out, with the first one's fault as the example. */
interface Run {
  first: CalendarDay;
  name: TimeOfDay;
  minutesLate: number;
  length: number;
}

export function calculatedDay(date: CivilDate, place: Place): CalendarDay {
  const { times } = calculateTimes(date, {
    place,
    method: "mosque",
    madhab: "shafi",
    mosqueCalculation: MOSQUE.calculation,
    hijri,
  });
  return { date, ...recordOf(TIMES_OF_DAY, (name) => clockTimeIn(times[name], place.timeZone)) };
}

function describeRun({ first, name, minutesLate, length }: Run): DayProblem {
  const minutes = Math.abs(minutesLate);
  const dates = describeDates(first.date, addDays(first.date, length - 1));
  const advice =
    minutes >= ABOUT_AN_HOUR.least && minutes <= ABOUT_AN_HOUR.most
      ? "Check for a missed clock change"
      : "Check the dates and times, or give another place with --at and --zone";
  const message =
    `${first[name]} is ${minutes} minutes ${minutesLate > 0 ? "after" : "before"} the calculated ` +
    `${TIME_NAMES[name]}. More than ${MAX_MINUTES_OUT} minutes out: ${dates} ` +
    `(${count(length, "day")}). ${advice}`;
  return { date: first.date, field: name, message };
}

/** A missed clock change leaves each day in order, so only the sun shows it. */
export function compareWithSun(sortedDays: readonly CalendarDay[], place: Place): DayProblem[] {
  const runs: Run[] = [];
  for (const day of sortedDays) {
    const calculated = calculatedDay(day.date, place);
    const fault = FIXED_BY_THE_SUN.map((name) => ({
      name,
      minutesLate: toMinutes(day[name]) - toMinutes(calculated[name]),
    })).find(({ minutesLate }) => Math.abs(minutesLate) > MAX_MINUTES_OUT);
    if (!fault) continue;

    const run = runs.at(-1);
    if (run && addDays(run.first.date, run.length) === day.date) run.length++;
    else runs.push({ first: day, ...fault, length: 1 });
  }
  return runs.map(describeRun);
}
