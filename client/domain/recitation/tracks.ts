import type { AyahRange, Riwaya } from "@/types/quran";
import type { Reciter, Repeat, Track } from "@/types/recitation";
import { overlap, type Numbering } from "../quran/numbering";

const AL_FATIHA = 1;
const AT_TAWBA = 9;
const BASMALA: AyahRange = { first: 0, last: 0 };

function fileOf(surah: number, ayah: number, reciter: Reciter): string {
  if (ayah === 0) return reciter.basmalaFile;
  return `${String(surah).padStart(3, "0")}${String(ayah).padStart(3, "0")}.mp3`;
}

/** A surah's files in order, each with the ayahs that it recites in the given riwaya. */
export function surahTracks(
  surah: number,
  riwaya: Riwaya,
  reciter: Reciter,
  numbering: Numbering,
): Track[] {
  // Al-Fatiha's basmala is in the ayah map already, and at-Tawba has none.
  const needsBasmala = surah !== AL_FATIHA && surah !== AT_TAWBA;
  const tracks = needsBasmala ? [{ file: reciter.basmalaFile, ayahs: BASMALA }] : [];
  for (const { from, to } of numbering.groups(surah, riwaya, reciter.riwaya)) {
    for (let ayah = to.first; ayah <= to.last; ayah++) {
      tracks.push({ file: fileOf(surah, ayah, reciter), ayahs: from });
    }
  }
  return tracks;
}

export function surahFiles(surah: number, reciter: Reciter, numbering: Numbering): string[] {
  return surahTracks(surah, reciter.riwaya, reciter, numbering).map(({ file }) => file);
}

export function includesAyah({ first, last }: AyahRange, ayah: number): boolean {
  return first <= ayah && ayah <= last;
}

export function indexOfAyah(tracks: readonly Track[], ayah: number): number {
  return tracks.findIndex(({ ayahs }) => includesAyah(ayahs, ayah));
}

export interface Playlist {
  tracks: Track[];
  startIndex: number;
  loops: boolean;
  /** The first track is a basmala that is heard once and left out of the loop. */
  hasPrelude: boolean;
}

/** What to queue to play from an ayah, where 0 means from the very start of the surah. */
export function planPlaylist(all: Track[], ayah: number, repeat: Repeat): Playlist {
  let tracks = all;
  let prelude: Track[] = [];
  if (repeat.mode === "ayah" || repeat.mode === "range") {
    const only = Math.max(1, ayah);
    const looped = repeat.mode === "range" ? repeat.range : { first: only, last: only };
    prelude = ayah === 0 ? all.filter(({ ayahs }) => ayahs.last === 0) : [];
    tracks = [...prelude, ...all.filter(({ ayahs }) => overlap(ayahs, looped))];
  }
  return {
    tracks,
    startIndex: Math.max(0, indexOfAyah(tracks, ayah)),
    loops: repeat.mode !== "off",
    hasPrelude: prelude.length > 0,
  };
}
