import { copyFileSync, readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { describe, expect, test, vi } from "vitest";
import { createFakePhone } from "../../../../test/fakes/fakePhone";
import { createSqliteFile } from "../../../../test/fakes/sqliteFile";
import { NOW, startOn } from "../../../../test/support/startOn";
import { MIGRATIONS } from "../migrations";
import { openDatabase } from "../openDatabase";

function failStatement(number: number) {
  let count = 0;
  return () => {
    if (++count === number) throw new Error("database or disk is full");
  };
}

const STATEMENTS = Array.from({ length: 3 + 3 * MIGRATIONS.length }, (_, index) => index + 1);

test.each(STATEMENTS)(
  "after a failure at statement %i of migrating, the next start completes it",
  async (number) => {
    const file = createSqliteFile();
    file.beforeStatement = failStatement(number);
    await expect(openDatabase(file)).rejects.toThrow("full");

    const { database, wasSetAside } = await openDatabase(file);
    expect(wasSetAside).toBe(false);
    expect(await database.all("PRAGMA user_version")).toEqual([
      { user_version: MIGRATIONS.length },
    ]);
  },
);

test("a damaged database is set aside whole", async () => {
  const file = createSqliteFile();
  const damaged = readFileSync("test/fixtures/release-1.0.0.db").fill(7, 4096, 8192);
  writeFileSync(file.path, damaged);
  expect((await openDatabase(file)).wasSetAside).toBe(true);
  expect(readFileSync(join(file.path, "../damaged.db")).equals(damaged)).toBe(true);
});

test("one bad stored value takes its default and leaves the rest", async () => {
  const phone = createFakePhone();
  const { settings, database } = await startOn(phone);
  await settings.update({ language: "fr", madhab: "hanafi" });
  await database.run("UPDATE preferences SET value = '{' WHERE key = 'settings.madhab'");
  expect((await startOn(phone)).settings.getState()).toMatchObject({
    language: "fr",
    madhab: "shafi",
  });
});

test("a change that failed to save goes with the next", async () => {
  const phone = createFakePhone();
  const { settings } = await startOn(phone);
  phone.databaseFile.beforeStatement = failStatement(1);
  await settings.update({ language: "fr" });
  await settings.update({ theme: "dark" });
  expect((await startOn(phone)).settings.getState()).toMatchObject({
    language: "fr",
    theme: "dark",
  });
});

test("outside text stays text", async () => {
  const phone = createFakePhone();
  const dismissedNotices = ["'); DROP TABLE preferences; --"];
  await (await startOn(phone)).settings.update({ dismissedNotices });
  expect((await startOn(phone)).settings.getState()).toMatchObject({ dismissedNotices });
});

describe("the database of release 1.0.0", () => {
  function start() {
    vi.useFakeTimers({ now: NOW });
    const phone = createFakePhone();
    copyFileSync("test/fixtures/release-1.0.0.db", phone.databaseFile.path);
    return startOn(phone);
  }

  test("keeps its settings", async () => {
    expect((await start()).settings.getState()).toMatchObject({
      onboarded: true,
      language: "fr",
      theme: "dark",
      source: "calculated",
      method: "karachi",
      madhab: "hanafi",
      offsets: { fajr: -2, dhuhr: 0, asr: 0, maghrib: 3, isha: 10 },
      hijriAdjust: -1,
      analyticsConsent: false,
      keepMosqueTimes: true,
      dismissedNotices: ["2027-01-10 tarawih"],
    });
  });

  test("keeps its alert preferences", async () => {
    expect((await start()).alerts.preferences.getState()).toMatchObject({
      fajr: { soundId: "chime" },
      dhuhr: { audio: false },
      asr: { enabled: false },
      reminderMinutes: 10,
    });
  });

  test("keeps its Quran choices", async () => {
    expect((await start()).quran.getState()).toMatchObject({
      translationId: "en-pickthall",
      reciter: { id: "husary" },
      fontSize: 34,
    });
  });

  test("keeps its bookmarks and progress", async () => {
    const { quran } = await start();
    await quran.load();
    const places = [
      { riwaya: "warsh", surah: 18, ayah: 44 },
      { riwaya: "hafs", surah: 2, ayah: 255 },
    ];
    expect(quran.bookmarks.getState().bookmarks).toMatchObject(places);
    expect(quran.progress.getState().places).toEqual(places);
  });

  test("keeps its adhkar", async () => {
    const { adhkar } = await start();
    await adhkar.load();
    expect(adhkar.getState().counts).toEqual({ "morning.useful-knowledge": 1 });
    expect(adhkar.readingAids.getState().transliteration).toBe(false);
  });
});
