import { readFile, stat } from "node:fs/promises";
import { extname } from "node:path";
import { Refusal } from "./refusal";

const MAX_MEGABYTES = 10;

export function extensionOf(path: string): string {
  return extname(path).toLowerCase();
}

export async function readInput(path: string): Promise<Buffer> {
  const stats = await stat(path).catch(() => undefined);
  if (!stats?.isFile()) throw new Refusal(`There is no file at ${path}.`);
  if (stats.size > MAX_MEGABYTES * 1024 * 1024) {
    throw new Refusal(`${path} is larger than ${MAX_MEGABYTES} MB.`);
  }
  return readFile(path);
}
