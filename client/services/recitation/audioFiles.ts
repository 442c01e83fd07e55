import { mediaAddress } from "@/domain/mediaAddress";
import type { Http } from "@/types/http";
import type { Reciter } from "@/types/recitation";

const PROBE_TIMEOUT_MS = 10_000;

/** Under the cache folder. Each surah keeps its own basmala, so that deleting one harms no other. */
export function surahDirectory(reciter: Reciter, surah: number): string {
  return `audio/${reciter.id}/${surah}`;
}

export function audioAddress(mediaUrl: string, reciter: Reciter, file: string): string {
  return mediaAddress(mediaUrl, `${reciter.audioBasePath}/${file}`);
}

/** Why the file can't be streamed, or null if it can. */
export async function probeAudio(
  http: Http,
  url: string,
): Promise<"offline" | "unavailable" | null> {
  try {
    const { status, headers } = await http({ method: "HEAD", url, timeoutMs: PROBE_TIMEOUT_MS });
    const isAudio = !headers["content-type"]?.includes("html") && headers["content-length"] !== "0";
    return status === 200 && isAudio ? null : "unavailable";
  } catch {
    return "offline";
  }
}
