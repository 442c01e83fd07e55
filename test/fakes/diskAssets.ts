import { accessSync, readFileSync } from "node:fs";
import { resolve } from "node:path";
import type { BundledAssets } from "@/types/assets";

export interface DiskAssets extends BundledAssets {
  /** Every text and font asked for, in order. */
  readPaths: string[];
}

/** The content build's output. Reads are synchronous, so they settle under fake timers too. */
export function createDiskAssets(folder = "assets/generated"): DiskAssets {
  const readPaths: string[] = [];
  return {
    readPaths,
    async readText(path) {
      readPaths.push(path);
      return readFileSync(resolve(folder, path), "utf8");
    },
    async loadFont(_family, path) {
      readPaths.push(path);
      accessSync(resolve(folder, path));
    },
  };
}
