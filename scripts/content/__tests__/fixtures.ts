import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { dirname, join } from "node:path";
import { onTestFinished } from "vitest";
import { recordOf } from "@/domain/records";
import { LANGUAGES } from "@/types/language";
import type { RecordingEntry, Source } from "../manifest";
import { sha256 } from "../sources";

/** A folder that holds the given files and lasts for one test. */
export function tempFolder(files: Record<string, string | Buffer> = {}) {
  const folder = mkdtempSync(join(tmpdir(), "almadena-content-"));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  for (const [name, contents] of Object.entries(files)) {
    mkdirSync(dirname(join(folder, name)), { recursive: true });
    writeFileSync(join(folder, name), contents);
  }
  return folder;
}

export function sourceOf(file: string, contents: string | Buffer, url?: string): Source {
  return { file, sha256: sha256(contents), url, credit: "The mosque", licence: "CC0 1.0" };
}

/** Empty frames of 128 kbit/s stereo at 44.1 kHz: 417 bytes and 1,152 samples each. */
export function silentMp3(seconds: number) {
  const frame = Buffer.alloc(417);
  frame.writeUInt32BE(0xfffb9000);
  return Buffer.concat(Array(Math.ceil((seconds * 44_100) / 1152)).fill(frame));
}

export function recordingOf(mp3: Buffer, clip = { start: 0.5, end: 1.5 }): RecordingEntry {
  const title = recordOf(LANGUAGES, () => "Ours");
  return { id: "ours", title, fajrOnly: false, clip, source: sourceOf("adhan/ours.mp3", mp3) };
}
