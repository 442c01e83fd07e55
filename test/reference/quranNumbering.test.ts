import Papa from "papaparse";
import { describe, expect, it } from "vitest";
import { foldMushaf } from "@/domain/quran/fold";
import { RIWAYAT, type AyahRange, type Passage, type Riwaya } from "@/types/quran";
import { everySurah, library, OTHER_RIWAYAT, readShared } from "./quranSources";

const { numbering } = library;

function spanOf(reference: string, from: Riwaya, to: Riwaya) {
  const [surah, ayah] = reference.split(":").map(Number);
  const { first, last } = numbering.span({ riwaya: from, surah, ayah }, to);
  return first === last ? `${surah}:${first}` : `${surah}:${first}-${last}`;
}

describe("a Hafs verse", () => {
  it.each([
    ["1:2", "1:1", "1:1"],
    ["1:7", "1:6-7", "1:6-7"],
    ["2:1", "2:1", "2:1"],
    ["2:2", "2:1", "2:1"],
    ["2:255", "2:253-254", "2:253"],
    ["18:45", "18:44", "18:44"],
    ["18:110", "18:105", "18:105"],
  ])("%s is %s in Warsh and Qalun, and %s in Duri", (hafs, warsh, duri) => {
    expect(OTHER_RIWAYAT.map((riwaya) => spanOf(hafs, "hafs", riwaya))).toEqual([
      warsh,
      warsh,
      duri,
    ]);
  });

  it.each(OTHER_RIWAYAT)("always has the ayah map's number in %s", (riwaya) => {
    const csv = readShared("content/quran/ayah-map.csv").trim();
    const rows = Papa.parse<Record<Riwaya, string>>(csv, { header: true }).data;
    expect(rows).toHaveLength(6236);
    expect(rows.map(({ hafs }) => spanOf(hafs, "hafs", riwaya))).toEqual(
      rows.map((row) => row[riwaya]),
    );
  });
});

describe("a saved place", () => {
  it("at Hafs 18:45 opens at 18:44 in Warsh, and back", () => {
    const hafs = { riwaya: "hafs", surah: 18, ayah: 45 } as const;
    const warsh = { riwaya: "warsh", surah: 18, ayah: 44 } as const;
    expect([numbering.convert(hafs, "warsh"), numbering.convert(warsh, "hafs")]).toEqual([
      warsh,
      hafs,
    ]);
  });

  it("keeps its words in Hafs 20:86, which Duri cuts earlier than Warsh", () => {
    const inDuri = ["20:84", "20:85"].map((warsh) => spanOf(warsh, "warsh", "duri"));
    expect(inDuri).toEqual(["20:84-85", "20:85"]);
  });
});

describe("a group", () => {
  const pairs = RIWAYAT.flatMap((from, index) => RIWAYAT.slice(index + 1).map((to) => [from, to]));

  function countWords({ basmala, ayahs }: Passage, { first, last }: AyahRange) {
    const texts = [basmala, ...ayahs].slice(first, last + 1).map((row) => row?.text);
    return foldMushaf(texts.join(" ")).split(" ").length;
  }

  // A reading may add a word, or write two as one.
  it.each(pairs)("has as many words in %s as in %s, give or take one", async (from, to) => {
    const others = await everySurah(to);
    const uneven = (await everySurah(from)).flatMap((own, index) =>
      numbering
        .groups(own.surah, from, to)
        .filter(
          (group) =>
            Math.abs(countWords(own, group.from) - countWords(others[index], group.to)) > 1,
        )
        .map((group) => `${own.surah}:${group.from.first}`),
    );
    expect(uneven).toEqual([]);
  });
});
