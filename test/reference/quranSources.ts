import { readFileSync } from "node:fs";
import { SURAHS } from "@/data/surahs";
import { createQuranLibrary } from "@/services/quran/quranLibrary";
import type { Riwaya } from "@/types/quran";
import { createDiskAssets } from "../fakes/diskAssets";

export interface SourceRow {
  sura_no: number;
  aya_no: number;
  aya_text: string;
  jozz: number;
  page: number | string;
}

export const OTHER_RIWAYAT = ["warsh", "qalun", "duri"] as const;

export const library = createQuranLibrary(createDiskAssets());

export const readShared = (path: string) => readFileSync(`../shared/${path}`, "utf8");

/** The King Fahd Complex's rows. Those of Hafs are a copy that the build never reads. */
export function sourceRows(riwaya: Riwaya): SourceRow[] {
  const isHafs = riwaya === "hafs";
  return JSON.parse(
    readShared(isHafs ? "reference/quran/hafs-kfgqpc-2.0.json" : `content/quran/${riwaya}.json`),
  );
}

/** The whole Quran, as the reader is given it. */
export function everySurah(riwaya: Riwaya, translationId: string | null = null) {
  return Promise.all(
    SURAHS.map(({ number }) => library.openSurah(number, { riwaya, translationId })),
  );
}

export async function everyAyah(riwaya: Riwaya) {
  const surahs = await everySurah(riwaya);
  return surahs.flatMap(({ surah, ayahs }) =>
    ayahs.map((row) => ({ ...row, surah, reference: `${surah}:${row.number}` })),
  );
}
