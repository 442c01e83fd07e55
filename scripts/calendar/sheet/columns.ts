import { fold } from "@/domain/quran/fold";
import { PRAYERS, TIMES_OF_DAY } from "@/types/prayer";
import { TIME_FIELDS } from "../fields";
import { describeColumn, letterOf, textsAt } from "./cells";
import { applyPicks } from "./columnPicks";
import { findDateColumns } from "./dateColumns";
import { holdsADay } from "./timeText";
import type { Column, ColumnPick, Role, Row, Table } from "./types";

export const DATA_ROLES: readonly Role[] = ["date", "month", "year", ...TIME_FIELDS];
const REQUIRED_ROLES: readonly Role[] = ["date", ...TIMES_OF_DAY];

const UNREADABLE_LETTER = "\uFFFD";
const ORDINAL = /\d\S*|\b(i+|first|second|third|primeir[ao]|segund[ao]|terceir[ao])\b/gi;

/** A column headed only "Iqama" belongs to the prayer on its left. */
function attachIqamas(columns: readonly Column[]): Column[] {
  return columns.map((column, index) => {
    if (column.role !== "iqama") return column;
    const left = columns.slice(0, index).findLast(({ role }) => role !== "sunrise")?.role;
    if (left === "jumuah") return { ...column, role: left };
    const prayer = PRAYERS.find((name) => name === left);
    return prayer ? { ...column, role: `iqama.${prayer}` } : column;
  });
}

/** An empty column, or a copy of another, leaves nothing to choose between. */
function withoutSpares(columns: readonly Column[], rows: readonly Row[]): Column[] {
  const contents = columns.map(({ index }) => textsAt(rows, index).join("\n"));
  return columns.map((column, position) => {
    const isSpare = columns.some((other, otherPosition) => {
      if (other.role !== column.role) return false;
      const isCopy = contents[otherPosition] === contents[position];
      return isCopy ? otherPosition < position : contents[position]?.trim() === "";
    });
    return isSpare ? { ...column, role: undefined } : column;
  });
}

/** "Jumu'ah 1" and "Jumu'ah 2" are two congregations; "Khutbah" and "Jumu'ah" may be one. */
function differOnlyByNumber(columns: readonly Column[]): boolean {
  return new Set(columns.map(({ heading }) => fold(heading.replace(ORDINAL, "")))).size === 1;
}

function faultOfRole(role: Role, columns: readonly Column[]): string | undefined {
  const rivals = columns.filter((column) => column.role === role);
  if (rivals.length === 0 && REQUIRED_ROLES.includes(role)) {
    return `no column for ${role}. If it has another heading, use --column ${role}=LETTER`;
  }
  if (rivals.length < 2 || (role === "jumuah" && differOnlyByNumber(rivals))) return undefined;
  const choices = rivals.map(describeColumn).join(" or ");
  const options = rivals.map(({ index }) => `--column ${role}=${letterOf(index)}`).join(" or ");
  return `${role} could be column ${choices}. Pick one with ${options}`;
}

function faultOfColumn(column: Column): string | undefined {
  if (!column.role && column.heading.includes(UNREADABLE_LETTER)) {
    return `column ${describeColumn(column)} has an unreadable letter. Save the file as CSV UTF-8`;
  }
  if (column.role !== "iqama") return undefined;
  const letter = letterOf(column.index);
  return (
    `column ${describeColumn(column)} doesn't say which prayer it is for. ` +
    `Name it, as in --column iqama.fajr=${letter}, or use --column ignore=${letter}`
  );
}

/** Settles which column holds what. Whatever the sheet leaves in doubt goes to `problems`. */
export function assignColumns(
  table: Table,
  picks: readonly ColumnPick[],
  problems: string[],
): Table {
  const days = table.rows.filter(({ cells }) => holdsADay(cells));
  const found = attachIqamas(findDateColumns(table.columns, days));
  // A pick can name the prayer that an "Iqama" stands beside.
  const picked = attachIqamas(applyPicks(found, picks, problems));
  const columns = withoutSpares(picked, days);

  const faults = [
    ...DATA_ROLES.map((role) => faultOfRole(role, columns)),
    ...columns.map(faultOfColumn),
  ];
  for (const fault of faults) if (fault) problems.push(`Row ${table.headerRow}: ${fault}.`);
  return { ...table, columns };
}
