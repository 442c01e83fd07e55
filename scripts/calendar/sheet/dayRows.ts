import { cellProblem, cellsOf, columnFor, isDash, textAt } from "./cells";
import { parseDate, parseMonth, parseMonthName, parseYear, type WrittenDate } from "./dateText";
import { holdsADay, parseTime } from "./timeText";
import type { Cell, Row, Table } from "./types";

const WORDS_ONLY = /^\p{L}\D*$/u;
const PART_COLUMNS = [
  { part: "month", parse: parseMonth },
  { part: "year", parse: parseYear },
] as const;

export interface DateCell extends Cell {
  /** With what the row's month, year and weekday columns add. */
  written: WrittenDate & { day: number };
}

/** A lone time is a note if a word explains it, as in "Jumu'ah | 13:50", and else a damaged day. */
export function isDayRow(row: Row, table: Table): boolean {
  const column = columnFor(table, "date");
  const date = column && parseDate(textAt(row, column.index));
  if (date?.day !== undefined || holdsADay(row.cells)) return true;
  return row.cells.some(parseTime) && !row.cells.some((text) => WORDS_ONLY.test(text));
}

export function readDateCells(table: Table, rows: readonly Row[], problems: string[]): DateCell[] {
  const weekdays = cellsOf(rows, columnFor(table, "weekday"));
  const partColumns = PART_COLUMNS.map((column) => ({
    ...column,
    cells: cellsOf(rows, columnFor(table, column.part)),
  }));

  return cellsOf(rows, columnFor(table, "date")).flatMap((cell, index) => {
    const date = parseDate(cell.text);
    if (date?.day === undefined) {
      problems.push(cellProblem(cell, "is not a date such as 2027-01-31 or 31/01/2027"));
      return [];
    }

    const weekday = parseDate(weekdays[index]?.text ?? "")?.weekday;
    let written = { weekday, ...date, day: date.day };
    for (const { part, parse, cells } of partColumns) {
      const partCell = cells[index];
      if (written[part] !== undefined || !partCell?.text || isDash(partCell.text)) continue;
      const parsed = parse(partCell.text);
      if (!parsed) problems.push(cellProblem(partCell, `is not a ${part}`));
      written = { ...parsed, ...written };
    }
    const heading = index === 0 ? parseMonthName(cell.column.heading) : undefined;
    return [{ ...cell, written: { ...heading, ...written } }];
  });
}
