import Papa from "papaparse";
import type { Riwaya } from "@/types/quran";
import type { Shift } from "@/types/quranFiles";
import { bySurah, type Verse } from "./verses";

type Row = Record<"surah" | "ayah" | Riwaya, string>;

/** Keeps only the Hafs verses that are not simply the riwaya's next ayah: about 2 in 100. */
export function readShifts(
  csv: string,
  riwaya: Riwaya,
  ayahs: readonly Verse[],
): Record<number, Shift[]> {
  const shiftsBySurah: Record<number, Shift[]> = {};
  const surahs = bySurah(ayahs);
  let next = 1;
  for (const row of Papa.parse<Row>(csv, { header: true, skipEmptyLines: true }).data) {
    const surah = Number(row.surah);
    const hafsAyah = Number(row.ayah);
    if (hafsAyah === 1) next = 1;
    // "2:253" or "2:253-254"
    const [, first, last = first] = row[riwaya].split(/[:-]/).map(Number);
    if (first === undefined || last === undefined) {
      throw new Error(`The ayah map has no ${riwaya} number for ${row.surah}:${row.ayah}.`);
    }
    if (first !== next || last !== next) {
      const cuts = surahs[surah - 1]?.slice(first - 1, last - 1).map(countWords);
      (shiftsBySurah[surah] ??= []).push({ hafsAyah, first, last, ...(last > first && { cuts }) });
    }
    next = last + 1;
  }
  return shiftsBySurah;
}

function countWords({ text }: Verse): number {
  return text.split(" ").length;
}
