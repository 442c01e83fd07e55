import type { Audio, AudioQueue, NowPlaying, QueueOptions, QueueStatus } from "@/types/audio";

export interface FakeAudio extends Audio {
  /** Every address that was played to its end, in order. */
  heard: string[];
  lockScreen?: NowPlaying;
  /** The addresses sounding now. */
  sounding(): string[];
  /** Reports progress within the current file. */
  tick(): void;
  finishTrack(): void;
}

interface FakeQueue extends AudioQueue {
  sounding(): string | undefined;
  tick(): void;
  advance(): void;
}

type Platform = "ios" | "android";

/** Meets a broken file as each platform does: Android reports it, and iOS passes over it. */
function openFakeQueue(
  options: QueueOptions,
  platform: Platform,
  canLoad: (uri: string) => boolean,
): FakeQueue {
  const uris = [...options.uris];
  let index = 0;
  let isPlaying = false;
  let isClosed = false;

  function report(phase: QueueStatus["phase"], seconds = 0): void {
    if (!isClosed) options.onStatus({ index, phase, seconds });
  }

  async function load(): Promise<void> {
    await Promise.resolve();
    if (platform === "ios") while (!canLoad(uris[index] ?? "") && index < uris.length - 1) index++;
    if (canLoad(uris[index] ?? "")) return report(isPlaying ? "playing" : "paused");
    isPlaying = false;
    report(platform === "ios" ? "waiting" : "failed");
  }

  return {
    play() {
      isPlaying = true;
      void load();
    },
    pause: () => void (isPlaying = false),
    skipTo: (to) => void (index = to),
    removeFirst() {
      uris.shift();
      index -= 1;
    },
    showOnLockScreen() {},
    close: () => void (isClosed = true),
    sounding: () => (isPlaying && !isClosed ? uris[index] : undefined),
    tick: () => report("playing", 1),
    advance() {
      if (index === uris.length - 1 && !options.loops) return report("finished");
      index = (index + 1) % uris.length;
      void load();
    },
  };
}

export function createFakeAudio(platform: Platform, canLoad: (uri: string) => boolean): FakeAudio {
  const queues: FakeQueue[] = [];
  const playing = (): FakeQueue[] => queues.filter((queue) => queue.sounding());
  const audio: FakeAudio = {
    heard: [],
    prepare: async () => {},
    soundUri: ({ file }) => `file:///${file}`,
    openQueue(options) {
      const queue = openFakeQueue(options, platform, canLoad);
      queues.push(queue);
      return { ...queue, showOnLockScreen: (nowPlaying) => (audio.lockScreen = nowPlaying) };
    },
    sounding: () => queues.flatMap((queue) => queue.sounding() ?? []),
    tick: () => playing().forEach((queue) => queue.tick()),
    finishTrack() {
      audio.heard.push(...audio.sounding());
      audio.tick();
      playing().forEach((queue) => queue.advance());
    },
  };
  return audio;
}
