import type { Language } from "./language";
import type { Riwaya, Translation } from "./quran";

export interface Sound {
  id: string;
  title: Record<Language, string>;
  durationSeconds: number;
  fajrOnly: boolean;
  /** The whole recording, by its path under assets/generated. */
  file: string;
  /** A wav under 30 seconds, for iOS alerts. The chime's is its `file`. */
  clipFile: string;
}

export interface Credit {
  kind: "text" | "translation" | "font" | "recording";
  /** What is credited. */
  title: Record<Language, string>;
  credit: string;
  licence: string;
  /** The source or the licence's terms. Some licences require it to be shown. */
  link?: string;
}

/** What the content build bundled. */
export interface Catalog {
  /** In order of preference, ending with the chime, which is always there. */
  sounds: Sound[];
  /** Hafs is always there. */
  riwayat: Riwaya[];
  /** Each language's default comes before its others. */
  translations: Translation[];
  credits: Credit[];
}
