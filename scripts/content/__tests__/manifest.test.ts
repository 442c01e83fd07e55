import { join } from "node:path";
import { describe, expect, it } from "vitest";
import { listSources, readManifest } from "../manifest";
import { recordingOf, tempFolder } from "./fixtures";

const manifest = readManifest();
const recording = recordingOf(Buffer.from("mp3"));
const translation = { id: "en-sahih", translator: "Saheeh International" };

const readText = (text: string) =>
  readManifest(join(tempFolder({ "manifest.json": text }), "manifest.json"));
const readWith = (changes: object) => readText(JSON.stringify({ ...manifest, ...changes }));
const withRecording = (changes: object) => ({ recordings: [{ ...recording, ...changes }] });
const withSource = (changes: object) =>
  withRecording({ source: { ...recording.source, ...changes } });

describe("readManifest", () => {
  it("accepts a mosque's own recording, which has no address", () => {
    expect(readWith(withRecording({})).recordings).toEqual([recording]);
  });

  it.each([
    ["a short checksum", withSource({ sha256: "abc" }), "recordings.0.source.sha256: Use 64"],
    ["a path out of the folder", withSource({ file: "../a.mp3" }), "source.file: Use a plain path"],
    ["a file with no licence", withSource({ licence: undefined }), "source.licence: Required"],
    ["a misspelt key", withSource({ ulr: "a" }), "'ulr'"],
    ["an id that Android refuses", withRecording({ id: "Our-Adhan" }), "recordings.0.id: Use a-z"],
    ["the chime's id", withRecording({ id: "chime" }), "chime has this id"],
    ["a clip of 30 seconds", withRecording({ clip: { start: 5, end: 35 } }), "less than 30"],
    ["a clip that runs backwards", withRecording({ clip: { start: 5, end: 4 } }), "more than 0"],
    ["a repeated recording", { recordings: [recording, recording] }, "Two recordings share an id"],
    ["a repeated translation", { translations: [translation, translation] }, "Two translations"],
    [
      "an id with no language",
      { translations: [{ ...translation, id: "sahih" }] },
      "language-name",
    ],
    ["a second Hafs", { riwayat: [{ ...manifest.riwayat[0], id: "hafs" }] }, "riwayat.0.id"],
  ])("refuses %s", (_fault, changes, message) => {
    expect(() => readWith(changes)).toThrow(message);
  });

  it("names the file when it is not JSON", () => {
    expect(() => readText('{ "recordings": [], }')).toThrow("manifest.json can't be read");
  });
});

describe("the project's manifest", () => {
  it("lists no file twice", () => {
    const files = listSources(manifest).map(({ file }) => file);
    expect(files).toEqual([...new Set(files)]);
  });

  it("lists at least 14 translations", () => {
    expect(manifest.translations.length).toBeGreaterThanOrEqual(14);
  });
});
