import type { TFunction } from "i18next";
import type { Page } from "playwright-core";

export interface Camera {
  page: Page;
  t: TFunction;
  surahName(surah: number): string;
  /** Loads the preview, onboarded, with these extra parameters in its address. */
  open(parameters?: Record<string, string>): Promise<void>;
  press(...names: (string | RegExp)[]): Promise<void>;
  shoot(name: string): Promise<void>;
  /** Shoots the screen, and then its far end. */
  shootWhole(name: string): Promise<void>;
}

/** Each tour starts from a fresh install. */
export const TOURS: Record<string, (camera: Camera) => Promise<void>> = {
  async onboarding({ t, open, press, shoot }) {
    await open({ onboarded: "0" });
    await shoot("language");
    await press(t("onboarding.continue"));
    await shoot("analytics");
    await press(t("onboarding.analytics.no"));
    await shoot("notifications");
    await press(t("onboarding.notifications.allow"));
    await shoot("exact-alarms");
    await press(t("onboarding.notNow"));
    await shoot("location");
    await press(t("onboarding.notNow"));
    await shoot("skipped");
  },

  async prayer({ t, open, press, shoot, shootWhole }) {
    await open();
    await shootWhole("today");
    await press(t("prayer.month.title"));
    await shoot("month");
    await press(t("common.back"), new RegExp(`^${t("ramadan.calendar.title")}`));
    await shootWhole("hijri");
    await press(t("common.back"), new RegExp(`^${t("prayer.names.isha")},`));
    await shootWhole("settings");
    await press(t("prayer.settings.method"));
    await shoot("methods");
  },

  async states({ open, shoot }) {
    const states = {
      fallback: { online: "0" },
      iqama: { now: "2027-01-15T13:00:00Z" },
      offline: { online: "0" },
      denied: { notifications: "denied" },
      polar: { at: "69.65,18.96", zone: "Europe/Oslo", now: "2027-06-21T10:00:00Z" },
      eve: { now: "2027-02-07T20:00:00Z" },
      eid: { now: "2027-03-09T09:00:00Z" },
    };
    for (const [name, parameters] of Object.entries(states)) {
      await open(parameters);
      await shoot(name);
    }
  },

  async alerts({ t, open, press, shoot, shootWhole }) {
    await open();
    await press(t("alerts.title"), t("prayer.sound", { name: t("prayer.names.dhuhr") }));
    await shootWhole("settings");
    await press(t("alerts.soundOf", { name: t("prayer.names.fajr") }));
    await shoot("sounds");
    await open({ notifications: "denied" });
    await press(t("alerts.title"));
    await shootWhole("denied");
  },

  async quran({ page, t, surahName, open, press, shoot, shootWhole }) {
    await open();
    await press(t("common.tabs.quran"), t("quran.sections.bookmarks"));
    await shoot("no-bookmarks");
    await press(t("quran.sections.surahs"), surahName(1));
    await shootWhole("fatiha");
    await press(t("quran.nextSurah", { name: surahName(2) }));
    await shoot("reader");
    await press(t("quran.ayah", { number: 1 }));
    await shoot("menu");
    await press(t("quran.bookmarks.add"));
    // This also lets the toast slide past the header, where it could take the next tap.
    await shoot("bookmarked");
    await press(t("quran.settings.title"));
    await shoot("settings");
    await press(t("quran.settings.translation"));
    await shoot("translations");
    await open();
    await press(t("common.tabs.quran"));
    await shoot("index");
    await press(t("quran.sections.juz"));
    await shoot("juz");
    await press(t("quran.sections.bookmarks"));
    await shoot("bookmarks");
    await page.getByRole("searchbox").fill("الكهف");
    await shoot("search");
    await page.getByRole("searchbox").fill("2:999");
    await shoot("no-results");
  },

  async recitation({ t, surahName, open, press, shoot }) {
    await open({ online: "0" });
    await press(t("common.tabs.quran"), surahName(2), t("recitation.listen"));
    await shoot("offline");
    await open();
    await press(t("common.tabs.quran"), surahName(2), t("recitation.listen"));
    await press(t("recitation.next"), t("recitation.next"));
    await shoot("player");
    await press(
      t("recitation.repeat.current", { mode: t("recitation.repeat.off") }),
      t("recitation.repeat.range"),
    );
    await shoot("repeat");
    await press(t("recitation.repeat.apply"), t("common.back"));
    await shoot("bar");
    await press(t("recitation.downloads.title"), t("recitation.downloads.all"));
    await shoot("downloads");
  },

  async qibla({ t, open, press, shoot }) {
    const states = {
      turn: {},
      aligned: { heading: "98" },
      calibrate: { interference: "80", location: "askable" },
      "no-compass": { compass: "0", location: "denied" },
      kaaba: { at: "21.4226,39.8263", zone: "Asia/Riyadh" },
    };
    for (const [name, parameters] of Object.entries(states)) {
      await open(parameters);
      await press(t("common.tabs.qibla"));
      await shoot(name);
    }
  },

  async adhkar({ t, open, press, shoot, shootWhole }) {
    await open();
    await press(t("common.tabs.adhkar"));
    await shoot("categories");
    await press(new RegExp(`^${t("adhkar.categories.morning")},`));
    await shootWhole("morning");
    await press(t("common.back"), new RegExp(`^${t("adhkar.categories.travel")},`));
    await shoot("travel");
  },

  async more({ t, open, press, shoot, shootWhole }) {
    await open();
    await press(t("common.tabs.more"));
    await shootWhole("menu");
    await press(t("more.privacy.title"));
    await shoot("privacy");
    await press(t("common.back"), t("more.about.title"));
    await shootWhole("about");
  },
};
