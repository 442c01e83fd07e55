import { describe, expect, it } from "vitest";
import type { AyahGroup } from "@/types/quran";
import type { SurahLine, TranslationLine } from "@/types/quranFiles";
import { range } from "../ayahMap";
import { layOutRows } from "../rows";

const SURAH: SurahLine = {
  basmala: "heading",
  texts: ["a", "b", "c"],
  juz: [1, 1, 2],
  pages: [7, 8, 8],
};
const ONE_TO_ONE = [1, 2, 3].map((ayah) => ({ from: range(ayah), to: range(ayah) }));

const line = (...texts: (string | null)[]): TranslationLine => ({
  texts,
  footnotes: {},
  incomplete: [],
});

function shownUnderEachAyah(translated: TranslationLine | null, groups: AyahGroup[]) {
  const { ayahs } = layOutRows(SURAH, translated, groups);
  return ayahs.map(({ translation }) => translation.map(({ text }) => text));
}

describe("layOutRows", () => {
  it("gives an ayah its number, juz, page and annotated verse", () => {
    const footnotes = [{ marker: "[1]", text: "A note." }];
    const translated = { ...line("A", "B", "C[1]"), footnotes: { 3: footnotes }, incomplete: [3] };
    expect(layOutRows(SURAH, translated, ONE_TO_ONE).ayahs[2]).toEqual({
      number: 3,
      text: "c",
      juz: 2,
      page: 8,
      hafs: range(3),
      translation: [{ hafs: range(3), text: "C[1]", footnotes, incomplete: true }],
    });
  });

  it("shows no verses with no translation", () => {
    expect(shownUnderEachAyah(null, ONE_TO_ONE)).toEqual([[], [], []]);
  });

  it("shows a group's verses under its last ayah", () => {
    const groups = [
      { from: range(1), to: range(1, 2) },
      { from: range(2, 3), to: range(3) },
    ];
    expect(shownUnderEachAyah(line("A", "B", "C"), groups)).toEqual([["A", "B"], [], ["C"]]);
  });

  it("shows a comment on several verses once, under the last", () => {
    expect(shownUnderEachAyah(line(null, "AB", "C"), ONE_TO_ONE)).toEqual([[], ["AB"], ["C"]]);
  });

  it("ends a passage with the comment that runs on past it", () => {
    expect(shownUnderEachAyah(line("A", null, "BC"), ONE_TO_ONE.slice(0, 2))).toEqual([
      ["A"],
      ["BC"],
    ]);
  });

  it("gives an unnumbered basmala the first verse", () => {
    const groups = [
      { from: range(0), to: range(1) },
      { from: range(1), to: range(2) },
    ];
    expect(layOutRows(SURAH, line("A", "B"), groups)).toMatchObject({
      basmala: { text: "heading", translation: [{ text: "A" }] },
      ayahs: [{ number: 1, translation: [{ text: "B" }] }],
    });
  });

  it("has no basmala in mid-surah", () => {
    expect(layOutRows(SURAH, null, ONE_TO_ONE.slice(1)).basmala).toBeNull();
  });

  it("refuses a surah that lacks an ayah", () => {
    expect(() => layOutRows(SURAH, null, [{ from: range(4), to: range(4) }])).toThrow(
      "lacks ayah 4",
    );
  });
});
