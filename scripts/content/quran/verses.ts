import { quran as hafsFacts, type Surah as SurahNumber } from "quran-meta";
import type { AyahReference } from "@/types/quran";
import type { IndexLine } from "@/types/quranFiles";
import { toJsonLines } from "../output";

export interface Verse extends AyahReference {
  text: string;
}

export const SURAH_NUMBERS = Array.from({ length: 114 }, (_, index) => (index + 1) as SurahNumber);

const HAFS_REFERENCES: AyahReference[] = SURAH_NUMBERS.flatMap((surah) =>
  Array.from({ length: hafsFacts.getAyahCountInSurah(surah) }, (_, index) => ({
    surah,
    ayah: index + 1,
  })),
);

/** Numbers a flat list of the 6,236 Hafs verses. */
export function numberVerses(texts: readonly string[]): Verse[] {
  if (texts.length !== HAFS_REFERENCES.length) {
    throw new Error(`Expected ${HAFS_REFERENCES.length} verses, found ${texts.length}.`);
  }
  return HAFS_REFERENCES.map(({ surah, ayah }, index) => {
    const text = texts[index];
    if (!text) throw new Error(`Verse ${surah}:${ayah} is empty.`);
    return { surah, ayah, text };
  });
}

export function bySurah<Item extends AyahReference>(items: readonly Item[]): Item[][] {
  const surahs = SURAH_NUMBERS.map((): Item[] => []);
  for (const item of items) surahs[item.surah - 1]?.push(item);
  return surahs;
}

export function toSearchIndex(verses: readonly Verse[], fold: (text: string) => string): string {
  return toJsonLines(
    verses.map(({ surah, ayah, text }): IndexLine => [surah, ayah, ` ${fold(text)} `]),
  );
}
