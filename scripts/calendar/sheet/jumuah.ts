import { FRIDAY, weekdayOf } from "@/domain/civilDate";
import type { CivilDate, ClockTime } from "@/types/time";
import { isDash } from "./cells";
import { readClockTimes } from "./clock";
import type { Cell, Row } from "./types";

/** Not a hyphen: 13:00-14:00 may be one congregation's start and end. */
const BETWEEN_TIMES = / ?[,;/&|] ?| (?:e|and|et) |(?<=\d) (?=\d)/i;

/** A column filled all the way down speaks of Fridays. In any other, a stray time is a mistake. */
function cellsThatCount(cells: readonly Cell[], dates: ReadonlyMap<Row, CivilDate>): Cell[] {
  const isFilledDown = cells.length > 1 && cells.every(({ text }) => text && !isDash(text));
  return cells.filter(({ row, text }) => {
    const date = dates.get(row);
    return isFilledDown ? date && weekdayOf(date) === FRIDAY : text;
  });
}

/** A dash gives no times, and an empty cell no entry. */
export function readJumuahs(
  columns: readonly Cell[][],
  dates: ReadonlyMap<Row, CivilDate>,
  problems: string[],
): Map<Row, ClockTime[]> {
  const cells = columns.flatMap((column) => cellsThatCount(column, dates));
  const singleTimes = cells
    .filter(({ text }) => !isDash(text))
    .flatMap((cell) => cell.text.split(BETWEEN_TIMES).map((text) => ({ ...cell, text })));

  const jumuahs = new Map<Row, ClockTime[]>(cells.map(({ row }) => [row, []]));
  for (const { row, time } of readClockTimes(singleTimes, "dhuhr", problems)) {
    jumuahs.set(row, [...new Set(jumuahs.get(row)).add(time)].sort());
  }
  return jumuahs;
}
