import { QURAN_PATHS } from "@/data/quranPaths";
import { lazy, memoize } from "@/domain/memoize";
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

interface KeptFile {
  text: string;
  /** Parses a surah's line the first time that it is asked for. */
  surah<Line>(surah: number): Line;
}

export function createQuranFiles(assets: BundledAssets): QuranFiles {
  // A Map keeps insertion order, so its first key is the one unused for longest.
  const kept = new Map<string, Promise<KeptFile>>();

  async function load(path: string): Promise<KeptFile> {
    const file = kept.get(path) ?? assets.readText(path).then(toKeptFile);
    kept.delete(path);
    kept.set(path, file);
    const [oldest] = kept.keys();
    if (oldest && kept.size > FILES_KEPT) kept.delete(oldest);
    try {
      return await file;
    } catch (error) {
      kept.delete(path);
      throw error;
    }
  }

  async function read(path: string): Promise<string> {
    return (await load(path)).text;
  }

  async function open(riwaya: Riwaya, translation: Translation | null): Promise<OpenEdition> {
    const fontFamily = `quran-${riwaya}`;
    const [arabic, translated] = await Promise.all([
      load(QURAN_PATHS.text(riwaya)),
      translation && load(QURAN_PATHS.translation(translation.id)),
      assets.loadFont(fontFamily, QURAN_PATHS.font(riwaya)),
    ]);
    return {
      riwaya,
      translation,
      fontFamily,
      surahLine: (surah) => arabic.surah<SurahLine>(surah),
      translationLine: (surah) => translated && translated.surah<TranslationLine>(surah),
    };
  }

  return { read, open };
}

function toKeptFile(text: string): KeptFile {
  const lines = lazy(() => text.split("\n"));
  const parseSurah = memoize((surah: number): unknown => {
    const line = lines()[surah - 1];
    if (!line) throw new RangeError(`There is no surah ${surah}.`);
    return JSON.parse(line);
  });
  return { text, surah: <Line>(surah: number) => parseSurah(surah) as Line };
}
