import { describe, expect, it } from "vitest";
import { RIWAYAT, type QuranPlace, type Riwaya } from "@/types/quran";
import { everyAyah, everySurah, library, OTHER_RIWAYAT } from "./quranSources";

async function search(query: string, riwaya: Riwaya) {
  return (await library.search(query, { riwaya, translationId: "pt-nasr" })).matches;
}

async function finds(query: string, riwaya: Riwaya, place: QuranPlace) {
  const { first, last } = library.numbering.span(place, riwaya);
  return (await search(query, riwaya)).some(
    ({ surah, ayah, lastAyah }) => surah === place.surah && ayah <= last && lastAyah >= first,
  );
}

describe.each(RIWAYAT)("a search in %s", (riwaya) => {
  it.each([
    [4, 136],
    [57, 7],
  ])("finds Hafs %i:%i by words in everyday spelling", async (surah, ayah) => {
    expect(await finds("امنوا بالله ورسوله", riwaya, { riwaya: "hafs", surah, ayah })).toBe(true);
  });

  it('finds Nasr\'s "misericórdia" without its accent', async () => {
    const matches = await search("misericordia", riwaya);
    expect(matches.length).toBeGreaterThan(50);
    expect(matches[0].translatedText).toMatch(/misericórdia/i);
    expect(
      matches.filter(({ translatedText }) => !/miseric[oó]rdia/i.test(translatedText!)),
    ).toEqual([]);
  });

  it("shows the riwaya's own text under its own numbers", async () => {
    const surahs = await everySurah(riwaya);
    const matches = await search("terra", riwaya);
    const ownTexts = matches.map(({ surah, ayah, lastAyah }) =>
      surahs[surah - 1].ayahs.slice(ayah - 1, lastAyah).map(({ text }) => text),
    );
    expect(matches).not.toEqual([]);
    expect(matches.map(({ text }) => text)).toEqual(ownTexts.map((texts) => texts.join(" ")));
  });

  it.each(RIWAYAT)("finds every 97th ayah when it is pasted from %s", async (from) => {
    const sample = (await everyAyah(from)).filter((_, index) => index % 97 === 96);
    const lost: string[] = [];
    for (const { text, surah, number, reference } of sample) {
      if (!(await finds(text, riwaya, { riwaya: from, surah, ayah: number }))) lost.push(reference);
    }
    expect(lost).toEqual([]);
  });
});

describe.each(OTHER_RIWAYAT)("the unnumbered basmala of %s", async (riwaya) => {
  const { text } = (await library.openSurah(1, { riwaya, translationId: null })).basmala!;

  it("is found at the head of al-Fatiha", async () => {
    expect((await search(text, riwaya))[0]).toMatchObject({ surah: 1, ayah: 1, text });
  });

  it("is found as 1:1 in Hafs", async () => {
    expect((await search(text, "hafs"))[0]).toMatchObject({ surah: 1, ayah: 1, lastAyah: 1 });
  });
});
