import { looksLikeMp3, MP3_SIGNATURE_LENGTH } from "@/domain/recitation/mp3";
import type { AudioProblem } from "@/types/recitation";
import type { CacheFolder } from "@/types/storage";
import { forEachAtOnce } from "../queue";

/** Android's HTTP client opens no more than this to one host. */
const FILES_AT_ONCE = 5;
const STALL_MS = 20_000;
/** Left free, so that settings and progress can still be saved. */
const RESERVED_BYTES = 50_000_000;

export interface DownloadJob {
  cache: CacheFolder;
  files: { url: string; path: string }[];
  signal: AbortSignal;
  onFileSaved(bytes: number): void;
}

/** A file gets its real name only once it is whole, so being on disk means being playable. */
async function downloadFile(
  url: string,
  path: string,
  { cache, signal, onFileSaved }: DownloadJob,
): Promise<AudioProblem | null> {
  const isStorageLow = (): boolean => cache.freeBytes() < RESERVED_BYTES;
  if (isStorageLow()) return "lowStorage";

  const part = `${path}.part`;
  const transfer = new AbortController();
  const abort = (): void => transfer.abort();
  let stall = setTimeout(abort, STALL_MS);
  function onActivity(): void {
    clearTimeout(stall);
    stall = setTimeout(abort, STALL_MS);
  }
  signal.addEventListener("abort", abort);

  try {
    const bytes = await cache.download(url, part, { signal: transfer.signal, onActivity });
    if (!bytes) return "unavailable";
    if (!looksLikeMp3(await cache.readStart(part, MP3_SIGNATURE_LENGTH))) return "unavailable";
    await cache.move(part, path);
    onFileSaved(bytes);
    return null;
  } catch {
    // A full disk gives only a generic error.
    return isStorageLow() ? "lowStorage" : "interrupted";
  } finally {
    clearTimeout(stall);
    signal.removeEventListener("abort", abort);
    await cache.remove(part);
  }
}

/** Starts no file after a problem or an abort, and resolves once nothing is being written. */
export async function downloadFiles(job: DownloadJob): Promise<AudioProblem | null> {
  let firstProblem: AudioProblem | null = null;
  await forEachAtOnce(job.files, FILES_AT_ONCE, async ({ url, path }) => {
    if (firstProblem || job.signal.aborted) return;
    const problem = await downloadFile(url, path, job).catch(() => "interrupted" as const);
    firstProblem ??= problem;
  });
  return firstProblem;
}
