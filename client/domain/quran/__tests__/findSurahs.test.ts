import { describe, expect, it } from "vitest";
import { NUMBERING_TABLES } from "@/data/numberingTables";
import { SURAHS } from "@/data/surahs";
import { findSurahs } from "../findSurahs";

const hafsCount = (surah: number) => NUMBERING_TABLES.hafs.ayahCounts[surah - 1];

const find = (query: string, ayahCount = hafsCount) =>
  findSurahs(query, ayahCount).map(({ surah, ayah }) =>
    ayah ? `${surah.number}:${ayah}` : surah.number,
  );

describe("by name", () => {
  it.each([
    ["fatiha", 1],
    ["AL-FÁTIHAH", 1],
    ["الكهف", 18],
    ["سورة الكَهْف", 18],
    ["كهف", 18],
    ["surat al kahf", 18],
    ["18. Al-Kahf", 18],
    ["Yaseen", 36],
    ["Yassine", 36],
    ["ياسين", 36],
    ["tabarak", 67],
    ["bakara", 2],
    ["al imran", 3],
    ["arrahman", 55],
    ["alrahman", 55],
    ["النبأ", 78],
    ["a vaca", 2],
    ["araignee", 29],
  ])("%s is surah %i", (query, surah) => {
    expect(find(query)).toEqual([surah]);
  });

  it("puts a whole name before one that only starts that way", () => {
    expect(find("nas")).toEqual([114, 110]);
  });

  it.each(["name", "arabicName"] as const)("puts every surah first for its own %s", (key) => {
    expect(SURAHS.filter((surah) => find(surah[key])[0] !== surah.number)).toEqual([]);
  });

  it.each(["pt", "en", "fr"] as const)("finds every surah by its meaning in %s", (language) => {
    const lost = SURAHS.filter(({ meaning, number }) => !find(meaning[language]).includes(number));
    expect(lost).toEqual([]);
  });
});

describe("by number", () => {
  it.each(["18", "١٨", "sura 18"])("%s is surah 18", (query) => {
    expect(find(query)).toEqual([18]);
  });

  it.each(["2:255", "٢:٢٥٥", "baqarah 255", "(Al-Baqarah 2:255)"])("%s is that ayah", (query) => {
    expect(find(query)).toEqual(["2:255"]);
  });

  it("follows the riwaya's own count of ayahs", () => {
    expect([find("18:110"), find("18:110", () => 105)]).toEqual([["18:110"], []]);
  });
});

it.each(["", " ", "?!", "sura", "0", "115", "2:0", "2:287", "kahf 2:5", "a".repeat(61)])(
  "finds no surah for %j",
  (query) => {
    expect(find(query)).toEqual([]);
  },
);
