import { describe, expect, it } from "vitest";
import { CATALOG } from "@/data/catalog";
import { plainTranslation } from "@/domain/quran/ayahText";
import { defaultTranslationId } from "@/domain/quran/translations";
import { RIWAYAT, type Passage } from "@/types/quran";
import { everySurah, library, readShared } from "./quranSources";

const NASR: { text: string; footnotes?: string }[][] = Object.values(
  JSON.parse(readShared("content/quran/pt-nasr.json")),
);
const WARSH = { riwaya: "warsh", translationId: "pt-nasr" } as const;

const versesShown = ({ basmala, ayahs }: Passage) =>
  [basmala, ...ayahs].flatMap((row) => row?.translation ?? []);
const numbers = (first: number, last: number) =>
  Array.from({ length: last - first + 1 }, (_, index) => first + index);
const numbersShown = (passage: Passage) =>
  versesShown(passage).flatMap(({ hafs }) => numbers(hafs.first, hafs.last));
const textsOf = (verses: { text: string }[]) => verses.map(({ text }) => text);

describe.each(RIWAYAT)("every surah in %s", (riwaya) => {
  it.each(CATALOG.translations)("shows each verse of $id once and in order", async ({ id }) => {
    expect((await everySurah(riwaya, id)).map(numbersShown)).toEqual(
      NASR.map(({ length }) => numbers(1, length)),
    );
  });

  it("shows Nasr's words unchanged", async () => {
    const surahs = await everySurah(riwaya, "pt-nasr");
    expect(surahs.map(versesShown).map(textsOf)).toEqual(NASR.map(textsOf));
  });
});

describe("Warsh", () => {
  it("has 105 ayahs in surah 18, with all 110 translated verses", async () => {
    const kahf = await library.openSurah(18, WARSH);
    expect(kahf.ayahs).toHaveLength(105);
    expect(numbersShown(kahf)).toEqual(numbers(1, 110));
  });

  it.each([82, 83])(
    "opens Hafs 11:%i as 11:81–82, with both verses under the second",
    async (verse) => {
      const { ayahs } = await library.openPassage(11, { first: verse, last: verse }, WARSH);
      expect(ayahs.map(({ number, translation }) => [number, textsOf(translation)])).toEqual([
        [81, []],
        [82, textsOf(NASR[10].slice(81, 83))],
      ]);
    },
  );
});

describe("Nasr", async () => {
  const verses = (await everySurah("hafs", "pt-nasr")).flatMap(versesShown);

  it("is the default in Portuguese", () => {
    expect(defaultTranslationId(CATALOG.translations, "pt")).toBe("pt-nasr");
  });

  it("has a footnote for each marker", () => {
    expect(verses.map(({ footnotes }) => footnotes.map(({ marker }) => marker))).toEqual(
      verses.map(({ text }) => text.match(/\[\d+\]/g) ?? []),
    );
  });

  it("keeps the whole of each footnote", () => {
    const unspaced = (text = "") => text.replace(/\s/g, "");
    const built = verses.map(({ footnotes }) =>
      footnotes.map((note) => note.marker + note.text).join(""),
    );
    expect(built.map(unspaced)).toEqual(NASR.flat().map(({ footnotes }) => unspaced(footnotes)));
  });

  it("has the same words once the markers are taken out", () => {
    const wordsOf = (text: string) => text.match(/\p{L}+/gu)?.join(" ");
    expect(verses.map((verse) => wordsOf(plainTranslation([verse])))).toEqual(
      textsOf(verses).map(wordsOf),
    );
  });
});
