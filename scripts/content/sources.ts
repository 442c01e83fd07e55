import { createHash } from "node:crypto";
import { existsSync, readFileSync } from "node:fs";
import { join } from "node:path";
import type { Source } from "./manifest";

// npm runs scripts from the project's root, and these paths start there.
export const SOURCE_FOLDERS = ["content", "../shared/content"] as const;

/** The verified bytes of each outside file that was found, by its `file`. */
export type FoundSources = ReadonlyMap<string, Buffer>;

export function sha256(data: Uint8Array | string): string {
  return createHash("sha256").update(data).digest("hex");
}

export function locate(source: Source, folders: readonly string[]): string | undefined {
  return folders.map((folder) => join(folder, source.file)).find((path) => existsSync(path));
}

export function readSources(sources: readonly Source[], folders: readonly string[]): FoundSources {
  const found = new Map<string, Buffer>();
  for (const source of sources) {
    const path = locate(source, folders);
    if (!path) continue;
    const bytes = readFileSync(path);
    const checksum = sha256(bytes);
    if (checksum !== source.sha256) {
      throw new Error(
        `${path} has the wrong checksum: ${checksum}, where the manifest has ${source.sha256}. ` +
          "Delete the file and run `npm run content:download`, or correct the manifest.",
      );
    }
    found.set(source.file, bytes);
  }
  return found;
}

/** By path, because the content packages' `exports` hide their data files. */
export function readPackageFile(path: string): Buffer {
  return readFileSync(join("node_modules", path));
}

export function parseJson<Shape>(bytes: Buffer): Shape {
  return JSON.parse(bytes.toString()) as Shape;
}
