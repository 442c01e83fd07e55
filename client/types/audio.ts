import type { Sound } from "./catalog";

export interface QueueStatus {
  index: number;
  /** "waiting" is loading, buffering or, on iOS, which reports no errors, broken. */
  phase: "waiting" | "playing" | "paused" | "finished" | "failed";
  /** How far into the current file. */
  seconds: number;
}

export interface NowPlaying {
  title: string;
  artist: string;
}

/** The system's own queue, which plays on without a gap and with the screen locked. */
export interface AudioQueue {
  play(): void;
  pause(): void;
  skipTo(index: number): void;
  removeFirst(): void;
  showOnLockScreen(nowPlaying: NowPlaying): void;
  close(): void;
}

export interface QueueOptions {
  uris: string[];
  loops: boolean;
  onStatus(status: QueueStatus): void;
}

export interface Audio {
  /** Call before opening a queue. */
  prepare(): Promise<void>;
  openQueue(options: QueueOptions): AudioQueue;
  soundUri(sound: Sound): string;
}
