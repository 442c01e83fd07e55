import { z } from "zod";
import { validateCalendar } from "@/domain/calendar/parseCalendar";
import { parseJson } from "@/domain/json";
import type { OfficialCalendar } from "@/types/calendar";
import type { Folder } from "@/types/storage";

// Overwriting a file is not atomic. So each save is a new, higher-numbered file, the older ones
// go only once it is whole, and reading takes the newest one that is.

const DIRECTORY = "calendar";

export interface CachedCalendar {
  calendar: OfficialCalendar;
  etag?: string;
  /** When the server last sent or confirmed this calendar. */
  checkedAt: Date;
}

const fileSchema = z.object({
  calendar: z.unknown(),
  etag: z.string().optional(),
  checkedAt: z.coerce.date(),
});

function pathOf(generation: number): string {
  return `${DIRECTORY}/${generation}.json`;
}

async function generationsNewestFirst(folder: Folder): Promise<number[]> {
  const names = await folder.list(DIRECTORY);
  return names
    .map((name) => parseInt(name, 10))
    .filter(Number.isInteger)
    .sort((a, b) => b - a);
}

export async function readCachedCalendar(folder: Folder): Promise<CachedCalendar | null> {
  for (const generation of await generationsNewestFirst(folder)) {
    // iOS refuses to read a file that was cut in the middle of a character.
    const text = await folder.read(pathOf(generation)).catch(() => null);
    const file = fileSchema.safeParse(parseJson(text ?? ""));
    if (!file.success) continue;
    const result = validateCalendar(file.data.calendar);
    if (result.ok) return { ...file.data, calendar: result.calendar };
  }
  return null;
}

export async function writeCachedCalendar(folder: Folder, cached: CachedCalendar): Promise<void> {
  const older = await generationsNewestFirst(folder);
  await folder.write(pathOf((older[0] ?? 0) + 1), JSON.stringify(cached));
  for (const generation of older) await folder.remove(pathOf(generation));
}
