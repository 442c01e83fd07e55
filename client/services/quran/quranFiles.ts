import { QURAN_PATHS } from "@/data/quranPaths";
import type { BundledAssets } from "@/types/assets";
import type { Riwaya, Translation } from "@/types/quran";
import type { SurahLine, TranslationLine } from "@/types/quranFiles";

/** A text, a translation and every index that one search can need. */
const FILES_KEPT = 8;

/** A riwaya and a translation in memory, with the font loaded. A surah is parsed when asked for. */
export interface OpenEdition {
  riwaya: Riwaya;
  translation: Translation | null;
  fontFamily: string;
  surahLine(surah: number): SurahLine;
  translationLine(surah: number): TranslationLine | null;
}

export interface QuranFiles {
  read(path: string): Promise<string>;
  open(riwaya: Riwaya, translation: Translation | null): Promise<OpenEdition>;
}

export function createQuranFiles(assets: BundledAssets): QuranFiles {
  // A Map keeps insertion order, so its first key is the one unused for longest.
  const kept = new Map<string, Promise<string>>();

  async function read(path: string): Promise<string> {
    const text = kept.get(path) ?? assets.readText(path);
    kept.delete(path);
    kept.set(path, text);
    const [oldest] = kept.keys();
    if (oldest && kept.size > FILES_KEPT) kept.delete(oldest);
    try {
      return await text;
    } catch (error) {
      kept.delete(path);
      throw error;
    }
  }

  async function open(riwaya: Riwaya, translation: Translation | null): Promise<OpenEdition> {
    const fontFamily = `quran-${riwaya}`;
    const [text, translated] = await Promise.all([
      read(QURAN_PATHS.text(riwaya)),
      translation && read(QURAN_PATHS.translation(translation.id)),
      assets.loadFont(fontFamily, QURAN_PATHS.font(riwaya)),
    ]);
    return {
      riwaya,
      translation,
      fontFamily,
      surahLine: surahParser<SurahLine>(text),
      translationLine: translated === null ? () => null : surahParser<TranslationLine>(translated),
    };
  }

  return { read, open };
}

function surahParser<Line>(file: string): (surah: number) => Line {
  const lines = file.split("\n");
  const parsed: Record<number, Line> = {};
  return (surah) => {
    const line = lines[surah - 1];
    if (!line) throw new RangeError(`There is no surah ${surah}.`);
    return (parsed[surah] ??= JSON.parse(line) as Line);
  };
}
