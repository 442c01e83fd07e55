import { z } from "zod";
import { RIWAYAT, type QuranPlace } from "@/types/quran";
import type { Database } from "@/types/storage";

export interface Bookmark extends QuranPlace {
  id: string;
  createdAt: Date;
}

const placeSchema = z.object({
  riwaya: z.enum(RIWAYAT),
  surah: z.number().int().min(1).max(114),
  ayah: z.number().int().min(1).max(286),
});

const bookmarkSchema = placeSchema.extend({
  id: z.string(),
  createdAt: z.coerce.date().catch(new Date(0)),
});

/** A row that can't be read is passed over, and spoils no other. */
function readable<Row>(rows: unknown[], schema: z.ZodType<Row, z.ZodTypeDef, unknown>): Row[] {
  return rows.flatMap((row) => schema.safeParse(row).data ?? []);
}

/** Newest first. */
export async function readBookmarks(database: Database): Promise<Bookmark[]> {
  const rows = await database.all(
    `SELECT id, riwaya, surah, ayah, created_at AS createdAt FROM bookmarks
     ORDER BY created_at DESC, rowid DESC`,
  );
  return readable(rows, bookmarkSchema);
}

export function writeBookmark(
  database: Database,
  { id, riwaya, surah, ayah, createdAt }: Bookmark,
): Promise<void> {
  return database.run(
    "INSERT OR REPLACE INTO bookmarks (id, riwaya, surah, ayah, created_at) VALUES (?, ?, ?, ?, ?)",
    [id, riwaya, surah, ayah, createdAt.toISOString()],
  );
}

export function deleteBookmark(database: Database, { id }: Bookmark): Promise<void> {
  return database.run("DELETE FROM bookmarks WHERE id = ?", [id]);
}

/** The last place in each surah, most recent first. */
export async function readProgress(database: Database): Promise<QuranPlace[]> {
  const rows = await database.all(
    "SELECT riwaya, surah, ayah FROM reading_progress ORDER BY sequence DESC",
  );
  return readable(rows, placeSchema);
}

export function writeProgress(
  database: Database,
  { riwaya, surah, ayah }: QuranPlace,
  now: Date,
): Promise<void> {
  return database.run(
    "INSERT OR REPLACE INTO reading_progress (surah, riwaya, ayah, updated_at) VALUES (?, ?, ?, ?)",
    [surah, riwaya, ayah, now.toISOString()],
  );
}
