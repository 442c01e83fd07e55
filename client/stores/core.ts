import type { i18n as I18n } from "i18next";
import type { Timetable } from "@/domain/prayer/timetable";
import { settingsSchema, type Settings } from "@/domain/settings";
import { createI18n } from "@/i18n/createI18n";
import { LANGUAGE_TAGS } from "@/i18n/languages";
import { createAnalytics } from "@/services/analytics";
import { readCachedCalendar } from "@/services/calendar/calendarCache";
import { readLastLocation } from "@/services/lastLocation";
import { openDatabase } from "@/services/storage/openDatabase";
import { loadPreferences, type Preferences } from "@/services/storage/preferences";
import type { Analytics } from "@/types/analytics";
import type { Device } from "@/types/device";
import type { AppConfig } from "@/types/mosque";
import type { Database } from "@/types/storage";
import { createCalendarStore, type CalendarStore } from "./calendarStore";
import { createMessageStore, type MessageStore } from "./messageStore";
import { createPhoneStore, type PhoneStore } from "./phoneStore";
import { createPlaceStore, type PlaceStore } from "./placeStore";
import { createPreferenceStore, type PreferenceStore } from "./preferenceStore";
import { watch, type Store } from "./store";
import { createTimetableStore } from "./timetableStore";
import { createTodayStore, type Today } from "./todayStore";

/** What every feature builds on. */
export interface Core extends AppConfig {
  device: Device;
  database: Database;
  preferences: Preferences;
  i18n: I18n;
  analytics: Analytics;
  messages: MessageStore;
  settings: PreferenceStore<Settings>;
  phone: PhoneStore;
  calendar: CalendarStore;
  place: PlaceStore;
  timetable: Store<Timetable>;
  today: Store<Today>;
}

function followSettings({ settings, i18n, analytics, device }: Core): void {
  function follow<Key extends keyof Settings>(
    key: Key,
    apply: (value: Settings[Key]) => void,
  ): void {
    apply(settings.getState()[key]);
    watch(settings, (state) => state[key], apply);
  }
  follow("language", (language) => void i18n.changeLanguage(LANGUAGE_TAGS[language]));
  follow("analyticsConsent", (consent) => analytics.setConsent(consent === true));
  follow("theme", (theme) => device.system.setColorScheme(theme));
}

/** Reads only what is already on the phone: the first frame waits for no network or GPS. */
export async function startCore(device: Device, { mosque, mediaUrl }: AppConfig): Promise<Core> {
  const [{ database, wasSetAside }, cachedCalendar, lastLocation] = await Promise.all([
    openDatabase(device.databaseFile),
    readCachedCalendar(device.documents),
    readLastLocation(device.cache),
  ]);
  const preferences = await loadPreferences(database);

  const i18n = createI18n();
  const messages = createMessageStore(i18n.t);
  const settings = createPreferenceStore("settings", settingsSchema, { preferences, messages });
  const phone = createPhoneStore(device);
  const calendar = createCalendarStore(cachedCalendar, { device, mediaUrl, messages });
  const place = createPlaceStore(lastLocation, { device, messages });
  const timetable = createTimetableStore({ mosque, settings, calendar, place, phone });

  const core: Core = {
    mosque,
    mediaUrl,
    device,
    database,
    preferences,
    i18n,
    analytics: createAnalytics(device.http, mosque.analyticsUrl),
    messages,
    settings,
    phone,
    calendar,
    place,
    timetable,
    today: createTodayStore(device.clock, phone, timetable),
  };
  followSettings(core);
  // Stored, because the background task may be the one that finds the damage.
  if (wasSetAside) await settings.update({ databaseSetAside: true });
  return core;
}
