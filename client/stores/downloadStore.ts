import { createStore } from "zustand/vanilla";
import { SURAHS } from "@/data/surahs";
import type { Numbering } from "@/domain/quran/numbering";
import { surahFiles } from "@/domain/recitation/tracks";
import type { Enqueue } from "@/services/queue";
import { audioAddress, surahDirectory } from "@/services/recitation/audioFiles";
import { downloadFiles } from "@/services/recitation/downloadFiles";
import type { AudioDownload, AudioProblem, Reciter } from "@/types/recitation";
import type { Core } from "./core";
import type { Store } from "./store";

export const NOT_DOWNLOADED: AudioDownload = { state: "none", bytes: 0, fraction: 0 };
export const EVERY_SURAH = SURAHS.map(({ number }) => number);

export type Downloads = Record<number, AudioDownload>;

/** One reciter's downloads, by surah. The disk is the only record, so a kill can't make it lie. */
export interface DownloadStore extends Store<Downloads> {
  /** Looks at the disk again: the system may have cleared files. */
  scan(surahs: readonly number[]): Promise<void>;
  download(surahs: readonly number[]): Promise<void>;
  /** Cancels those being downloaded, and deletes their files. */
  remove(surahs: readonly number[]): Promise<void>;
}

/** `enqueue` is shared by every reciter, so that one surah downloads at a time. */
export function createDownloadStore(
  core: Core,
  reciter: Reciter,
  numbering: Numbering,
  enqueue: Enqueue,
): DownloadStore {
  const { mediaUrl, i18n, messages, phone } = core;
  const { cache, system } = core.device;
  const store = createStore<Downloads>(() => ({}));
  const jobs = new Map<number, AbortController>();
  let running: { surah: number; stopped: Promise<unknown> } | undefined;

  function set(surah: number, changes: Partial<AudioDownload>): void {
    store.setState((all) => ({ [surah]: { ...NOT_DOWNLOADED, ...all[surah], ...changes } }));
  }

  async function inspect(surah: number): Promise<{ total: number; missing: string[] }> {
    const onDisk = new Set(await cache.list(surahDirectory(reciter, surah)));
    const files = surahFiles(surah, reciter, numbering);
    return { total: files.length, missing: files.filter((file) => !onDisk.has(file)) };
  }

  async function readFromDisk(surah: number): Promise<AudioDownload> {
    const bytes = await cache.sizeOf(surahDirectory(reciter, surah));
    if (bytes === 0) return NOT_DOWNLOADED;
    const { total, missing } = await inspect(surah);
    return {
      state: missing.length === 0 ? "done" : "failed",
      bytes,
      fraction: 1 - missing.length / total,
    };
  }

  async function fetchMissing(surah: number, signal: AbortSignal): Promise<AudioProblem | null> {
    if (!phone.getState().isConnected) return "offline";
    if (!mediaUrl) return "unavailable";
    const { total, missing } = await inspect(surah);
    let saved = total - missing.length;
    const files = missing.map((file) => ({
      url: audioAddress(mediaUrl, reciter, file),
      path: `${surahDirectory(reciter, surah)}/${file}`,
    }));
    function onFileSaved(size: number): void {
      const bytes = (store.getState()[surah]?.bytes ?? 0) + size;
      set(surah, { bytes, fraction: ++saved / total });
    }
    const problem = await downloadFiles({ cache, files, signal, onFileSaved });
    return problem === "interrupted" && !phone.getState().isConnected ? "offline" : problem;
  }

  async function download(surahs: readonly number[]): Promise<void> {
    // With no connection or no space, the surahs still waiting would only fail too.
    let isHalted = false;

    async function run(surah: number, signal: AbortSignal): Promise<void> {
      const problem = isHalted ? null : await fetchMissing(surah, signal).catch(() => null);
      const onDisk = await readFromDisk(surah).catch(() => NOT_DOWNLOADED);
      if (signal.aborted) return;
      jobs.delete(surah);
      if (isHalted || onDisk.state === "done") return set(surah, onDisk);
      set(surah, { ...onDisk, state: "failed" });
      messages.show({
        text: i18n.t(`recitation.problems.${problem ?? "interrupted"}`),
        tone: "error",
      });
      isHalted = problem === "offline" || problem === "lowStorage";
    }

    function add(surah: number): Promise<void> {
      const job = new AbortController();
      jobs.set(surah, job);
      set(surah, { state: "downloading" });
      return enqueue(async () => {
        if (job.signal.aborted) return;
        running = { surah, stopped: run(surah, job.signal) };
        await running.stopped;
      });
    }

    // iOS suspends the app, and its downloads, when the screen locks itself.
    const letSleep = system.keepAwake();
    await Promise.all(surahs.filter((surah) => !jobs.has(surah)).map(add)).finally(letSleep);
  }

  async function remove(surahs: readonly number[]): Promise<void> {
    for (const surah of surahs) jobs.get(surah)?.abort();
    if (running && surahs.includes(running.surah)) await running.stopped;
    for (const surah of surahs) {
      await messages.reportSave(cache.removeDirectory(surahDirectory(reciter, surah)));
      jobs.delete(surah);
    }
    await scan(surahs);
  }

  async function scan(surahs: readonly number[]): Promise<void> {
    const found: [number, AudioDownload][] = [];
    for (const surah of surahs) {
      found.push([surah, await readFromDisk(surah).catch(() => NOT_DOWNLOADED)]);
    }
    store.setState(Object.fromEntries(found.filter(([surah]) => !jobs.has(surah))));
  }

  return { ...store, download, remove, scan };
}
