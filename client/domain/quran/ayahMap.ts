// Reads one surah's shifts, which say where a riwaya's numbers part from Hafs's.
import type { AyahGroup, AyahRange } from "@/types/quran";
import type { Shift } from "@/types/quranFiles";

/** The Hafs verse in which an ayah starts. */
export function startingVerse(ayah: number, shifts: readonly Shift[]): number {
  let offset = 0;
  for (const { hafsAyah, last } of shifts) {
    if (ayah - offset < hafsAyah) break;
    if (ayah <= last) return hafsAyah;
    offset = last - hafsAyah;
  }
  // Ayah 0, the unnumbered basmala, is Hafs's first verse.
  return Math.max(1, ayah - offset);
}

/** A Hafs verse's ayahs in two riwayat: part by part if both split it. */
export function pairAyahs(
  hafsAyah: number,
  fromShifts: readonly Shift[],
  toShifts: readonly Shift[],
): AyahGroup[] {
  const from = locate(hafsAyah, fromShifts);
  const to = locate(hafsAyah, toShifts);
  if (!from.cuts || !to.cuts) {
    return [{ from: range(from.first, from.last), to: range(to.first, to.last) }];
  }
  const fromEnds = runningTotals(from.cuts);
  const toEnds = runningTotals(to.cuts);
  const firstWords = [...new Set([0, ...fromEnds, ...toEnds])].sort((one, other) => one - other);
  return firstWords.map((word) => ({
    from: range(from.first + fromEnds.filter((end) => end <= word).length),
    to: range(to.first + toEnds.filter((end) => end <= word).length),
  }));
}

function runningTotals(counts: readonly number[]): number[] {
  let total = 0;
  return counts.map((count) => (total += count));
}

function locate(hafsAyah: number, shifts: readonly Shift[]): Omit<Shift, "hafsAyah"> {
  let offset = 0;
  for (const shift of shifts) {
    if (shift.hafsAyah === hafsAyah) return shift;
    if (shift.hafsAyah > hafsAyah) break;
    offset = shift.last - shift.hafsAyah;
  }
  return range(hafsAyah + offset);
}

export function range(first: number, last: number = first): AyahRange {
  return { first, last };
}
