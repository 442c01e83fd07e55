import { cellProblem, cellsOf, columnFor, isDash, textAt } from "./cells";
import { parseDate, parseMonth, parseYear, type WrittenDate } from "./dateText";
import { countTimes, holdsADay } from "./timeText";
import type { Cell, Row, Table } from "./types";

const PART_COLUMNS = [
  { part: "month", parse: parseMonth },
  { part: "year", parse: parseYear },
] as const;

export interface DateCell extends Cell {
  /** With what the row's month, year and weekday columns add. */
  written: WrittenDate & { day: number };
}

/** Generous, so that a damaged day is reported and not passed over as a note. */
export function isDayRow(row: Row, table: Table): boolean {
  const column = columnFor(table, "date");
  const date = column ? textAt(row, column.index) : "";
  return (
    holdsADay(row.cells) ||
    parseDate(date)?.day !== undefined ||
    (/^\d+[-/ ]/.test(date) && countTimes(row.cells.filter((text) => text !== date)) > 0)
  );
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
    return [{ ...cell, written }];
  });
}
