// What the content build writes and the app reads.
import type { AyahRange, AyahReference, Footnote, Riwaya } from "./quran";

/** One line of a riwaya's file. The lists run in step, an item an ayah. */
export interface SurahLine {
  basmala: string | null;
  texts: string[];
  juz: number[];
  pages: number[];
}

/** One line of a translation's file, in Hafs numbering. */
export interface TranslationLine {
  /** Null where a verse shares the next one's comment. */
  texts: (string | null)[];
  footnotes: Record<number, Footnote[]>;
  incomplete: number[];
}

/** One line of a search index. The folded words have a space before and after each. */
export type IndexLine = [surah: number, ayah: number, foldedWords: string];

/** A Hafs verse that a riwaya splits or merges. Later ones run one to one until the next shift. */
export interface Shift extends AyahRange {
  hafsAyah: number;
  /** For a split, how many words each ayah but the last has. Warsh and Duri cut 20:86 differently. */
  cuts?: number[];
}

export interface NumberingTable {
  ayahCounts: number[];
  juzStarts: AyahReference[];
  shiftsBySurah: Record<number, Shift[]>;
}

export type NumberingTables = { hafs: NumberingTable } & Partial<Record<Riwaya, NumberingTable>>;
