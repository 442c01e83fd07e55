import type { Device } from "@/types/device";
import type { AudioProblem, Reciter, Track } from "@/types/recitation";
import { audioAddress, probeAudio, surahDirectory } from "./audioFiles";

/** Where a surah's files are: on the phone if downloaded, and otherwise on the media storage. */
export interface SurahAudio {
  uriOf(track: Track): string;
  /** Why the track can't be played, or null if nothing stands in the way. */
  problemWith(track: Track): Promise<AudioProblem | null>;
}

interface Dependencies {
  device: Device;
  mediaUrl: string | undefined;
  isConnected(): boolean;
}

export async function locateSurahAudio(
  reciter: Reciter,
  surah: number,
  { device, mediaUrl, isConnected }: Dependencies,
): Promise<SurahAudio> {
  const directory = surahDirectory(reciter, surah);
  const downloaded = new Set(await device.cache.list(directory));

  function uriOf({ file }: Track): string {
    if (downloaded.has(file) || !mediaUrl) return device.cache.uriOf(`${directory}/${file}`);
    return audioAddress(mediaUrl, reciter, file);
  }

  async function problemWith(track: Track): Promise<AudioProblem | null> {
    if (downloaded.has(track.file)) return null;
    if (!isConnected()) return "offline";
    return mediaUrl ? probeAudio(device.http, uriOf(track)) : "unavailable";
  }

  return { uriOf, problemWith };
}
