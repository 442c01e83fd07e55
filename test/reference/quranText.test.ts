import { readFileSync } from "node:fs";
import { describe, expect, it } from "vitest";
import { QURAN_PATHS } from "@/data/quranPaths";
import { fold } from "@/domain/quran/fold";
import { RIWAYAT } from "@/types/quran";
import {
  everyAyah,
  everySurah,
  library,
  OTHER_RIWAYAT,
  sourceRows,
  type SourceRow,
} from "./quranSources";

function lessOrnament({ aya_text, aya_no }: SourceRow) {
  return aya_text.replace(new RegExp(`\\s?${String.fromCharCode(0xfbff + aya_no)}$`), "");
}

it.each([
  ["hafs", 6236],
  ["warsh", 6214],
  ["qalun", 6214],
  ["duri", 6217],
] as const)("%s has %i ayahs", async (riwaya, count) => {
  expect(await everyAyah(riwaya)).toHaveLength(count);
});

describe.each(OTHER_RIWAYAT)("%s against its source", (riwaya) => {
  const rows = sourceRows(riwaya);

  it("has every ayah less its ornament, code point for code point", async () => {
    expect(
      (await everyAyah(riwaya)).map(({ surah, number, text }) => [surah, number, text]),
    ).toEqual(rows.map((row) => [row.sura_no, row.aya_no, lessOrnament(row)]));
  });

  it("has every ayah in its juz and on its first page", async () => {
    expect((await everyAyah(riwaya)).map(({ juz, page }) => [juz, `${page}`])).toEqual(
      rows.map(({ jozz, page }) => [jozz, `${page}`.split("-")[0]]),
    );
  });

  it("has its own font, byte for byte", () => {
    const built = readFileSync(`assets/generated/${QURAN_PATHS.font(riwaya)}`);
    expect(built.equals(readFileSync(`../shared/content/fonts/${riwaya}.ttf`))).toBe(true);
  });
});

describe("hafs against an independent copy", async () => {
  const rows = sourceRows("hafs");
  const ayahs = await everyAyah("hafs");

  it("has the same words, code point for code point", () => {
    const wordsOf = (text: string) => text.match(/[^ \u00A0]+/g);
    expect(ayahs.map(({ surah, number, text }) => [surah, number, wordsOf(text)])).toEqual(
      rows.map((row) => [row.sura_no, row.aya_no, wordsOf(lessOrnament(row))]),
    );
  });

  it("has the same spaces too, but for the copy's leading one in 2:6 and eight that don't break", () => {
    const different = ayahs.filter(({ text }, index) => text !== lessOrnament(rows[index]));
    expect(different.map(({ reference }) => reference).join(" ")).toBe(
      "2:6 3:53 4:91 23:44 30:28 40:31 41:51 45:33 63:10",
    );
  });

  it("has the same juz, but for two starts that quran-meta puts one ayah away", () => {
    const different = ayahs.filter(({ juz }, index) => juz !== rows[index].jozz);
    expect(different.map(({ reference }) => reference)).toEqual(["3:92", "9:93"]);
  });

  it("has the same pages, but for 56 ayahs that quran-meta puts one page away", () => {
    const gaps = ayahs.map(({ page }, index) => Math.abs(page - Number(rows[index].page)));
    expect(gaps.filter((gap) => gap !== 0)).toEqual(Array(56).fill(1));
  });
});

describe.each(RIWAYAT)("the basmala of %s", async (riwaya) => {
  const surahs = await everySurah(riwaya);
  const headings = [...new Set(surahs.flatMap(({ basmala }) => basmala?.text ?? []))];

  it("heads every surah but at-Tawbah and, where it is an ayah, al-Fatiha", () => {
    const without = surahs.filter(({ basmala }) => !basmala).map(({ surah }) => surah);
    expect(without).toEqual(riwaya === "hafs" ? [1, 9] : [9]);
  });

  it("is spelled as in the riwaya's own 27:30", () => {
    const quoting = sourceRows(riwaya).find((row) => row.sura_no === 27 && row.aya_no === 30)!;
    expect(headings.map((heading) => lessOrnament(quoting).endsWith(` ${heading}`))).toEqual([
      true,
    ]);
  });

  it("has the letters of Hafs 1:1", () => {
    expect(headings.map(fold)).toEqual([fold(sourceRows("hafs")[0].aya_text)]);
  });
});

it.each(RIWAYAT)("each of the 30 juz of %s starts at its first ayah", async (riwaya) => {
  const ayahs = await everyAyah(riwaya);
  expect(library.numbering.juzStarts(riwaya).map(({ surah, ayah }) => `${surah}:${ayah}`)).toEqual(
    Array.from({ length: 30 }, (_, index) => ayahs.find(({ juz }) => juz === index + 1)?.reference),
  );
});
