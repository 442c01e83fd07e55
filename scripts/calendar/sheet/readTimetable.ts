import { TIMES_OF_DAY } from "@/types/prayer";
import type { CivilDate } from "@/types/time";
import { refuseIfAny } from "../refusal";
import { quote } from "../wording";
import { columnFor, describeColumn, describePosition, textAt, textsAt } from "./cells";
import { assignColumns } from "./columns";
import { resolveDates } from "./dates";
import { parseMonthTitle } from "./dateText";
import { isDayRow, readDateCells } from "./dayRows";
import { readDays } from "./days";
import { splitIntoTables } from "./tables";
import type { Row, Sheet, SheetDay, SheetOptions, Table } from "./types";

export interface Timetable {
  days: SheetDay[];
  problems: string[];
  /** The columns and rows that hold something, but nothing that belongs in a calendar. */
  ignored: string[];
}

function hasTimes(row: Row, table: Table): boolean {
  return TIMES_OF_DAY.some((name) => {
    const column = columnFor(table, name);
    return column && textAt(row, column.index);
  });
}

function listIgnored(table: Table, dayRows: readonly Row[]): string[] {
  const columns = table.columns.filter(
    ({ role, index }) => !role && textsAt(dayRows, index).some(Boolean),
  );
  const notes = table.rows.filter((row) => !isDayRow(row, table) && !parseMonthTitle(row));
  return [
    ...columns.map((column) => `column ${describeColumn(column)}`),
    ...notes.map(({ number, cells }) => `row ${number} ${quote(cells.filter(Boolean).join(" "))}`),
  ];
}

/** Refuses a sheet whose columns are in doubt. Faults in its rows are returned, all together. */
export function readTimetable(sheet: Sheet, options: SheetOptions): Timetable {
  const problems: string[] = [];
  const parts = splitIntoTables(sheet.rows)
    .map((table) => assignColumns(table, options.picks, problems))
    .map((table) => ({ table, rows: table.rows.filter((row) => isDayRow(row, table)) }));
  if (parts.every(({ rows }) => rows.length === 0)) problems.push("The sheet has no days.");
  refuseIfAny(problems);

  const dateCells = parts.flatMap(({ table, rows }) => readDateCells(table, rows, problems));
  const dates = resolveDates(sheet.rows, dateCells, options, problems);
  const days = parts.flatMap(({ table, rows }) => {
    const rowsWithTimes = rows.filter((row) => hasTimes(row, table));
    return readDays(table, rowsWithTimes, dates, problems);
  });

  const covered = new Set<CivilDate | undefined>(days.map(({ day }) => day.date));
  for (const { table, rows } of parts) {
    // Excel saves a title such as "March 2027" as the 1st, whose times are in another row.
    const bare = rows.filter((row) => !hasTimes(row, table) && !covered.has(dates.get(row)));
    problems.push(
      ...bare.map((row) => `${describePosition(row)}: the prayers' columns are empty.`),
    );
  }

  const ignored = new Set(parts.flatMap(({ table, rows }) => listIgnored(table, rows)));
  return { days, problems, ignored: [...ignored] };
}
