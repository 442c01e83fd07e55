import {
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
  writeFileSync,
} from "node:fs";
import { dirname, join } from "node:path";
import type { Credit } from "@/types/catalog";
import { sha256 } from "./sources";

/** Contents by path under the output folder. */
export type Files = Record<string, string | Uint8Array>;

/** What one step of the build adds. */
export interface Part {
  files: Files;
  credits: Credit[];
}

const STAMP = ".stamp";

export function toJsonLines(lines: readonly unknown[]): string {
  return lines.map((line) => `${JSON.stringify(line)}\n`).join("");
}

export function listFiles(folder: string): string[] {
  return readdirSync(folder, { recursive: true, encoding: "utf8" })
    .map((path) => join(folder, path))
    .filter((path) => statSync(path).isFile())
    .sort();
}

/** Whether the folder holds, byte for byte, what a build from these inputs wrote. */
export function isUpToDate(folder: string, fingerprint: string): boolean {
  const stamp = join(folder, STAMP);
  return existsSync(stamp) && readFileSync(stamp, "utf8") === describe(folder, fingerprint);
}

/** The stamp goes first and comes back last, so that a killed build never looks complete. */
export function writeOutput(folder: string, files: Files, fingerprint: string): void {
  rmSync(join(folder, STAMP), { force: true });
  const wanted = new Set<string>();
  for (const [name, contents] of Object.entries(files)) {
    const path = join(folder, name);
    const bytes = Buffer.from(contents);
    wanted.add(path);
    // Leaving an equal file alone spares a running Metro a reload.
    if (existsSync(path) && bytes.equals(readFileSync(path))) continue;
    mkdirSync(dirname(path), { recursive: true });
    writeFileSync(path, bytes);
  }
  for (const path of listFiles(folder)) if (!wanted.has(path)) rmSync(path);
  writeFileSync(join(folder, STAMP), describe(folder, fingerprint));
}

function describe(folder: string, fingerprint: string): string {
  const built = listFiles(folder).filter((path) => !path.endsWith(STAMP));
  return [fingerprint, ...built.map((path) => `${path} ${sha256(readFileSync(path))}`)].join("\n");
}
