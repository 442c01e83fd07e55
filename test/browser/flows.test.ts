import { afterEach, beforeAll, beforeEach, expect, test } from "vitest";
import type { Browser, Page } from "playwright-core";
import { CATALOG } from "@/data/catalog";
import { control, press } from "../../dev/driver";
import { launchChromium } from "../../scripts/chromium";
import { PREVIEW_URL } from "./serve";

const ENGLISH = "onboarded=1&lang=en";
/** Past the reader's settling and its save on scroll stop. */
const STILL_MS = 1500;
let browser: Browser;
let page: Page;
let faults: string[];

beforeAll(async () => {
  browser = await launchChromium();
  return () => browser.close();
});

beforeEach(async () => {
  faults = [];
  page = await browser.newPage({ viewport: { width: 390, height: 844 } });
  page.setDefaultTimeout(60_000);
  page.on("pageerror", (error) => faults.push(String(error)));
  page.on("console", (message) => message.type() === "error" && faults.push(message.text()));
  page.on("request", (request) => {
    if (/^https?:\/\/(?!localhost:)/.test(request.url())) faults.push(request.url());
  });
});

afterEach(async () => {
  await page.close();
  expect(faults).toEqual([]);
});

const open = (parameters: string) =>
  page.goto(`${PREVIEW_URL}/?now=2027-01-15T10:00:00Z&${parameters}`);
const eventually = (read: () => Promise<unknown>) => expect.poll(read, { timeout: 30_000 });
const expectText = (text: string) =>
  eventually(() =>
    page.getByText(text, { exact: true }).filter({ visible: true }).count(),
  ).toBeGreaterThan(0);

async function openReference(reference: string) {
  await press(page, "Quran");
  await page.getByRole("searchbox").fill(reference);
  await press(page, new RegExp(` ${reference}$`));
}

async function distanceFromTop(ayah: number) {
  const [list, row] = await Promise.all([
    page.getByTestId("ayahs").boundingBox(),
    control(page, `Ayah ${ayah}`).boundingBox(),
  ]);
  return Math.abs(row!.y - list!.y);
}

test("a new user goes through onboarding to the official times, in Portuguese", async () => {
  await open("");
  await press(
    page,
    "Continuar",
    "Não",
    "Permitir notificações",
    "Permitir alarmes exatos",
    "Permitir localização",
  );
  await expectText("Calendário oficial");
});

test("the hero and six rows fit above the tab bar, with room for a notch and a home bar", async () => {
  await open(ENGLISH);
  await expectText("Official calendar");
  const [isha, tabs] = await Promise.all([
    control(page, /^Isha, /).boundingBox(),
    page.getByRole("tablist").boundingBox(),
  ]);
  expect(tabs!.y - isha!.y - isha!.height).toBeGreaterThanOrEqual(47 + 34);
});

test("Arabic flips the layout without a reload", async () => {
  await open(ENGLISH);
  await press(page, "More", "Language", "العربية");
  expect((await control(page, "الصلاة").boundingBox())!.x).toBeGreaterThan(290);
});

test.each([
  [2, 282],
  [7, 200],
  [26, 150],
])("the reader opens exactly at %i:%i", async (surah, ayah) => {
  await open(ENGLISH);
  await openReference(`${surah}:${ayah}`);
  await page.waitForTimeout(STILL_MS);
  await eventually(() => distanceFromTop(ayah)).toBeLessThan(3);
});

test("a place that was scrolled to survives a reload", async () => {
  await open(ENGLISH);
  await openReference("18:44");
  await eventually(() => distanceFromTop(44)).toBeLessThan(3);
  await page.waitForTimeout(STILL_MS);
  await page.mouse.wheel(0, await distanceFromTop(45));
  await page.waitForTimeout(STILL_MS);
  await page.reload();
  await press(page, "Quran");
  await expectText("Al-Kahf 18:45");
});

test("the largest size keeps the reader at its ayah", async () => {
  await open(ENGLISH);
  await openReference("18:45");
  await press(page, "Quran settings", ...Array(6).fill("Increase: Text size"), "Back");
  await page.waitForTimeout(STILL_MS);
  expect(await distanceFromTop(45)).toBeLessThan(3);
});

test.runIf(CATALOG.riwayat.includes("warsh"))(
  "a bookmark at Hafs 18:45 is 18:44 in Warsh",
  async () => {
    await open(ENGLISH);
    await openReference("18:45");
    await press(page, "Ayah 45", "Bookmark", "Quran settings", "Riwaya", "Warsh", "Back", "Back");
    await press(page, "Clear the search", "Bookmarks", "Al-Kahf 18:44");
    await eventually(() => distanceFromTop(44)).toBeLessThan(3);
  },
);

test.runIf(CATALOG.translations.some(({ id }) => id === "pt-nasr"))(
  "Nasr's footnotes open on tap",
  async () => {
    await open("onboarded=1");
    await press(page, "Alcorão", "Al-Fatiha");
    await page.getByText("[1]", { exact: true }).first().click();
    await eventually(() => page.getByRole("heading", { name: "Notas do tradutor" }).count()).toBe(
      1,
    );
  },
);

test("the reader follows a streamed recitation", async () => {
  await open(ENGLISH);
  await openReference("2:255");
  await press(page, "Listen to the recitation");
  await expectText("Al-Baqarah 2:257");
  await eventually(() => distanceFromTop(257)).toBeLessThan(3);
});

test("a downloaded surah plays offline", async () => {
  await open(ENGLISH);
  await press(page, "Quran", "Downloads", "Download Al-Fatiha");
  await expectText("1 of 114 surahs");
  await page.waitForTimeout(STILL_MS);
  await open(`${ENGLISH}&online=0`);
  await press(page, "Quran", "Al-Fatiha", "Listen to the recitation");
  await expectText("Al-Fatiha 1:3");
});

test("the way back to the recitation lands on its ayah", async () => {
  await open(ENGLISH);
  await openReference("18:10");
  await press(page, "Listen to the recitation", "Pause");
  await page.waitForTimeout(STILL_MS);
  await page.mouse.move(200, 400);
  await page.mouse.wheel(0, 3000);
  await press(page, "Back to the recitation");
  await eventually(() => distanceFromTop(10)).toBeLessThan(44);
});

test("a finished dhikr brings the next into view", async () => {
  await open(ENGLISH);
  await press(page, "Adhkar", /^Travel/);
  const cards = page.getByTestId(/^travel\./);
  await cards.first().click();
  await eventually(async () => (await cards.nth(1).boundingBox())!.y).toBeLessThan(160);
});
