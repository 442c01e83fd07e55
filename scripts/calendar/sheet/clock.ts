import { minutesInHour } from "date-fns/constants";
import type { TimeOfDay } from "@/types/prayer";
import type { ClockTime } from "@/types/time";
import { toClockTime } from "@/domain/clockMinutes";
import { cellProblem } from "./cells";
import { NOON, parseTime } from "./timeText";
import type { Cell } from "./types";

/** Each time falls in the twelve hours from this one, which settles am or pm. */
const EARLIEST_HOUR: Record<TimeOfDay, number> = {
  fajr: 0,
  sunrise: 0,
  dhuhr: 10,
  asr: 12,
  maghrib: 12,
  isha: 15,
};

function faultOfTime(text: string): string {
  return /:\d\d:(?!00)\d\d/.test(text)
    ? "has seconds; round it to the minute that the mosque publishes"
    : "is not a time such as 06:20";
}

/** Judged by the column, so that 9:15 typed for 19:15 is refused rather than read as 21:15. */
function usesTwelveHours(cells: readonly Cell[]): boolean {
  const hours = cells.flatMap(({ text }) => {
    const time = parseTime(text);
    return time && !time.hasAmPm ? [Math.floor(time.minutes / minutesInHour)] : [];
  });
  return hours.filter((hour) => hour > 12).length < hours.length / 2;
}

/** Reads the cells of one column, all times of one prayer. Unreadable ones go to `problems`. */
export function readClockTimes(
  cells: readonly Cell[],
  name: TimeOfDay,
  problems: string[],
): (Cell & { time: ClockTime })[] {
  const isTwelveHour = usesTwelveHours(cells);
  const earliest = EARLIEST_HOUR[name] * minutesInHour;

  return cells.flatMap((cell) => {
    const written = parseTime(cell.text);
    if (!written) {
      problems.push(cellProblem(cell, faultOfTime(cell.text)));
      return [];
    }
    let { minutes } = written;
    if (isTwelveHour && !written.hasAmPm && minutes < NOON + minutesInHour) {
      minutes %= NOON;
      while (minutes < earliest) minutes += NOON;
    }
    return [{ ...cell, time: toClockTime(minutes) }];
  });
}
