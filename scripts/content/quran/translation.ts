import { recordOf } from "@/domain/records";
import { LANGUAGES } from "@/types/language";
import { QURAN_PATHS } from "@/data/quranPaths";
import { fold } from "@/domain/quran/fold";
import type { Translation } from "@/types/quran";
import type { TranslationLine } from "@/types/quranFiles";
import { toCredit } from "../credits";
import type { TranslationEntry } from "../manifest";
import { toJsonLines, type Part } from "../output";
import type { FoundSources } from "../sources";
import { readTranslation, type SourceVerse } from "./translationSources";
import { bySurah, toSearchIndex } from "./verses";

const RIGHT_TO_LEFT_LANGUAGES = ["ar", "fa", "ku", "ps", "sd", "ug", "ur"];

/** Null when its outside file was not found. */
export function buildTranslation(
  entry: TranslationEntry,
  found: FoundSources,
): (Part & { translation: Translation }) | null {
  const source = readTranslation(entry, found);
  if (!source) return null;

  const { id, translator, commentary = false } = entry;
  const language = id.slice(0, 2);
  // Hermes has no Intl.DisplayNames, so the names are written here.
  const languageName = recordOf(LANGUAGES, (reader) => nameLanguage(language, reader));
  const direction = RIGHT_TO_LEFT_LANGUAGES.includes(language) ? "rtl" : "ltr";
  const lines = bySurah(source.verses).map((verses) => toLine(verses, commentary));
  // A comment on several verses is found at the first of them.
  const searched = source.verses.filter(
    ({ surah, ayah }) => lines[surah - 1]?.texts[ayah - 2] !== null,
  );

  return {
    translation: { id, language, languageName, translator, direction },
    files: {
      [QURAN_PATHS.translation(id)]: toJsonLines(lines),
      [QURAN_PATHS.index(id)]: toSearchIndex(searched, fold),
    },
    credits: [toCredit("translation", languageName, source.rights)],
  };
}

function toLine(verses: readonly SourceVerse[], commentary: boolean): TranslationLine {
  return {
    texts: verses.map(({ text }, index) =>
      commentary && text === verses[index + 1]?.text ? null : text,
    ),
    footnotes: Object.fromEntries(
      verses.flatMap(({ ayah, footnotes }) => (footnotes ? [[ayah, footnotes]] : [])),
    ),
    incomplete: verses.filter(({ incomplete }) => incomplete).map(({ ayah }) => ayah),
  };
}

function nameLanguage(language: string, reader: string): string {
  const locale = reader === "pt" ? "pt-PT" : reader;
  const name = new Intl.DisplayNames(locale, { type: "language" }).of(language) ?? language;
  return name.charAt(0).toUpperCase() + name.slice(1);
}
