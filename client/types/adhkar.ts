import type { Language } from "./language";
import type { AyahRange, Passage } from "./quran";

/** In the order that the Adhkar tab shows them. */
export const DHIKR_CATEGORIES = [
  "morning",
  "evening",
  "afterPrayer",
  "sleep",
  "travel",
  "everyday",
] as const;
export type DhikrCategory = (typeof DHIKR_CATEGORIES)[number];

export type Caption = Record<Language, string>;

export interface Wording {
  arabic: string;
  transliteration: string;
  translations: Record<Exclude<Language, "ar">, string>;
}

/** A run of ayahs in one surah, in the Hafs numbering. */
export interface HafsPassage extends AyahRange {
  surah: number;
}

export interface HadithSource {
  book: Caption;
  number?: number;
}

interface DhikrDetails {
  /** Stored with the day's count, so it must not change between releases. */
  id: string;
  category: DhikrCategory;
  title?: Caption;
  note?: Caption;
  sources: HadithSource[];
  repeat: number;
}

export type Dhikr = DhikrDetails & ({ wording: Wording } | { passage: HafsPassage });

/** A dhikr ready to show: a Quranic one comes with its text. */
export type OpenDhikr = DhikrDetails &
  ({ wording: Wording } | { passage: HafsPassage; quran: Passage });

export type Adhkar = Record<DhikrCategory, Dhikr[]>;

/** How many times each dhikr was said on one day, by id. One not yet said is absent. */
export type DhikrCounts = Readonly<Record<string, number>>;
