import type { Playlist } from "@/domain/recitation/tracks";
import type { Audio } from "@/types/audio";
import type { AudioProblem, Track } from "@/types/recitation";
import { createQueue } from "../queue";
import { startPlayback, type Playback, type PlaybackOwner } from "./playback";
import type { SurahAudio } from "./surahAudio";

interface RecitationOwner extends Pick<PlaybackOwner, "describe" | "onChange" | "onFinished"> {
  locate(): Promise<SurahAudio>;
  isConnected(): boolean;
  /** The recitation has stopped, at the given track if it had begun. */
  onProblem(problem: AudioProblem, track?: Track): void;
}

/** Checks the first file before playing, and finds out why whenever the playback falters. */
export function startRecitation(
  audio: Audio,
  playlist: Playlist,
  owner: RecitationOwner,
): Playback {
  let playback: Playback | undefined;
  let isPaused = false;
  let isClosed = false;

  function close(): void {
    if (!isClosed) playback?.close();
    isClosed = true;
  }

  function stopFor(problem: AudioProblem | null, track?: Track): void {
    if (!problem || isClosed) return;
    close();
    owner.onProblem(problem, track);
  }

  async function begin(): Promise<void> {
    const [{ uriOf, problemWith }] = await Promise.all([owner.locate(), audio.prepare()]);
    // Checks run in turn, so that of several skipped tracks the first is the one to resume from.
    const enqueue = createQueue();
    function check(track: Track, otherwise: AudioProblem | null = null): void {
      void enqueue(async () => {
        if (!isClosed) stopFor((await problemWith(track)) ?? otherwise, track);
      });
    }

    const first = playlist.tracks[playlist.startIndex];
    stopFor(first ? await problemWith(first) : "unavailable");
    if (isClosed) return;
    playback = startPlayback(audio, playlist, {
      ...owner,
      uriOf,
      onChange(track, phase) {
        owner.onChange(track, phase);
        // What is already buffered plays on through a brief loss of connection.
        if (phase === "waiting" && !owner.isConnected()) check(track);
      },
      onSkipped: check,
      onFailed: (track) => check(track, "interrupted"),
    });
    if (isPaused) playback.pause();
  }

  begin().catch(() => stopFor("interrupted"));

  return {
    play() {
      isPaused = false;
      playback?.play();
    },
    pause() {
      isPaused = true;
      playback?.pause();
    },
    skipToAyah: (ayah) => playback?.skipToAyah(ayah) ?? false,
    close,
  };
}
