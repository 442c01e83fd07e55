import type { AyahRange, Riwaya } from "./quran";

export interface Reciter {
  /** Names the folder of downloads on the phone, so it must not change between releases. */
  id: string;
  displayName: string;
  arabicName: string;
  /** The folder of SSSAAA.mp3 files, under the media address. */
  audioBasePath: string;
  basmalaFile: string;
  /** The riwaya whose numbering the files follow. */
  riwaya: Riwaya;
}

export interface Track {
  file: string;
  /** In the riwaya on screen, where 0 is an unnumbered basmala. Tracks may share their ayahs. */
  ayahs: AyahRange;
}

export type Repeat = { mode: "off" | "ayah" | "surah" } | { mode: "range"; range: AyahRange };

export type AudioProblem = "offline" | "unavailable" | "lowStorage" | "interrupted";

export interface AudioDownload {
  state: "none" | "downloading" | "done" | "failed";
  bytes: number;
  /** The share of its files that are on the phone. */
  fraction: number;
}
