import { createStore } from "zustand/vanilla";
import { keepFirstSuccess } from "@/services/queue";
import { readProgress, writeProgress } from "@/services/quran/savedPlaces";
import type { QuranPlace } from "@/types/quran";
import type { Core } from "./core";
import type { Store } from "./store";

/** The last place read in each surah, most recent first. */
export interface ProgressStore extends Store<{ places: QuranPlace[] }> {
  load(): Promise<void>;
  save(place: QuranPlace): void;
}

export function createProgressStore({ database, device, messages }: Core): ProgressStore {
  const store = createStore<{ places: QuranPlace[] }>(() => ({ places: [] }));
  return {
    ...store,
    load: keepFirstSuccess(async () => store.setState({ places: await readProgress(database) })),
    save(place) {
      const others = store.getState().places.filter(({ surah }) => surah !== place.surah);
      store.setState({ places: [place, ...others] });
      void messages.reportSave(writeProgress(database, place, device.clock.now()));
    },
  };
}
