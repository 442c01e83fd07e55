import fc from "fast-check";
import { describe, expect, it } from "vitest";
import type { AyahRange, Riwaya } from "@/types/quran";
import type { NumberingTable, Shift } from "@/types/quranFiles";
import { createNumbering } from "../numbering";

const table = (ayahCount: number, shifts: Shift[] = []): NumberingTable => ({
  ayahCounts: [ayahCount],
  juzStarts: [{ surah: 1, ayah: 1 }],
  shiftsBySurah: { 1: shifts },
});
const at = (riwaya: Riwaya, ayah: number) => ({ riwaya, surah: 1, ayah });
const show = ({ first, last }: AyahRange) => (first === last ? `${first}` : `${first}-${last}`);

// One surah, of four verses in Hafs.
const against = (warsh: NumberingTable) => createNumbering({ hafs: table(4), warsh });
const MERGE = table(3, [{ hafsAyah: 2, first: 1, last: 1 }]);
const SPLIT = table(5, [{ hafsAyah: 2, first: 2, last: 3, cuts: [5] }]);
const SPLIT_AND_MERGE = table(4, [...SPLIT.shiftsBySurah[1], { hafsAyah: 3, first: 3, last: 3 }]);
const UNNUMBERED = table(3, [{ hafsAyah: 1, first: 0, last: 0 }]);

describe("groups", () => {
  it.each([
    ["equal numbers", table(4), "1=1 2=2 3=3 4=4"],
    ["a merge", MERGE, "1-2=1 3=2 4=3"],
    ["a split", SPLIT, "1=1 2=2-3 3=4 4=5"],
    ["a split whose end merges with the next verse", SPLIT_AND_MERGE, "1=1 2-3=2-3 4=4"],
    ["an unnumbered basmala", UNNUMBERED, "1=0 2=1 3=2 4=3"],
  ])("cover %s", (_case, warsh, expected) => {
    const groups = against(warsh).groups(1, "hafs", "warsh");
    expect(groups.map(({ from, to }) => `${show(from)}=${show(to)}`).join(" ")).toBe(expected);
  });
});

describe("convert", () => {
  it("opens a split verse at its first part", () => {
    expect(against(SPLIT).convert(at("hafs", 2), "warsh")).toEqual(at("warsh", 2));
  });

  it("opens a merged ayah at the verse where it starts", () => {
    expect(against(SPLIT_AND_MERGE).convert(at("warsh", 3), "hafs")).toEqual(at("hafs", 2));
  });

  it("opens an unnumbered basmala at ayah 1", () => {
    expect(against(UNNUMBERED).convert(at("hafs", 1), "warsh")).toEqual(at("warsh", 1));
  });

  it("brings a number past the end back to the last ayah", () => {
    expect(against(MERGE).convert(at("hafs", 99), "warsh")).toEqual(at("warsh", 3));
  });
});

describe("ayahCount", () => {
  it("counts a riwaya that was not built as Hafs", () => {
    expect(against(MERGE).ayahCount(1, "duri")).toBe(4);
  });

  it("is 0 for a surah that doesn't exist", () => {
    expect(against(MERGE).ayahCount(2, "warsh")).toBe(0);
  });
});

describe("span", () => {
  const WORDS = Array.from({ length: 12 }, (_, word) => word);

  /** A way to cut the words into ayahs, as each word's ayah number. */
  const cutting = fc
    .subarray(WORDS.slice(1))
    .map((starts) => WORDS.map((word) => 1 + starts.filter((start) => start <= word).length));

  function ayahsHolding(ayah: number, from: number[], to: number[]): AyahRange {
    return { first: to[from.indexOf(ayah)], last: to[from.lastIndexOf(ayah)] };
  }

  function tableOf(own: number[], hafs: number[]) {
    const shifts = [...new Set(hafs)].map((hafsAyah) => {
      const words = own.filter((_, word) => hafs[word] === hafsAyah);
      const counts = [...new Set(words)].map((ayah) => words.filter((one) => one === ayah).length);
      const cuts = counts.length > 1 ? counts.slice(0, -1) : undefined;
      return { hafsAyah, ...ayahsHolding(hafsAyah, hafs, own), cuts };
    });
    return table(Math.max(...own), shifts);
  }

  it("takes an unnumbered basmala to the first verse of Hafs", () => {
    expect(show(against(UNNUMBERED).span(at("warsh", 0), "hafs"))).toBe("1");
  });

  it("gives exactly the ayahs that hold the same words, however each riwaya cuts them", () => {
    const property = fc.property(cutting, cutting, cutting, (hafs, warsh, duri) => {
      const { span } = createNumbering({
        hafs: table(Math.max(...hafs)),
        warsh: tableOf(warsh, hafs),
        duri: tableOf(duri, hafs),
      });
      for (const ayah of new Set(warsh)) {
        expect(span(at("warsh", ayah), "hafs")).toEqual(ayahsHolding(ayah, warsh, hafs));
        expect(span(at("warsh", ayah), "duri")).toEqual(ayahsHolding(ayah, warsh, duri));
      }
    });
    fc.assert(property, { seed: 114, numRuns: 300 });
  });
});
