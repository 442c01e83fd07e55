import type { CivilDate } from "@/types/time";

export function sortByDate<Item extends { date: CivilDate }>(items: readonly Item[]): Item[] {
  return items.toSorted((a, b) => a.date.localeCompare(b.date));
}
