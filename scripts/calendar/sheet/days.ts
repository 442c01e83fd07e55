import { recordOf } from "@/domain/records";
import type { CalendarDay } from "@/types/calendar";
import { PRAYERS, TIMES_OF_DAY } from "@/types/prayer";
import type { CivilDate } from "@/types/time";
import { cellsOf, columnFor } from "./cells";
import { readClockTimes } from "./clock";
import { readIqamas } from "./iqama";
import { readJumuahs } from "./jumuah";
import type { Row, SheetDay, Table } from "./types";

/** Gives the rows whose date and six times are readable. Every other is in `problems`. */
export function readDays(
  table: Table,
  rows: readonly Row[],
  dates: ReadonlyMap<Row, CivilDate>,
  problems: string[],
): SheetDay[] {
  const beginnings = recordOf(TIMES_OF_DAY, (name) => {
    const cells = readClockTimes(cellsOf(rows, columnFor(table, name)), name, problems);
    return new Map(cells.map(({ row, time }) => [row, time]));
  });
  const iqamas = recordOf(PRAYERS, (prayer) => {
    const cells = cellsOf(rows, columnFor(table, `iqama.${prayer}`));
    return readIqamas(cells, prayer, beginnings[prayer], problems);
  });
  const jumuahColumns = table.columns
    .filter(({ role }) => role === "jumuah")
    .map((column) => cellsOf(rows, column));
  const jumuahs = readJumuahs(jumuahColumns, dates, problems);

  return rows.flatMap((row) => {
    const date = dates.get(row);
    const times = recordOf(TIMES_OF_DAY, (name) => beginnings[name].get(row) ?? "");
    if (!date || Object.values(times).includes("")) return [];

    const iqama: CalendarDay["iqama"] = {};
    for (const prayer of PRAYERS) {
      if (iqamas[prayer].has(row)) iqama[prayer] = iqamas[prayer].get(row);
    }
    return [{ day: { date, ...times, iqama, jumuah: jumuahs.get(row) }, row, table }];
  });
}
