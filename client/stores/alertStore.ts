import { createStore } from "zustand/vanilla";
import { CATALOG } from "@/data/catalog";
import { planAlerts, soonestFirst } from "@/domain/alerts/planAlerts";
import {
  alertPreferencesSchema,
  wantsAlerts,
  type AlertPreferences,
  type PrayerAlertPreference,
} from "@/domain/alerts/preferences";
import { recordOf } from "@/domain/records";
import { formatPlace } from "@/i18n/format";
import { withText } from "@/services/alertTexts";
import { rerunWhenFree } from "@/services/queue";
import type { Allowances, PendingAlert, ScheduledAlert } from "@/types/alerts";
import { PRAYERS, type Prayer } from "@/types/prayer";
import { createAdhanLog } from "./adhanLog";
import type { Core } from "./core";
import { createPreferenceStore, type PreferenceStore } from "./preferenceStore";
import { watch, type Store } from "./store";

/** Time enough to lock the phone. */
const TEST_DELAY_SECONDS = 10;

interface AlertState {
  /** Null until the system has been asked. */
  allowances: Allowances | null;
  /** As the system lists them, soonest first. */
  pending: PendingAlert[];
  hasFailed: boolean;
}

export interface AlertStore extends Store<AlertState> {
  preferences: PreferenceStore<AlertPreferences>;
  updatePrayer(prayer: Prayer, changes: Partial<PrayerAlertPreference>): void;
  enableAll(enabled: boolean): void;
  reschedule(): Promise<void>;
  /** Prompts where the system still can, and otherwise opens its settings. */
  request(allowance: keyof Allowances): Promise<void>;
  /** Does whatever it takes to have alerts scheduled again. */
  repair(): Promise<void>;
  sendTest(): Promise<void>;
}

export function createAlertStore(core: Core): AlertStore {
  const { device, settings, messages } = core;
  const { alertScheduler: scheduler, alertPermissions: permissions, clock } = device;
  const { t } = core.i18n;
  const store = createStore<AlertState>(() => ({
    allowances: null,
    pending: [],
    hasFailed: false,
  }));
  const preferences = createPreferenceStore("alerts", alertPreferencesSchema, core);
  const log = createAdhanLog(core);
  let testAt: Date | undefined;

  function nameChannels(): Promise<void> {
    const { language } = settings.getState();
    return scheduler.nameChannels([
      ...CATALOG.sounds.map((sound) => ({ sound, name: sound.title[language] })),
      { sound: "plain", name: t("alerts.channels.plain") },
      { sound: "silent", name: t("alerts.channels.silent") },
    ]);
  }

  function plan(now: Date): ScheduledAlert[] {
    const timetable = core.timetable.getState();
    const place = formatPlace(t, timetable, core.mosque.city[settings.getState().language]);
    return planAlerts({
      timetable,
      preferences: preferences.getState(),
      sounds: CATALOG.sounds,
      now,
      sounded: log.justSounded(now),
      phoneTimeZone: clock.timeZone(),
      testAt,
    }).map((alert) => withText(t, alert, { place, timeZone: timetable.timeZone }));
  }

  const reschedule = rerunWhenFree(async () => {
    try {
      store.setState({ allowances: await permissions.read() });
      await nameChannels();
      const now = clock.now();
      const outcome = await scheduler.scheduleAll(plan(now));
      // Left in place, they would ring with outdated times once the permission came back.
      if (outcome === "denied") await scheduler.cancelAll();
      const pending = (await scheduler.pending()).sort(soonestFirst);
      store.setState({ pending, hasFailed: outcome === "incomplete" });
      await log.record(pending, now);
    } catch {
      store.setState({ hasFailed: true });
    }
  });

  async function ask(allowance: keyof Allowances): Promise<void> {
    if (allowance === "exactAlarms") return permissions.requestExactAlarms();
    if (allowance === "batteryExempt") return permissions.openBatterySettings();
    if (store.getState().allowances?.notifications === "denied") {
      return device.system.openSettings();
    }
    // Android shows no prompt to an app that has no channel.
    await nameChannels();
    return permissions.requestNotifications();
  }

  async function request(allowance: keyof Allowances): Promise<void> {
    // Some makers remove the screen that is asked for.
    await ask(allowance).catch(() => device.system.openSettings());
    await reschedule();
  }

  function enableAll(enabled: boolean): void {
    void preferences.update(
      recordOf(PRAYERS, (prayer) => ({ ...preferences.getState()[prayer], enabled })),
    );
  }

  core.timetable.subscribe(reschedule);
  preferences.subscribe(reschedule);
  watch(settings, ({ language }) => language, reschedule);

  return {
    ...store,
    preferences,
    enableAll,
    reschedule,
    request,
    updatePrayer(prayer, changes) {
      void preferences.update({ [prayer]: { ...preferences.getState()[prayer], ...changes } });
    },
    repair() {
      if (!wantsAlerts(preferences.getState())) enableAll(true);
      const canNotify = store.getState().allowances?.notifications === "granted";
      return canNotify ? reschedule() : request("notifications");
    },
    async sendTest() {
      testAt = new Date(clock.now().getTime() + TEST_DELAY_SECONDS * 1000);
      await reschedule();
      if (store.getState().pending.some(({ kind }) => kind === "test")) {
        messages.show({ text: t("alerts.check.testSent", { seconds: TEST_DELAY_SECONDS }) });
      } else {
        messages.show({ text: t("alerts.failed"), tone: "error" });
      }
    },
  };
}
