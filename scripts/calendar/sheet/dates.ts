import { addDays, civilDate, dateParts } from "@/domain/civilDate";
import type { CivilDate } from "@/types/time";
import { describeDate } from "../wording";
import { cellProblem, describeColumn } from "./cells";
import { doubtCarryOver, doubtWeekday } from "./dateDoubts";
import { parseMonthTitle, type WrittenDate } from "./dateText";
import type { DateCell } from "./dayRows";
import { findSequenceFaults } from "./sequence";
import type { Row, SheetOptions } from "./types";

type YearAndMonth = Pick<SheetOptions, "year" | "month">;

const PARTS = ["year", "month"] as const;

/** A day is in the month of the day above it, until the 1st follows that month's last day. */
function carriedOver(previous: CivilDate, written: WrittenDate): YearAndMonth {
  const above = dateParts(previous);
  const month = written.month ?? dateParts(addDays(previous, written.day === 1 ? 1 : 0)).month;
  return { month, year: above.month === 12 && month === 1 ? above.year + 1 : above.year };
}

function completeDate(
  cell: DateCell,
  assumed: YearAndMonth,
  problems: string[],
): CivilDate | undefined {
  const parts = { ...assumed, ...cell.written };
  const { year, month, day } = parts;
  if (year === undefined || month === undefined) {
    const missing = PARTS.filter((part) => parts[part] === undefined);
    problems.push(
      `The dates in column ${describeColumn(cell.column)} have no ${missing.join(" or ")}. ` +
        `Give the first day's with ${missing.map((part) => `--${part}`).join(" and ")}.`,
    );
    return undefined;
  }

  const date = civilDate(year, month, day);
  if (dateParts(date).month === month && dateParts(date).day === day) return date;
  const cause = month > 12 ? "write the day before the month" : `${month}/${year} has no such day`;
  problems.push(cellProblem(cell, `is not a real date: ${cause}`));
  return undefined;
}

function findContradictions(firstDay: CivilDate, options: YearAndMonth): string[] {
  return PARTS.filter((part) => options[part] && options[part] !== dateParts(firstDay)[part]).map(
    (part) => `--${part} is ${options[part]}, but the sheet begins on ${describeDate(firstDay)}.`,
  );
}

/** What a cell leaves out comes from a month's title, the day above it, or the options. */
export function resolveDates(
  rows: readonly Row[],
  dateCells: readonly DateCell[],
  options: YearAndMonth,
  problems: string[],
): Map<Row, CivilDate> {
  const cells = new Map(dateCells.map((cell) => [cell.row, cell]));
  const resolved: (DateCell & { date: CivilDate })[] = [];
  let previous: CivilDate | undefined;
  const rowsSinceLastDay: Row[] = [];

  for (const row of rows) {
    const cell = cells.get(row);
    if (!cell) {
      rowsSinceLastDay.push(row);
      continue;
    }
    const titles = rowsSinceLastDay.splice(0);
    const written = { ...titles.map(parseMonthTitle).findLast(Boolean), ...cell.written };
    const assumed = previous ? carriedOver(previous, written) : options;
    const date = completeDate({ ...cell, written }, assumed, problems);
    if (!date) continue;

    if (!previous) problems.push(...findContradictions(date, options));
    const doubt =
      doubtWeekday(date, written) ?? (previous && doubtCarryOver(date, written, previous, titles));
    if (doubt) problems.push(cellProblem(cell, doubt));
    else resolved.push({ ...cell, date });
    previous = date;
  }

  // A date alone in its row is a title.
  const days = resolved.filter(({ row }) => row.cells.filter(Boolean).length > 1);
  problems.push(...findSequenceFaults(days));
  return new Map(resolved.map(({ row, date }) => [row, date]));
}
