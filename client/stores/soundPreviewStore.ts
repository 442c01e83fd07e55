import { createStore } from "zustand/vanilla";
import type { AudioQueue, QueueStatus } from "@/types/audio";
import type { Sound } from "@/types/catalog";
import type { Core } from "./core";
import type { PlayerStore } from "./playerStore";
import type { Store } from "./store";

export interface SoundPreviewStore extends Store<{ playing: Sound | null }> {
  play(sound: Sound): Promise<void>;
  stop(): void;
}

/** Plays an adhan in full, and never together with the recitation. */
export function createSoundPreviewStore(
  { device, i18n, messages }: Core,
  player: PlayerStore,
): SoundPreviewStore {
  const { audio } = device;
  const store = createStore<{ playing: Sound | null }>(() => ({ playing: null }));
  let queue: AudioQueue | undefined;

  function stop(): void {
    queue?.close();
    queue = undefined;
    store.setState({ playing: null });
  }

  function fail(): void {
    stop();
    messages.show({ text: i18n.t("alerts.previewFailed"), tone: "error" });
  }

  function onStatus({ phase }: QueueStatus): void {
    if (phase === "finished") stop();
    if (phase === "failed") fail();
  }

  async function play(sound: Sound): Promise<void> {
    stop();
    player.pause();
    store.setState({ playing: sound });
    await audio.prepare();
    if (queue || store.getState().playing !== sound) return;
    queue = audio.openQueue({ uris: [audio.soundUri(sound)], loops: false, onStatus });
    queue.play();
  }

  player.subscribe(({ listening }) => {
    if (listening && listening.phase !== "paused") stop();
  });

  return { ...store, stop, play: (sound) => play(sound).catch(fail) };
}
