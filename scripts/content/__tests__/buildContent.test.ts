import { readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { describe, expect, it } from "vitest";
import type { Catalog } from "@/types/catalog";
import { buildContent, describeMissing, type BuildOptions } from "../buildContent";
import { readManifest } from "../manifest";
import { listFiles } from "../output";
import { recordingOf, silentMp3, sourceOf, tempFolder } from "./fixtures";

const MP3 = silentMp3(2);

/** The real riwayat, none of whose files are at hand, with one recording and no translation. */
function project(content: Record<string, string | Buffer> = {}): BuildOptions {
  return {
    manifest: { ...readManifest(), recordings: [recordingOf(MP3)], translations: [] },
    sourceFolders: [tempFolder(content)],
    inputs: [tempFolder({ "errata.txt": "first" })],
    outputFolder: tempFolder(),
  };
}

const built = (options: BuildOptions, file: string) =>
  readFileSync(join(options.outputFolder, file), "utf8");
const catalogOf = (options: BuildOptions): Catalog => JSON.parse(built(options, "catalog.json"));
const idsOf = (entries: { id: string }[]) => entries.map(({ id }) => id);

describe("buildContent", () => {
  it("builds Hafs, the npm translations and the chime with no outside file", async () => {
    const options = project();
    options.manifest.translations = readManifest().translations.filter(({ id }) => /^pt/.test(id));

    const { missing } = await buildContent(options);

    const { riwayat, translations, sounds } = catalogOf(options);
    expect([riwayat, idsOf(translations), idsOf(sounds)]).toEqual([
      ["hafs"],
      ["pt-elhayek"],
      ["chime"],
    ]);
    expect(missing.map(({ file }) => file)).toEqual(
      expect.arrayContaining(["adhan/ours.mp3", "quran/warsh.json", "quran/pt-nasr.json"]),
    );
  });

  it("stops at a wrong checksum, before it writes anything", async () => {
    const options = project({ "adhan/ours.mp3": "another file" });
    await expect(buildContent(options)).rejects.toThrow(/ours\.mp3 has the wrong checksum/);
    expect(listFiles(options.outputFolder)).toEqual([]);
  });

  it("gives Metro the texts, but not the sounds or the JSON", async () => {
    const options = project({ "adhan/ours.mp3": MP3 });
    await buildContent(options);
    expect(built(options, "modules.ts")).toContain('require("./quran/hafs.jsonl")');
    expect(built(options, "modules.ts")).not.toMatch(/sounds\/|\.json"/);
  });

  it("builds again only once an input has changed", async () => {
    const options = project();
    await buildContent(options);
    expect((await buildContent(options)).rebuilt).toBe(false);

    writeFileSync(join(options.inputs[0], "errata.txt"), "second");
    expect((await buildContent(options)).rebuilt).toBe(true);
  });

  it("takes in a missing file once it arrives", async () => {
    const options = project();
    await buildContent(options);
    await buildContent({ ...options, sourceFolders: [tempFolder({ "adhan/ours.mp3": MP3 })] });
    expect(idsOf(catalogOf(options).sounds)).toEqual(["ours", "chime"]);
  });
});

describe("describeMissing", () => {
  const online = sourceOf("fonts/a.ttf", "", "http://127.0.0.1/a.ttf");
  const byHand = sourceOf("adhan/b.mp3", "");

  it.each([
    [[online], "fonts/a.ttf: run `npm run content:download`"],
    [[byHand], "adhan/b.mp3: copy adhan/b.mp3 into content/"],
    [
      [online, byHand],
      "fonts/a.ttf, adhan/b.mp3: run `npm run content:download` and copy adhan/b.mp3 into content/",
    ],
  ])("says in one line what is missing and how to get it (%#)", (missing, line) => {
    expect(describeMissing(missing)).toBe(`Content built without ${line}.`);
  });
});
