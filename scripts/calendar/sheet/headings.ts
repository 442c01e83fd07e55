import { textAt, textsAt } from "./cells";
import { parseMonthName } from "./dateText";
import { countTimes } from "./timeText";
import type { Column, Row } from "./types";
import { mentions, timeNamedIn } from "./vocabulary";

/** Anything longer, in the row above or below the prayers' names, is a title or a note. */
const MAX_LABEL_WORDS = 3;

export interface Header {
  /** May group the prayers, as "Begins" and "Iqama" do. */
  above?: Row;
  names: Row;
  /** May divide a prayer, as "Begins" and "Iqama" do. */
  below?: Row;
}

function labelAt(row: Row | undefined, index: number): string {
  const text = textAt(row, index);
  return text.split(" ").length <= MAX_LABEL_WORDS ? text : "";
}

/** The labels run from the top row down, and the lowest that names a prayer decides. */
function roleOf(labels: readonly string[]): Column["role"] {
  const heading = labels.join(" ");
  const name = labels.map(timeNamedIn).findLast(Boolean);
  if (name === "sunrise" || name === "jumuah") return name;
  if (mentions(heading, "iqama")) return name ? `iqama.${name}` : "iqama";
  if (name) return name;
  if (mentions(heading, "hijri")) return undefined;
  if (parseMonthName(heading)) return "date";
  return (["date", "month", "year"] as const).find((term) => mentions(heading, term));
}

/** A merged cell has its text in its first column only, so labels carry on to the right. */
export function readHeadings({ above, names, below }: Header, rows: readonly Row[]): Column[] {
  const width = Math.max(names.cells.length, ...rows.map(({ cells }) => cells.length));
  const columns: Column[] = [];
  let group = "";
  let name = "";
  for (let index = 0; index < width; index++) {
    const [ownGroup, ownName] = [labelAt(above, index), textAt(names, index)];
    const detail = labelAt(below, index);

    const isInUse = detail !== "" || countTimes(textsAt(rows, index)) > 0;
    const continuesName = !ownName && !timeNamedIn(ownGroup) && isInUse && timeNamedIn(name);
    if (!continuesName) name = ownName;

    if (!timeNamedIn(name)) group = "";
    else if (ownGroup) group = ownGroup;

    const labels = [name ? group : ownGroup, name, detail].filter(Boolean);
    columns.push({ index, heading: labels.join(" "), role: roleOf(labels) });

    // Over the second of "Fajr | Fajr", a label is for that column alone.
    if (ownName && ownName === textAt(names, index - 1) && ownGroup) group = "";
  }
  return columns;
}
