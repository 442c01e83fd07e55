import { minutesInHour } from "date-fns/constants";
import type { Prayer } from "@/types/prayer";
import type { ClockTime } from "@/types/time";
import { minutesAhead, toClockTime, toMinutes } from "@/domain/clockMinutes";
import { cellProblem, isDash } from "./cells";
import { readClockTimes } from "./clock";
import type { Cell, Row } from "./types";

/** The plus is optional because Excel turns a typed +10 into 10. */
const DELAY = /^\+? ?(\d{1,2}) ?(?:'|m|mn|mins?\.?|minut[eo]s?)?$/i;
const EMPTY_CELLS_LIKE_A_MERGE = 3;

type Beginnings = ReadonlyMap<Row, ClockTime>;

function couldBeAnHour(cell: Cell, prayer: Prayer, beginnings: Beginnings): boolean {
  const [hour, begins] = [Number(cell.text), beginnings.get(cell.row)];
  const usualWait = prayer === "maghrib" ? 15 : 120;
  if (!begins || hour === 0 || hour > 23) return false;
  return (hour <= 12 ? [hour, hour + 12] : [hour]).some(
    (reading) => minutesAhead(begins, toClockTime(reading * minutesInHour)) <= usualWait,
  );
}

/** A bare number is minutes, unless it would do as an hour on every day that has it. */
function findDoubtfulNumbers(
  cells: readonly Cell[],
  prayer: Prayer,
  beginnings: Beginnings,
): string[] {
  const bare = cells.filter(({ text }) => /^\d+$/.test(text));
  const surelyMinutes = new Set(
    bare.filter((cell) => !couldBeAnHour(cell, prayer, beginnings)).map(({ text }) => text),
  );
  return bare
    .filter(({ text }) => !surelyMinutes.has(text))
    .map((cell) =>
      cellProblem(cell, `could be an hour or minutes; write ${cell.text}:00 or ${cell.text} min`),
    );
}

/** A cell merged down a week is saved as one value over empty cells. */
function findLoneValues(cells: readonly Cell[]): string[] {
  const advice = "stands alone above empty cells; repeat it on each day that has it, or put a dash";
  return cells
    .filter(({ text }, index) => {
      const below = cells.slice(index + 1, index + 1 + EMPTY_CELLS_LIKE_A_MERGE);
      const isOverGap = below.filter((cell) => !cell.text).length === EMPTY_CELLS_LIKE_A_MERGE;
      return text && !isDash(text) && !cells[index - 1]?.text && isOverGap;
    })
    .map((cell) => cellProblem(cell, advice));
}

/** A dash gives `undefined`, and an empty cell no entry. */
export function readIqamas(
  cells: readonly Cell[],
  prayer: Prayer,
  beginnings: Beginnings,
  problems: string[],
): Map<Row, ClockTime | undefined> {
  problems.push(...findDoubtfulNumbers(cells, prayer, beginnings), ...findLoneValues(cells));

  const iqamas = new Map<Row, ClockTime | undefined>();
  const clockCells: Cell[] = [];
  for (const cell of cells.filter(({ text }) => text)) {
    const [delay, begins] = [DELAY.exec(cell.text)?.[1], beginnings.get(cell.row)];
    if (isDash(cell.text)) iqamas.set(cell.row, undefined);
    else if (!delay) clockCells.push(cell);
    else if (begins) iqamas.set(cell.row, toClockTime(toMinutes(begins) + Number(delay)));
  }
  for (const { row, time } of readClockTimes(clockCells, prayer, problems)) iqamas.set(row, time);
  return iqamas;
}
