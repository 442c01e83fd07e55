import { lazy } from "@/domain/memoize";
import type { Device } from "@/types/device";
import type { AppConfig } from "@/types/mosque";
import { createAdhkarStore, type AdhkarStore } from "./adhkarStore";
import { createAlertStore, type AlertStore } from "./alertStore";
import { startCore, type Core } from "./core";
import { createPlayerStore, type PlayerStore } from "./playerStore";
import { createQuranStore, type QuranStore } from "./quranStore";
import { createSoundPreviewStore, type SoundPreviewStore } from "./soundPreviewStore";
import { watch } from "./store";

/** The running app without its screens, shared by them and by the background task. */
export interface Runtime extends Core {
  alerts: AlertStore;
  player: PlayerStore;
  soundPreview: SoundPreviewStore;
  /** Created on first use, like `adhkar`, so that start-up runs none of their code. */
  readonly quran: QuranStore;
  readonly adhkar: AdhkarStore;
  /** Catches up with the world. Runs after the first frame, and on each return to the front. */
  refreshOnOpen(): Promise<void>;
  refreshInBackground(): Promise<void>;
}

export async function startRuntime(device: Device, config: AppConfig): Promise<Runtime> {
  const core = await startCore(device, config);
  const { analytics, calendar, phone, place, settings } = core;
  const alerts = createAlertStore(core);
  const quran = lazy(() => createQuranStore(core));
  const adhkar = lazy(() => createAdhkarStore(core, quran));
  const player = createPlayerStore(core, quran);

  async function refreshOnOpen(): Promise<void> {
    // The screens can mount while the app is behind.
    if (!phone.getState().isInFront) return;
    analytics.track({ name: "app_open", language: settings.getState().language });
    await Promise.all([alerts.reschedule(), calendar.refresh(), place.refresh()]);
  }

  phone.onForeground(refreshOnOpen);
  watch(
    phone,
    ({ isConnected }) => isConnected,
    (isConnected) => isConnected && phone.getState().isInFront && calendar.refresh(),
  );

  return {
    ...core,
    alerts,
    player,
    soundPreview: createSoundPreviewStore(core, player),
    get quran() {
      return quran();
    },
    get adhkar() {
      return adhkar();
    },
    refreshOnOpen,
    async refreshInBackground() {
      await calendar.refresh();
      await alerts.reschedule();
    },
  };
}
