import type { AyahGroup, AyahRange, AyahReference, QuranPlace, Riwaya } from "@/types/quran";
import type { NumberingTable, NumberingTables } from "@/types/quranFiles";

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
  const tableOf = (riwaya: Riwaya): NumberingTable => tables[riwaya] ?? tables.hafs;

  function ayahCount(surah: number, riwaya: Riwaya): number {
    return tableOf(riwaya).ayahCounts[surah - 1] ?? 0;
  }

  function fromHafs({ surah, ayah }: AyahReference, to: Riwaya): AyahRange {
    let offset = 0;
    for (const { hafsAyah, first, last } of tableOf(to).shiftsBySurah[surah] ?? []) {
      if (hafsAyah === ayah) return { first, last };
      if (hafsAyah > ayah) break;
      offset = last - hafsAyah;
    }
    return single(ayah + offset);
  }

  /** The Hafs verse in which an ayah starts. */
  function toHafs({ riwaya, surah, ayah }: QuranPlace): number {
    let offset = 0;
    for (const { hafsAyah, last } of tableOf(riwaya).shiftsBySurah[surah] ?? []) {
      if (ayah - offset < hafsAyah) break;
      if (ayah <= last) return hafsAyah;
      offset = last - hafsAyah;
    }
    return ayah - offset;
  }

  /** Two riwayat that cut a Hafs verse into as many parts cut it at the same words. */
  function pairParts(verse: AyahReference, fromRiwaya: Riwaya, toRiwaya: Riwaya): AyahGroup[] {
    const from = fromHafs(verse, fromRiwaya);
    const to = fromHafs(verse, toRiwaya);
    if (size(from) === 1 || size(from) !== size(to)) return [{ from, to }];
    return Array.from({ length: size(from) }, (_, part) => ({
      from: single(from.first + part),
      to: single(to.first + part),
    }));
  }

  function groups(surah: number, from: Riwaya, to: Riwaya): AyahGroup[] {
    const found: AyahGroup[] = [];
    const verseCount = ayahCount(surah, "hafs");
    for (let ayah = 1; ayah <= verseCount; ayah++) {
      for (const pair of pairParts({ surah, ayah }, from, to)) {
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

  function span(place: QuranPlace, to: Riwaya): AyahRange {
    const { riwaya, surah } = place;
    const own = single(place.ayah);
    if (riwaya === to) return own;
    const range = { first: Infinity, last: 0 };
    for (let ayah = toHafs(place); ayah <= ayahCount(surah, "hafs"); ayah++) {
      for (const pair of pairParts({ surah, ayah }, riwaya, to)) {
        if (pair.from.first > place.ayah) return range;
        if (!overlap(pair.from, own)) continue;
        range.first = Math.min(range.first, pair.to.first);
        range.last = pair.to.last;
      }
    }
    return range;
  }

  function convert(place: QuranPlace, to: Riwaya): QuranPlace {
    const { surah } = place;
    const ayah = Math.max(1, Math.min(span(place, to).first, ayahCount(surah, to)));
    return { riwaya: to, surah, ayah };
  }

  function juzStarts(riwaya: Riwaya): AyahReference[] {
    return tableOf(riwaya).juzStarts;
  }

  return { ayahCount, juzStarts, groups, span, convert };
}

export function overlap(one: AyahRange, other: AyahRange): boolean {
  return one.first <= other.last && other.first <= one.last;
}

function single(ayah: number): AyahRange {
  return { first: ayah, last: ayah };
}

function size({ first, last }: AyahRange): number {
  return last - first + 1;
}
