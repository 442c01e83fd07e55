import type { Riwaya } from "@/types/quran";

/** Where the content build puts the Quran's files, under assets/generated. */
export const QURAN_PATHS = {
  text: (riwaya: Riwaya): string => `quran/${riwaya}.jsonl`,
  font: (riwaya: Riwaya): string => `fonts/${riwaya}.ttf`,
  translation: (id: string): string => `translations/${id}.jsonl`,
  index: (riwayaOrTranslationId: string): string => `search/${riwayaOrTranslationId}.jsonl`,
  /** Hafs in everyday spelling, as people type it. */
  plainIndex: "search/plain.jsonl",
};
