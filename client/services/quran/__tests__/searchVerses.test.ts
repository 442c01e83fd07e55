import { describe, expect, it } from "vitest";
import { withOrnament } from "@/domain/quran/ayahText";
import { MAX_QUERY_LENGTH } from "@/domain/quran/searchPlan";
import type { Edition } from "@/types/quran";
import { createDiskAssets } from "../../../../test/fakes/diskAssets";
import { createQuranLibrary } from "../quranLibrary";
import { MAX_MATCHES } from "../searchVerses";

const EL_HAYEK: Edition = { riwaya: "hafs", translationId: "pt-elhayek" };
const library = createQuranLibrary(createDiskAssets());

async function find(query: string, translationId = EL_HAYEK.translationId) {
  const { matches } = await library.search(query, { riwaya: "hafs", translationId });
  return matches.map(({ surah, ayah }) => `${surah}:${ayah}`);
}

describe("in the translation", () => {
  it('finds verses with "misericórdia" for "misericordia"', async () => {
    const { matches } = await library.search("misericordia", EL_HAYEK);
    expect(matches.length).toBeGreaterThan(50);
    expect(matches.filter(({ translatedText }) => !/misericórdia/i.test(translatedText!))).toEqual(
      [],
    );
  });

  it("ignores case and hyphens", async () => {
    expect((await find("GUIA NOS"))[0]).toBe("1:6");
  });

  it("finds words in another order, and without their articles", async () => {
    expect(await find("a oliva o figo")).toEqual(["95:1"]);
  });

  it("puts whole words before parts of longer ones", async () => {
    const { matches } = await library.search("mel", EL_HAYEK);
    const isWhole = matches.map(({ translatedText }) => /\bmel\b/.test(translatedText!));
    expect(isWhole.slice(0, 1)).toEqual([true]);
    expect(isWhole.indexOf(false)).toBe(isWhole.lastIndexOf(true) + 1);
  });

  it("looks in no translation but the chosen one", async () => {
    expect([await find("mercy"), await find("misericordia", null)]).toEqual([[], []]);
  });

  it.each(["ar-muyassar", "bn-bengali", "fr-hamidullah", "ru-kuliev", "tr-ates", "ur-jalandhry"])(
    "finds a verse pasted from %s",
    async (translationId) => {
      const { ayahs } = await library.openSurah(18, { riwaya: "hafs", translationId });
      expect(await find(ayahs[44].translation[0].text, translationId)).toEqual(["18:45"]);
    },
  );
});

describe("in the Arabic", () => {
  it("finds a phrase typed with no vowels or hamzas", async () => {
    expect(await find("امنوا بالله ورسوله")).toEqual(expect.arrayContaining(["4:136", "57:7"]));
  });

  it.each([
    ["الصلاة", "2:3"],
    ["السموات", "2:33"],
    ["رؤوف", "9:128"],
    ["مسؤولا", "17:34"],
    ["رحمة", "19:2"],
    ["الزنجبيل", "76:17"],
  ])("finds %s in %s, where the mushaf writes it another way", async (query, verse) => {
    expect(await find(query)).toContain(verse);
  });

  it("keeps the Quran's order where the mushaf spells a word in two ways", async () => {
    expect((await find("ابراهيم"))[0]).toBe("2:124");
  });

  it("finds the longest ayah when it is pasted with its number", async () => {
    const { ayahs } = await library.openSurah(2, EL_HAYEK);
    expect(await find(withOrnament(ayahs[281]))).toEqual(["2:282"]);
  });

  it("shows the ayah and its translation as the reader does", async () => {
    const { text, translation } = (await library.openSurah(76, EL_HAYEK)).ayahs[16];
    expect((await library.search("زنجبيل", EL_HAYEK)).matches).toEqual([
      { surah: 76, ayah: 17, lastAyah: 17, text, translatedText: translation[0].text },
    ]);
  });
});

describe("any search", () => {
  it("lists a verse once, though several passes find it", async () => {
    const found = await find("الصلاة");
    expect(found).toEqual([...new Set(found)]);
  });

  it("stops at the limit, and says that there are more", async () => {
    const { matches, hasMore } = await library.search("Deus", EL_HAYEK);
    expect([matches.length, hasMore]).toEqual([MAX_MATCHES, true]);
  });

  it.each(["", "  ", "a", "2:255", '"],[', ".*", "🙂", "bicicleta"])(
    "finds no verse for %j",
    async (query) => {
      expect(await library.search(query, EL_HAYEK)).toMatchObject({ matches: [], hasMore: false });
    },
  );

  it("finds nothing for a query longer than any ayah", async () => {
    expect(await find("Deus".padEnd(MAX_QUERY_LENGTH + 1))).toEqual([]);
  });
});
