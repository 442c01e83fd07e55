import { Refusal } from "../refusal";
import { parseMonthTitle } from "./dateText";
import { readHeadings } from "./headings";
import { countTimes, holdsADay } from "./timeText";
import type { Row, Table } from "./types";
import { timeNamedIn } from "./vocabulary";

const FEWEST_NAMES_IN_HEADER = 3;

function namesThePrayers(row: Row | undefined): boolean {
  if (!row || holdsADay(row.cells)) return false;
  return new Set(row.cells.map(timeNamedIn).filter(Boolean)).size >= FEWEST_NAMES_IN_HEADER;
}

function mayHoldLabels(row: Row | undefined): row is Row {
  return row !== undefined && countTimes(row.cells) === 0 && !parseMonthTitle(row);
}

/** "Mithl 1" may stand under Asr, but a number anywhere else is a date. */
function continuesHeader(row: Row | undefined, names: Row): boolean {
  const nameOver = (index: number): string =>
    names.cells.slice(0, index + 1).findLast(Boolean) ?? "";
  return (
    mayHoldLabels(row) &&
    row.cells.every((text, index) => !/\d/.test(text) || timeNamedIn(nameOver(index)))
  );
}

/** Each header starts a table of its own, since one month's columns may differ from the next's. */
export function splitIntoTables(rows: readonly Row[]): Table[] {
  const headers = [...rows.entries()].filter(
    ([index, row]) => namesThePrayers(row) && !namesThePrayers(rows[index - 1]),
  );
  if (headers.length === 0) {
    throw new Refusal(
      rows.length === 0
        ? "The sheet is empty."
        : "No row has the headings Fajr, Sunrise, Dhuhr, Asr, Maghrib and Isha, one to a column. " +
            "A CSV file must be saved as UTF-8.",
    );
  }

  return headers.map(([start, names], position) => {
    const above = mayHoldLabels(rows[start - 1]) ? rows[start - 1] : undefined;
    const below = continuesHeader(rows[start + 1], names) ? rows[start + 1] : undefined;
    const body = rows.slice(start + (below ? 2 : 1), headers[position + 1]?.[0]);
    const amongTitles = rows
      .slice(0, position === 0 ? start : 0)
      .filter((row) => parseMonthTitle(row) ?? holdsADay(row.cells));
    return {
      headerRow: names.number,
      columns: readHeadings({ above, names, below }, body),
      rows: [...amongTitles, ...body],
    };
  });
}
