import { getSurah } from "@/data/surahs";
import type { HadithSource } from "@/types/adhkar";
import type { Language } from "@/types/language";
import type { Passage } from "@/types/quran";

export function citeHadith(sources: readonly HadithSource[], language: Language): string {
  return sources
    .map(({ book, number }) => (number ? `${book[language]} ${number}` : book[language]))
    .join(" · ");
}

/** Numbered as in the riwaya shown, so that it agrees with the ornaments in the text. */
export function citePassage({ surah, ayahs }: Passage, language: Language): string {
  const { name, arabicName } = getSurah(surah);
  const ends = new Set([ayahs[0]?.number, ayahs.at(-1)?.number]);
  return `${language === "ar" ? arabicName : name} ${[...ends].join("–")}`;
}
