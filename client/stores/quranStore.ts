import { createStore } from "zustand/vanilla";
import { CATALOG } from "@/data/catalog";
import { memoize } from "@/domain/memoize";
import {
  quranPreferencesSchema,
  resolveChoices,
  type QuranChoices,
  type QuranPreferences,
} from "@/domain/quran/preferences";
import { createQueue } from "@/services/queue";
import { createQuranLibrary, type QuranLibrary } from "@/services/quran/quranLibrary";
import type { Reciter } from "@/types/recitation";
import { createBookmarkStore, type BookmarkStore } from "./bookmarkStore";
import type { Core } from "./core";
import { createDownloadStore, type DownloadStore } from "./downloadStore";
import { createPreferenceStore } from "./preferenceStore";
import { createProgressStore, type ProgressStore } from "./progressStore";
import type { Store } from "./store";

export interface QuranStore extends Store<QuranChoices> {
  library: QuranLibrary;
  bookmarks: BookmarkStore;
  progress: ProgressStore;
  /** Reads the bookmarks and the progress, once. */
  load(): Promise<unknown>;
  choose(changes: Partial<QuranPreferences>): void;
  downloadsOf(reciter: Reciter): DownloadStore;
}

export function createQuranStore(core: Core): QuranStore {
  const { device, mosque, settings } = core;
  const library = createQuranLibrary(device.assets);
  const preferences = createPreferenceStore("quran", quranPreferencesSchema, core);
  const bookmarks = createBookmarkStore(core);
  const progress = createProgressStore(core);
  const downloadQueue = createQueue();

  const resolve = (): QuranChoices =>
    resolveChoices(preferences.getState(), settings.getState().language, CATALOG, mosque.reciters);
  const store = createStore<QuranChoices>(resolve);
  preferences.subscribe(() => store.setState(resolve));
  settings.subscribe(() => store.setState(resolve));

  return {
    ...store,
    library,
    bookmarks,
    progress,
    load: () => Promise.all([bookmarks.load(), progress.load()]),
    choose: (changes) => void preferences.update(changes),
    downloadsOf: memoize((reciter) =>
      createDownloadStore(core, reciter, library.numbering, downloadQueue),
    ),
  };
}
