import { indexOfAyah, type Playlist } from "@/domain/recitation/tracks";
import type { Audio, NowPlaying, QueueStatus } from "@/types/audio";
import type { Track } from "@/types/recitation";

const STALL_MS = 15_000;

export type PlaybackPhase = "waiting" | "playing" | "paused";

export interface PlaybackOwner {
  uriOf(track: Track): string;
  describe(track: Track): NowPlaying;
  /** Called on a change of track or phase, never on a progress tick. */
  onChange(track: Track, phase: PlaybackPhase): void;
  /** The queue left a track unheard: iOS does so with a broken file, and so can the lock screen. */
  onSkipped(track: Track): void;
  onFailed(track: Track): void;
  onFinished(): void;
}

export interface Playback {
  play(): void;
  pause(): void;
  /** False when the ayah is not in this queue. */
  skipToAyah(ayah: number): boolean;
  close(): void;
}

/** Plays one playlist on the system's queue, and watches for the failures that it doesn't report. */
export function startPlayback(audio: Audio, playlist: Playlist, owner: PlaybackOwner): Playback {
  let { tracks, hasPrelude } = playlist;
  let current: Track | undefined;
  let phase: PlaybackPhase = "waiting";
  let wasHeard = false;
  let stall: ReturnType<typeof setTimeout> | undefined;
  const queue = audio.openQueue({ uris: tracks.map(owner.uriOf), loops: playlist.loops, onStatus });

  function change(track: Track | undefined, nextPhase: PlaybackPhase): void {
    if (!track || (track === current && nextPhase === phase)) return;
    if (track !== current) {
      wasHeard = false;
      queue.showOnLockScreen(owner.describe(track));
    }
    current = track;
    phase = nextPhase;
    clearTimeout(stall);
    if (phase === "waiting") stall = setTimeout(() => owner.onFailed(track), STALL_MS);
    owner.onChange(track, phase);
  }

  function onStatus(status: QueueStatus): void {
    const track = tracks[status.index];
    if (!current || !track) return;
    if (status.phase === "failed") return owner.onFailed(track);
    if (status.phase === "finished") return owner.onFinished();
    const firstUnheard =
      wasHeard && track !== current ? tracks[tracks.indexOf(current) + 1] : current;
    if (firstUnheard && tracks.indexOf(firstUnheard) < status.index) owner.onSkipped(firstUnheard);

    // A paused queue goes on loading, which is no stall.
    change(track, status.phase === "waiting" && phase === "paused" ? "paused" : status.phase);
    wasHeard ||= status.seconds > 0;
    if (hasPrelude && status.index > 0) dropPrelude();
  }

  function dropPrelude(): void {
    hasPrelude = false;
    tracks = tracks.slice(1);
    queue.removeFirst();
    // iOS rebuilds its queue on a removal, and stays paused if it was still buffering.
    if (phase !== "paused") queue.play();
  }

  function playFrom(index: number): void {
    change(tracks[index], "waiting");
    queue.skipTo(index);
    queue.play();
  }

  playFrom(playlist.startIndex);

  return {
    play() {
      change(current, "waiting");
      queue.play();
    },
    pause() {
      change(current, "paused");
      queue.pause();
    },
    skipToAyah(ayah) {
      const index = indexOfAyah(tracks, ayah);
      if (index >= 0) playFrom(index);
      return index >= 0;
    },
    close() {
      clearTimeout(stall);
      queue.close();
    },
  };
}
