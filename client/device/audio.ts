import { createAudioPlaylist, setAudioModeAsync, type AudioPlaylistStatus } from "expo-audio";
import type { AudioQueue, QueueOptions, QueueStatus } from "@/types/audio";

export function prepareAudio(): Promise<void> {
  // Lock-screen controls need exclusive focus. Plain "doNotMix" would restart other apps' music
  // at every pause.
  return setAudioModeAsync({
    interruptionMode: "doNotMixPersistent",
    shouldPlayInBackground: true,
    playsInSilentMode: true,
  });
}

function phaseOf(status: AudioPlaylistStatus, isAdvancing: boolean): QueueStatus["phase"] {
  // Android's `error` is missing from the library's types.
  if ("error" in status && status.error) return "failed";
  if (status.didJustFinish) return "finished";
  if (status.isBuffering && !isAdvancing) return "waiting";
  if (status.playing) return "playing";
  return status.isLoaded ? "paused" : "waiting";
}

export function openQueue({ uris, loops, onStatus }: QueueOptions): AudioQueue {
  const playlist = createAudioPlaylist({ sources: uris, loop: loops ? "all" : "none" });
  let isOnLockScreen = false;
  let previous: AudioPlaylistStatus | undefined;

  const subscription = playlist.addListener("playlistStatusUpdate", (status) => {
    // Statuses arrive late. One from before a skip or a removal would point at the wrong file.
    const isOutdated =
      status.trackCount !== playlist.trackCount || status.currentIndex !== playlist.currentIndex;
    if (isOutdated) return;
    // The buffering flag can stick. If the position has moved on since it was raised, it is stale.
    const seconds = status.currentTime;
    const phase = phaseOf(status, previous?.isBuffering === true && seconds > previous.currentTime);
    previous = status;
    onStatus({ index: status.currentIndex, phase, seconds });
  });

  return {
    play: () => playlist.play(),
    pause: () => playlist.pause(),
    skipTo: (index) => playlist.skipTo(index),
    removeFirst: () => playlist.remove(0),
    showOnLockScreen(nowPlaying) {
      if (isOnLockScreen) return playlist.updateLockScreenMetadata(nowPlaying);
      isOnLockScreen = true;
      // Without this, Android stops background playback after about three minutes.
      playlist.setActiveForLockScreen(true, nowPlaying, {
        showNextTrack: true,
        showPreviousTrack: true,
      });
    },
    close() {
      subscription.remove();
      playlist.pause();
      // `destroy` only unregisters the playlist. `release` frees its player.
      playlist.destroy();
      playlist.release();
    },
  };
}
