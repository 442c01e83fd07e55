import type { AyahGroup, AyahRange, AyahReference, QuranPlace, Riwaya } from "@/types/quran";
import type { NumberingTable, NumberingTables, Shift } from "@/types/quranFiles";
import { pairAyahs, range, startingVerse } from "./ayahMap";

/** A riwaya that was not built counts as Hafs, whose text is shown in its place. */
export interface Numbering {
  /** 0 for a surah that doesn't exist. */
  ayahCount(surah: number, riwaya: Riwaya): number;
  juzStarts(riwaya: Riwaya): AyahReference[];
  /** A whole surah, cut wherever both riwayat end an ayah. */
  groups(surah: number, from: Riwaya, to: Riwaya): AyahGroup[];
  /** The ayahs that hold any of a place's words. */
  span(place: QuranPlace, to: Riwaya): AyahRange;
  /** The ayah that holds a place's first words. */
  convert(place: QuranPlace, to: Riwaya): QuranPlace;
}

export function createNumbering(tables: NumberingTables): Numbering {
  function tableOf(riwaya: Riwaya): NumberingTable {
    return tables[riwaya] ?? tables.hafs;
  }

  function shiftsOf(surah: number, riwaya: Riwaya): Shift[] {
    return tableOf(riwaya).shiftsBySurah[surah] ?? [];
  }

  function ayahCount(surah: number, riwaya: Riwaya): number {
    return tableOf(riwaya).ayahCounts[surah - 1] ?? 0;
  }

  function juzStarts(riwaya: Riwaya): AyahReference[] {
    return tableOf(riwaya).juzStarts;
  }

  function groups(surah: number, from: Riwaya, to: Riwaya): AyahGroup[] {
    const fromShifts = shiftsOf(surah, from);
    const toShifts = shiftsOf(surah, to);
    const found: AyahGroup[] = [];
    for (let verse = 1; verse <= ayahCount(surah, "hafs"); verse++) {
      for (const pair of pairAyahs(verse, fromShifts, toShifts)) {
        const open = found.at(-1);
        if (open && (overlap(open.from, pair.from) || overlap(open.to, pair.to))) {
          open.from.last = pair.from.last;
          open.to.last = pair.to.last;
        } else {
          found.push(pair);
        }
      }
    }
    return found;
  }

  function span({ riwaya, surah, ayah }: QuranPlace, to: Riwaya): AyahRange {
    const own = range(ayah);
    if (riwaya === to) return own;
    const shifts = shiftsOf(surah, riwaya);
    let found: AyahRange | undefined;
    for (let verse = startingVerse(ayah, shifts); verse <= ayahCount(surah, "hafs"); verse++) {
      const pairs = pairAyahs(verse, shifts, shiftsOf(surah, to));
      const parts = pairs.filter(({ from }) => overlap(from, own));
      if (parts.length === 0) break;
      for (const part of parts) found = range((found ?? part.to).first, part.to.last);
    }
    return found ?? own;
  }

  function convert(place: QuranPlace, to: Riwaya): QuranPlace {
    const { surah } = place;
    const ayah = Math.max(1, Math.min(span(place, to).first, ayahCount(surah, to)));
    return { riwaya: to, surah, ayah };
  }

  return { ayahCount, juzStarts, groups, span, convert };
}

export function overlap(one: AyahRange, other: AyahRange): boolean {
  return one.first <= other.last && other.first <= one.last;
}
