import type { Language } from "@/types/language";
import type { AyahRange, TranslatedVerse, Translation } from "@/types/quran";
import type { TranslationLine } from "@/types/quranFiles";

export function defaultTranslationId(
  translations: readonly Translation[],
  language: Language,
): string | null {
  return translations.find((translation) => translation.language === language)?.id ?? null;
}

/** The interface language's translations first. */
export function orderTranslations(
  translations: readonly Translation[],
  language: Language,
): Translation[] {
  return [
    ...translations.filter((translation) => translation.language === language),
    ...translations.filter((translation) => translation.language !== language),
  ];
}

/** The verses and comments that end within a Hafs range, so that a surah shows each once. */
export function versesEndingIn(line: TranslationLine, range: AyahRange): TranslatedVerse[] {
  const verses: TranslatedVerse[] = [];
  for (let last = range.first; last <= range.last; last++) {
    const text = line.texts[last - 1];
    if (!text) continue;
    let first = last;
    while (line.texts[first - 2] === null) first--;
    verses.push({
      hafs: { first, last },
      text,
      footnotes: line.footnotes[last] ?? [],
      incomplete: line.incomplete.includes(last),
    });
  }
  return verses;
}

/** Those, and a comment that runs on past the range. */
export function versesCovering(line: TranslationLine, range: AyahRange): TranslatedVerse[] {
  let { last } = range;
  while (line.texts[last - 1] === null) last++;
  return versesEndingIn(line, { first: range.first, last });
}
