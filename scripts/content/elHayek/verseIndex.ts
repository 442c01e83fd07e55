import { createHafs } from "quran-meta";

const hafs = createHafs();

/** Where a verse sits in a flat list of the 6,236 Hafs verses. */
export function verseIndex(surah: number, ayah: number): number {
  const verse: [number, number] = [surah, ayah];
  if (!hafs.isValidSurahAyah(verse)) throw new Error(`There is no verse ${surah}:${ayah}.`);
  return hafs.findAyahIdBySurah(...verse) - 1;
}
