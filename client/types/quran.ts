import type { Direction, Language } from "./language";

export const RIWAYAT = ["hafs", "warsh", "qalun", "duri"] as const;
export type Riwaya = (typeof RIWAYAT)[number];

export interface AyahReference {
  surah: number;
  ayah: number;
}

/** The riwayat number their ayahs differently, so a place names the one it counts in. */
export interface QuranPlace extends AyahReference {
  riwaya: Riwaya;
}

/** Both ends are included. Ayah 0 is al-Fatiha's basmala where a riwaya leaves it unnumbered. */
export interface AyahRange {
  first: number;
  last: number;
}

/** The same words in two riwayat. */
export interface AyahGroup {
  from: AyahRange;
  to: AyahRange;
}

export interface Surah {
  number: number;
  arabicName: string;
  /** Transliterated, such as "Al-Kahf". */
  name: string;
  meaning: Record<Exclude<Language, "ar">, string>;
  revelation: "meccan" | "medinan";
}

export interface Translation {
  id: string;
  /** An ISO 639-1 code, not always one of the interface's. */
  language: string;
  /** The language's name in each interface language. */
  languageName: Record<Language, string>;
  translator: string;
  direction: Direction;
}

export interface Footnote {
  /** As it stands in the verse, such as "[1]". */
  marker: string;
  text: string;
}

export interface TranslatedVerse {
  /** More than one verse where a commentary treats several together. */
  hafs: AyahRange;
  text: string;
  footnotes: Footnote[];
  /** The source lacks part of this verse. */
  incomplete: boolean;
}

export interface AyahRow {
  number: number;
  /** As the source has it, less the closing ornament. */
  text: string;
  juz: number;
  /** The page it starts on. */
  page: number;
  /** The Hafs verses of its group. */
  hafs: AyahRange;
  /** What to show under this row. A group's verses all stand under its last ayah. */
  translation: TranslatedVerse[];
}

export interface Basmala {
  text: string;
  /** Empty, except in al-Fatiha, where translations count the basmala as verse 1. */
  translation: TranslatedVerse[];
}

/** What the user reads in. */
export interface Edition {
  riwaya: Riwaya;
  translationId: string | null;
}

/** A surah or a part of one, with its font loaded. */
export interface Passage {
  surah: number;
  riwaya: Riwaya;
  fontFamily: string;
  translation: Translation | null;
  /** Null in surah 9, where it is ayah 1 (Hafs's al-Fatiha), and in mid-surah. */
  basmala: Basmala | null;
  ayahs: AyahRow[];
}

export interface VerseMatch extends AyahReference {
  /** Later than `ayah` where the riwaya splits the verse that matched. */
  lastAyah: number;
  text: string;
  /** Without footnote markers. Null with no translation chosen. */
  translatedText: string | null;
}

export interface VerseSearch {
  riwaya: Riwaya;
  fontFamily: string;
  translation: Translation | null;
  /** Closest first, and in the Quran's order among equals. */
  matches: VerseMatch[];
  /** More verses match than a search returns. */
  hasMore: boolean;
}
