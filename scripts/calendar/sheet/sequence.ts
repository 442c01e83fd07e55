import { addDays, dateParts } from "@/domain/civilDate";
import type { CivilDate } from "@/types/time";
import { describeDate } from "../wording";
import { describePosition } from "./cells";
import type { Cell } from "./types";

/** The day's number follows on, but not its month or year. Skipping whole months is no slip. */
function isMistypedSuccessor(above: CivilDate, date: CivilDate): boolean {
  const [expected, found] = [dateParts(addDays(above, 1)), dateParts(date)];
  if (found.day !== expected.day) return false;
  return found.month === expected.month ? found.year !== expected.year : found.day !== 1;
}

/** A wrong year, or July for June, has believable times, so only the dates around it show it. */
export function findSequenceFaults(cells: readonly (Cell & { date: CivilDate })[]): string[] {
  const firstRows = new Map(cells.toReversed().map(({ date, row }) => [date, row.number]));
  return cells.flatMap(({ row, column, date }, index) => {
    const fault = (cause: string): string =>
      `${describePosition(row, column)}: ${describeDate(date)} ${cause}.`;
    const [firstRow, above] = [firstRows.get(date), cells[index - 1]?.date];

    if (firstRow !== row.number) return fault(`is also in row ${firstRow}`);
    if (!above || !isMistypedSuccessor(above, date)) return [];
    return fault(`follows ${describeDate(above)}; check the month and year of both`);
  });
}
