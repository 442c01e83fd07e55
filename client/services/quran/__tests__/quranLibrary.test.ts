import { describe, expect, it } from "vitest";
import { SURAHS } from "@/data/surahs";
import type { Edition, Riwaya } from "@/types/quran";
import { parseJson, readPackageFile } from "../../../../scripts/content/sources";
import { createDiskAssets } from "../../../../test/fakes/diskAssets";
import { createQuranLibrary } from "../quranLibrary";

const SAHIH: Edition = { riwaya: "hafs", translationId: "en-sahih" };
const library = createQuranLibrary(createDiskAssets());

const sourceOf = (path: string) => parseJson<string[]>(readPackageFile(`@ghoran/${path}.json`));

async function everyAyah(edition: Edition) {
  const surahs = await Promise.all(SURAHS.map(({ number }) => library.openSurah(number, edition)));
  return surahs.flatMap(({ ayahs }) => ayahs);
}

describe("what is read", () => {
  it("is nothing at start-up", () => {
    const assets = createDiskAssets();
    createQuranLibrary(assets).numbering.juzStarts("hafs");
    expect(assets.readPaths).toEqual([]);
  });

  it("is only the edition's text, translation and font for a surah", async () => {
    const assets = createDiskAssets();
    await createQuranLibrary(assets).openSurah(18, SAHIH);
    expect(assets.readPaths).toEqual([
      "quran/hafs.jsonl",
      "translations/en-sahih.jsonl",
      "fonts/hafs.ttf",
    ]);
  });
});

describe("openSurah", () => {
  it("gives every Hafs ayah exactly as its source has it", async () => {
    const texts = (await everyAyah(SAHIH)).map(({ text }) => text);
    expect(texts).toEqual(sourceOf("text/json/quran-text-hafs"));
  });

  it("puts each translated verse under its ayah", async () => {
    const texts = (await everyAyah(SAHIH)).map(({ translation }) => translation[0].text);
    expect(texts).toEqual(sourceOf("translation/json/en/tanzil-sahih"));
  });

  it("shows each of the Muyassar's comments once, for all the verses that it treats", async () => {
    const ayahs = await everyAyah({ ...SAHIH, translationId: "ar-muyassar" });
    const comments = ayahs.flatMap(({ translation }) => translation);
    expect(comments.length).toBeLessThan(ayahs.length);
    expect(
      comments.flatMap(({ hafs, text }) => Array(hafs.last - hafs.first + 1).fill(text)),
    ).toEqual(sourceOf("translation/json/ar/tanzil-muyassar"));
  });

  it("reads an edition that is not bundled as Hafs with no translation", async () => {
    const passage = await library.openSurah(112, {
      riwaya: "susi" as Riwaya,
      translationId: "xx-gone",
    });
    expect(passage).toMatchObject({ riwaya: "hafs", fontFamily: "quran-hafs", translation: null });
  });

  it.each([0, 115, 1.5, NaN])("refuses surah %d", async (surah) => {
    await expect(library.openSurah(surah, SAHIH)).rejects.toThrow(RangeError);
  });
});

describe("openPassage", () => {
  it("gives only the verses asked for", async () => {
    const { ayahs } = await library.openPassage(2, { first: 285, last: 286 }, SAHIH);
    expect(ayahs.map(({ number }) => number)).toEqual([285, 286]);
  });

  it("refuses verses past the end of the surah", async () => {
    await expect(library.openPassage(1, { first: 8, last: 9 }, SAHIH)).rejects.toThrow(
      "no verse 1:8",
    );
  });
});
