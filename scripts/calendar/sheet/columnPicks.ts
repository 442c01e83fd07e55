import { quote } from "../wording";
import { describeColumn, letterOf } from "./cells";
import type { Column, ColumnPick, Role } from "./types";

const headingOrder = new Intl.Collator("en", { sensitivity: "base", ignorePunctuation: true });

function columnsCalled(name: string, columns: readonly Column[]): Column[] {
  const byLetter = columns.filter(({ index }) => letterOf(index) === name.toUpperCase());
  if (byLetter.length > 0) return byLetter;
  return columns.filter(({ heading }) => headingOrder.compare(heading, name) === 0);
}

/** A role given with --column goes to that column, and is taken from every other. */
export function applyPicks(
  columns: readonly Column[],
  picks: readonly ColumnPick[],
  problems: string[],
): Column[] {
  const picked = new Map<Column, Role>();
  for (const { role, column: name } of picks) {
    const [column, ...others] = columnsCalled(name, columns);
    if (column && others.length === 0) {
      picked.set(column, role);
    } else {
      const choices = columns.map(describeColumn).join(", ");
      problems.push(`--column ${role}=${quote(name)} must name one of these: ${choices}.`);
    }
  }

  const takenRoles = new Set<Column["role"]>(picked.values());
  return columns.map((column) => ({
    ...column,
    role: picked.get(column) ?? (takenRoles.has(column.role) ? undefined : column.role),
  }));
}
