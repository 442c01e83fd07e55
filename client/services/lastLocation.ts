import { z } from "zod";
import { parseJson } from "@/domain/json";
import type { Coordinates } from "@/types/place";
import type { Folder } from "@/types/storage";

const FILE = "last-location.json";

const coordinatesSchema = z.object({
  latitude: z.number().min(-90).max(90),
  longitude: z.number().min(-180).max(180),
});

export async function readLastLocation(cache: Folder): Promise<Coordinates | null> {
  const text = await cache.read(FILE).catch(() => null);
  return coordinatesSchema.safeParse(parseJson(text ?? "")).data ?? null;
}

export function writeLastLocation(cache: Folder, location: Coordinates | null): Promise<void> {
  return location ? cache.write(FILE, JSON.stringify(location)) : cache.remove(FILE);
}
