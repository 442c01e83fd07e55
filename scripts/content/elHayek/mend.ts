import { readFileSync } from "node:fs";
import path from "node:path";

import { applyErratum, parseErrata } from "./errata";
import { verseIndex } from "./verseIndex";

const VERSE_COUNT = 6236;

/**
 * Verses that lost clauses. Only the translator could supply the words, so they are not mended.
 * The list is model-labelled, by comparison with other translations, and may not be all of them.
 */
export const INCOMPLETE_VERSES: readonly { surah: number; ayah: number }[] = [
  { surah: 2, ayah: 213 },
  { surah: 2, ayah: 282 },
  { surah: 4, ayah: 6 },
  { surah: 4, ayah: 12 },
  { surah: 5, ayah: 3 },
  { surah: 5, ayah: 32 },
  { surah: 6, ayah: 145 },
  { surah: 8, ayah: 26 },
  { surah: 9, ayah: 11 },
  { surah: 10, ayah: 27 },
  { surah: 10, ayah: 31 },
  { surah: 17, ayah: 18 },
  { surah: 24, ayah: 61 },
  { surah: 28, ayah: 64 },
  { surah: 33, ayah: 53 },
  { surah: 38, ayah: 59 },
  { surah: 39, ayah: 6 },
  { surah: 39, ayah: 7 },
  { surah: 39, ayah: 21 },
  { surah: 39, ayah: 54 },
  { surah: 40, ayah: 34 },
  { surah: 42, ayah: 5 },
  { surah: 46, ayah: 13 },
  { surah: 46, ayah: 15 },
  { surah: 46, ayah: 34 },
  { surah: 46, ayah: 35 },
  { surah: 57, ayah: 21 },
  { surah: 73, ayah: 20 },
];

/** Applies errata.txt to Tanzil's copy of El-Hayek's translation and realigns 55:27–32. */
export function mendElHayek(verses: readonly string[]): string[] {
  if (verses.length !== VERSE_COUNT) {
    throw new Error(`El-Hayek errata: expected ${VERSE_COUNT} verses, found ${verses.length}.`);
  }
  const mended = [...verses];
  for (const erratum of parseErrata(readFileSync(path.join(__dirname, "errata.txt"), "utf8"))) {
    const index = verseIndex(erratum.surah, erratum.ayah);
    mended[index] = applyErratum(mended[index] ?? "", erratum);
  }
  return realignArRahman(mended);
}

/**
 * 55:28 holds only the full stop of 55:27, so the next four verses sit one late and the refrain of
 * 55:32 is lost. 55:34 is the same refrain, in the translator's own words.
 */
function realignArRahman(verses: readonly string[]): string[] {
  const ayah = (number: number): string => verses[verseIndex(55, number)] ?? "";
  if (ayah(28) !== ".") {
    throw new Error(`El-Hayek errata: expected only a full stop in 55:28, found "${ayah(28)}".`);
  }
  const aligned = [ayah(27) + ayah(28), ayah(29), ayah(30), ayah(31), ayah(32), ayah(34)];
  return verses.toSpliced(verseIndex(55, 27), aligned.length, ...aligned);
}
