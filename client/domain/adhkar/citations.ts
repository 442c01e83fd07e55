import type { HadithSource } from "@/types/adhkar";
import type { Language } from "@/types/language";
import type { Passage } from "@/types/quran";
import { surahName } from "../quran/names";

export function citeHadith(sources: readonly HadithSource[], language: Language): string {
  return sources
    .map(({ book, number }) => (number ? `${book[language]} ${number}` : book[language]))
    .join(" · ");
}

/** Numbered as in the riwaya shown, so that it agrees with the ornaments in the text. */
export function citePassage({ surah, ayahs }: Passage, language: Language): string {
  const ends = new Set([ayahs[0]?.number, ayahs.at(-1)?.number]);
  return `${surahName(surah, language)} ${[...ends].join("–")}`;
}
