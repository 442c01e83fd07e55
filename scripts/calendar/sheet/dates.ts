import { addDays, civilDate, dateParts, noonUtc, weekdayOf } from "@/domain/civilDate";
import type { CivilDate } from "@/types/time";
import { describeDate } from "../wording";
import { cellProblem, describeColumn } from "./cells";
import { parseMonthTitle, type WrittenDate } from "./dateText";
import type { DateCell } from "./dayRows";
import type { Row, SheetOptions } from "./types";

type YearAndMonth = Pick<SheetOptions, "year" | "month">;

const PARTS = ["year", "month"] as const;
const weekdayName = new Intl.DateTimeFormat("en", { weekday: "long", timeZone: "UTC" });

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

function faultOfDate(
  date: CivilDate,
  written: WrittenDate,
  previous: CivilDate | undefined,
): string | undefined {
  // Prayer times barely differ from year to year, so only the weekday shows a wrong one.
  if (written.weekday !== undefined && written.weekday !== weekdayOf(date)) {
    const weekday = weekdayName.format(noonUtc(date));
    return `is read as ${describeDate(date)}, a ${weekday}, but the row gives another weekday`;
  }
  if (previous && date < previous && PARTS.some((part) => written[part] === undefined)) {
    return `goes back from ${describeDate(previous)} above it, so write the whole date`;
  }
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
  const dates = new Map<Row, CivilDate>();
  let title: WrittenDate | undefined;
  let previous: CivilDate | undefined;

  for (const row of rows) {
    const cell = cells.get(row);
    if (!cell) {
      title = parseMonthTitle(row) ?? title;
      continue;
    }
    const written = { ...title, ...cell.written };
    const assumed = previous ? carriedOver(previous, written) : options;
    const date = completeDate({ ...cell, written }, assumed, problems);
    if (!date) continue;

    if (!previous) problems.push(...findContradictions(date, options));
    const fault = faultOfDate(date, written, previous);
    if (fault) problems.push(cellProblem(cell, fault));
    else dates.set(row, date);
    previous = date;
    title = undefined;
  }
  return dates;
}
