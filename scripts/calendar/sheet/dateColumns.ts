import { textsAt } from "./cells";
import { parseDate, type WrittenDate } from "./dateText";
import type { Column, Row } from "./types";

/** The parts of a date that at least half of a column's cells give. */
function partsGiven(column: Column, rows: readonly Row[]): (keyof WrittenDate)[] {
  const dates = textsAt(rows, column.index).map(parseDate);
  return (["day", "month", "year", "weekday"] as const).filter(
    (part) => dates.filter((date) => date?.[part] !== undefined).length >= rows.length / 2,
  );
}

/** The fuller date wins, then the one headed as a date. 0 is no date at all. */
function scoreAsDate(column: Column, parts: readonly (keyof WrittenDate)[]): number {
  const fullness = parts.filter((part) => part !== "weekday").length;
  if (column.role === "date") return fullness === 0 ? 0 : fullness + 0.5;
  // Under any other heading, "1" and "6.10" are more likely a count and a time.
  return fullness >= (column.heading ? 3 : 2) ? fullness : 0;
}

/** Goes by the cells: "Dia" heads dates, day numbers or weekdays, and dates may have no heading. */
export function findDateColumns(columns: readonly Column[], days: readonly Row[]): Column[] {
  const judged = columns.map((column) => {
    const isOpen = days.length > 0 && (column.role === "date" || column.role === undefined);
    const parts = isOpen ? partsGiven(column, days) : [];
    return { column, parts, score: scoreAsDate(column, parts) };
  });
  const best = Math.max(...judged.map(({ score }) => score));

  return judged.map(({ column, parts, score }) => {
    if (score > 0 && score === best) return { ...column, role: "date" };
    if (parts.includes("weekday")) return { ...column, role: "weekday" };
    return column.role === "date" && best > 0 ? { ...column, role: undefined } : column;
  });
}
