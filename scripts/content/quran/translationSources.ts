import type { Footnote } from "@/types/quran";
import type { Rights } from "../credits";
import { INCOMPLETE_VERSES, mendElHayek } from "../elHayek/mend";
import type { TranslationEntry } from "../manifest";
import { parseJson, readPackageFile, type FoundSources } from "../sources";
import { numberVerses, type Verse } from "./verses";

export interface SourceVerse extends Verse {
  footnotes?: Footnote[];
  incomplete?: boolean;
}

interface SourceText {
  verses: SourceVerse[];
  rights: Rights;
}

type QuranEncFile = Record<string, { text: string; footnotes?: string }[]>;

const TANZIL_TERMS = {
  licence: "Tanzil terms (non-commercial)",
  link: "https://tanzil.net/trans/",
};

export function readTranslation(entry: TranslationEntry, found: FoundSources): SourceText | null {
  if (!entry.source) return readTanzil(entry);
  const bytes = found.get(entry.source.file);
  return bytes ? { verses: readQuranEnc(bytes), rights: entry.source } : null;
}

function readTanzil({ id, translator }: TranslationEntry): SourceText {
  const path = `@ghoran/translation/json/${id.replace("-", "/tanzil-")}.json`;
  const texts = parseJson<string[]>(readPackageFile(path)).map(withoutStrayColumn);
  const credit = `${translator}, Tanzil.net`;
  if (id !== "pt-elhayek")
    return { verses: numberVerses(texts), rights: { ...TANZIL_TERMS, credit } };
  return {
    verses: numberVerses(mendElHayek(texts)).map(markIncomplete),
    rights: { ...TANZIL_TERMS, credit: `${credit} (with model-made errata)` },
  };
}

/** In 19 verses of tr-ates, a tab and Pickthall's English follow the Turkish. */
function withoutStrayColumn(text: string): string {
  return text.replace(/ ?\t.*/, "");
}

function markIncomplete(verse: Verse): SourceVerse {
  const incomplete = INCOMPLETE_VERSES.some(
    ({ surah, ayah }) => surah === verse.surah && ayah === verse.ayah,
  );
  return { ...verse, incomplete };
}

function readQuranEnc(bytes: Buffer): SourceVerse[] {
  const rows = Object.values(parseJson<QuranEncFile>(bytes)).flat();
  return numberVerses(rows.map(({ text }) => text)).map((verse, index) => {
    const notes = rows[index]?.footnotes;
    return notes ? { ...verse, footnotes: splitFootnotes(notes) } : verse;
  });
}

/** From "[1] One. [2] Two." */
function splitFootnotes(notes: string): Footnote[] {
  return notes.split(/(?=\[\d+\])/).map((note) => {
    const markerEnd = note.indexOf("]") + 1;
    return { marker: note.slice(0, markerEnd), text: note.slice(markerEnd).trim() };
  });
}
