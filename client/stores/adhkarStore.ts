import { createStore } from "zustand/vanilla";
import { CATALOG } from "@/data/catalog";
import { isFinished, timesSaid } from "@/domain/adhkar/progress";
import { readingAidsSchema, type ReadingAidChoices } from "@/domain/adhkar/readingAids";
import { defaultTranslationId } from "@/domain/quran/translations";
import { readCounts, writeCounts } from "@/services/adhkar/dhikrCounts";
import { readAdhkar, withPassages } from "@/services/adhkar/readAdhkar";
import { createQueue, keepFirstSuccess } from "@/services/queue";
import type { Adhkar, Dhikr, DhikrCategory, DhikrCounts, OpenDhikr } from "@/types/adhkar";
import type { CivilDate } from "@/types/time";
import type { Core } from "./core";
import { createPreferenceStore, type PreferenceStore } from "./preferenceStore";
import type { QuranStore } from "./quranStore";
import { watch, type Store } from "./store";

interface Tally {
  date: CivilDate;
  counts: DhikrCounts;
}

export interface AdhkarStore extends Store<Tally> {
  readingAids: PreferenceStore<ReadingAidChoices>;
  /** Reads the texts and today's counts, once. */
  load(): Promise<Adhkar>;
  /** A category with its Quranic items read in the chosen riwaya. */
  open(category: DhikrCategory): Promise<OpenDhikr[]>;
  /** Counts one, up to the target. True for the tap that reaches it. */
  count(dhikr: Dhikr): boolean;
  /** Offers to undo, since one slip would otherwise cost a count of a hundred. */
  reset(adhkar: readonly Dhikr[]): void;
}

export function createAdhkarStore(core: Core, quran: () => QuranStore): AdhkarStore {
  const { database, device, i18n, messages, today } = core;
  const store = createStore<Tally>(() => ({ date: today.getState().localDate, counts: {} }));
  const enqueue = createQueue();
  let saved: Tally | undefined;

  watch(
    today,
    ({ localDate }) => localDate,
    (date) => store.setState({ date, counts: {} }),
  );

  const load = keepFirstSuccess(async () => {
    const { date } = store.getState();
    const [adhkar, counts] = await Promise.all([
      readAdhkar(device.assets),
      readCounts(database, date),
    ]);
    if (store.getState().date === date) store.setState({ counts });
    return adhkar;
  });

  async function open(category: DhikrCategory): Promise<OpenDhikr[]> {
    const { riwaya, translationId } = quran().getState();
    // The adhkar have their own switch for translations, so one is loaded whatever the reader shows.
    const fallback = defaultTranslationId(CATALOG.translations, core.settings.getState().language);
    const edition = { riwaya, translationId: translationId ?? fallback };
    return withPassages((await load())[category], quran().library, edition);
  }

  /** Writes the latest tally whole: fast taps share a write, and the next makes up for a failed one. */
  async function save(): Promise<void> {
    const tally = store.getState();
    if (tally === saved) return;
    await writeCounts(database, tally.date, tally.counts);
    saved = tally;
  }

  function setCounts(adhkar: readonly Dhikr[], countOf: (dhikr: Dhikr) => number): void {
    const changes = Object.fromEntries(adhkar.map((dhikr) => [dhikr.id, countOf(dhikr)]));
    store.setState(({ counts }) => ({ counts: { ...counts, ...changes } }));
    void messages.reportSave(enqueue(save));
  }

  function count(dhikr: Dhikr): boolean {
    const { counts } = store.getState();
    if (isFinished(dhikr, counts)) return false;
    const said = timesSaid(dhikr, counts) + 1;
    const isLast = said === dhikr.repeat;
    device.system.pulse(isLast ? "firm" : "light");
    setCounts([dhikr], () => said);
    return isLast;
  }

  function reset(adhkar: readonly Dhikr[]): void {
    const before = store.getState();
    function undo(): void {
      const { date, counts } = store.getState();
      if (date !== before.date) return;
      setCounts(adhkar, (dhikr) => timesSaid(dhikr, before.counts) + timesSaid(dhikr, counts));
    }

    setCounts(adhkar, () => 0);
    messages.show({
      text: i18n.t("adhkar.wasReset"),
      action: { label: i18n.t("common.undo"), onPress: undo },
    });
  }

  return {
    ...store,
    readingAids: createPreferenceStore("adhkar", readingAidsSchema, core),
    load,
    open,
    count,
    reset,
  };
}
