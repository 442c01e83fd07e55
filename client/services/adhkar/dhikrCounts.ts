import { z } from "zod";
import type { DhikrCounts } from "@/types/adhkar";
import type { Database } from "@/types/storage";
import type { CivilDate } from "@/types/time";

const rowSchema = z.object({
  id: z.coerce.string(),
  count: z.number().int().nonnegative().catch(0),
});

export async function readCounts(database: Database, date: CivilDate): Promise<DhikrCounts> {
  const rows = await database.all("SELECT dhikr_id AS id, count FROM dhikr_counts WHERE date = ?", [
    date,
  ]);
  const parsed = z.array(rowSchema).parse(rows);
  return Object.fromEntries(parsed.map(({ id, count }) => [id, count]));
}

/** One row a dhikr, overwritten from day to day, so the table never grows. */
export async function writeCounts(
  database: Database,
  date: CivilDate,
  counts: DhikrCounts,
): Promise<void> {
  const entries = Object.entries(counts);
  if (entries.length === 0) return;
  await database.run(
    `INSERT OR REPLACE INTO dhikr_counts (dhikr_id, count, date)
     VALUES ${entries.map(() => "(?, ?, ?)").join()}`,
    entries.flatMap(([id, count]) => [id, count, date]),
  );
}
