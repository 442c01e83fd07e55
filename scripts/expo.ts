import { execFileSync } from "node:child_process";
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join, resolve } from "node:path";

export const EXPO_CLI = resolve("node_modules/expo/bin/cli");
export const EXPO_OFFLINE = { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" };

export function runExpo(args: string[], cwd: string = "."): void {
  execFileSync(process.execPath, [EXPO_CLI, ...args], {
    cwd,
    env: { ...process.env, ...EXPO_OFFLINE, NODE_ENV: "production" },
    stdio: "pipe",
  });
}

export interface ScratchFolder {
  path: string;
  remove(): void;
}

export function createScratchFolder(): ScratchFolder {
  const path = mkdtempSync(join(tmpdir(), "almadena-"));
  return { path, remove: () => rmSync(path, { recursive: true, force: true }) };
}
