import { CATALOG } from "@/data/catalog";
import { NUMBERING_TABLES } from "@/data/numberingTables";
import { createNumbering, overlap, type Numbering } from "@/domain/quran/numbering";
import { layOutRows } from "@/domain/quran/rows";
import { planSearch } from "@/domain/quran/searchPlan";
import type { BundledAssets } from "@/types/assets";
import type { AyahRange, Edition, Passage, VerseSearch } from "@/types/quran";
import { createQuranFiles, type OpenEdition } from "./quranFiles";
import { searchVerses } from "./searchVerses";

/** A riwaya that is not bundled reads as Hafs, and such a translation as none. */
export interface QuranLibrary {
  numbering: Numbering;
  openSurah(surah: number, edition: Edition): Promise<Passage>;
  /** The ayahs that hold the given Hafs verses. */
  openPassage(surah: number, hafs: AyahRange, edition: Edition): Promise<Passage>;
  /** Finds words in the Arabic text and in the edition's translation. */
  search(query: string, edition: Edition): Promise<VerseSearch>;
}

export function createQuranLibrary(assets: BundledAssets): QuranLibrary {
  const files = createQuranFiles(assets);
  const numbering = createNumbering(NUMBERING_TABLES);

  function open({ riwaya, translationId }: Edition): Promise<OpenEdition> {
    return files.open(
      CATALOG.riwayat.includes(riwaya) ? riwaya : "hafs",
      CATALOG.translations.find(({ id }) => id === translationId) ?? null,
    );
  }

  async function openPassage(surah: number, hafs: AyahRange, edition: Edition): Promise<Passage> {
    const { riwaya, fontFamily, translation, surahLine, translationLine } = await open(edition);
    const groups = numbering.groups(surah, riwaya, "hafs").filter(({ to }) => overlap(to, hafs));
    if (groups.length === 0) throw new RangeError(`There is no verse ${surah}:${hafs.first}.`);
    const rows = layOutRows(surahLine(surah), translationLine(surah), groups);
    return { surah, riwaya, fontFamily, translation, ...rows };
  }

  function openSurah(surah: number, edition: Edition): Promise<Passage> {
    return openPassage(surah, { first: 1, last: numbering.ayahCount(surah, "hafs") }, edition);
  }

  async function search(query: string, edition: Edition): Promise<VerseSearch> {
    const opened = await open(edition);
    const passes = planSearch(query, opened.riwaya, opened.translation, CATALOG.riwayat);
    return searchVerses(passes, opened, files, numbering);
  }

  return { numbering, openSurah, openPassage, search };
}
