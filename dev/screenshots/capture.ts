import { parseArgs } from "node:util";
import type { Browser } from "playwright-core";
import { surahName } from "@/domain/quran/names";
import { createI18n } from "@/i18n/createI18n";
import { LANGUAGE_TAGS } from "@/i18n/languages";
import { forEachAtOnce } from "@/services/queue";
import { LANGUAGES, type Language } from "@/types/language";
import { launchChromium } from "../../scripts/chromium";
import { runCommand } from "../../scripts/runCommand";
import { press } from "../driver";
import { servePreview } from "../servePreview";
import { TOURS } from "./tours";

const PALETTES = {
  light: { theme: "light", now: "2027-01-14T14:10:00Z" },
  dark: { theme: "dark", now: "2027-01-14T14:10:00Z" },
  "ramadan-light": { theme: "light", now: "2027-02-12T16:40:00Z" },
  "ramadan-dark": { theme: "dark", now: "2027-02-12T16:40:00Z" },
};
const SIZES = { "390x844": { width: 390, height: 844 }, "320x568": { width: 320, height: 568 } };
const SETTLE_MS = 700;
const PAGES_AT_ONCE = 4;

interface Shoot {
  language: Language;
  palette: keyof typeof PALETTES;
  size: keyof typeof SIZES;
  tour: string;
}

async function capture(
  browser: Browser,
  url: string,
  { language, palette, size, tour }: Shoot,
): Promise<void> {
  const page = await browser.newPage({ viewport: SIZES[size] });

  async function shoot(name: string): Promise<void> {
    await page.waitForTimeout(SETTLE_MS);
    await page.screenshot({
      path: `screenshots/${size}/${language}-${palette}/${tour}-${name}.png`,
    });
  }

  await TOURS[tour]?.({
    page,
    shoot,
    t: createI18n().getFixedT(LANGUAGE_TAGS[language]),
    surahName: (surah) => surahName(surah, language),
    press: (...names) => press(page, ...names),
    async open(parameters) {
      await page.goto(
        `${url}/?${new URLSearchParams({ onboarded: "1", lang: language, ...PALETTES[palette], ...parameters })}`,
      );
      await page.getByTestId("app").waitFor();
    },
    async shootWhole(name) {
      await shoot(name);
      await page.mouse.move(SIZES[size].width / 2, SIZES[size].height / 2);
      await page.mouse.wheel(0, 100_000);
      await shoot(`${name}-end`);
    },
  });
  await page.close();
}

/** The choices that a comma-separated option names, or all of them. */
function pick<Choice extends string>(
  choices: readonly Choice[],
  option: string | undefined,
): Choice[] {
  const unknown = option?.split(",").find((name) => !choices.some((choice) => choice === name));
  if (unknown) throw new Error(`"${unknown}" is not one of: ${choices.join(", ")}.`);
  return choices.filter((choice) => option?.split(",").includes(choice) ?? true);
}

runCommand(async () => {
  const text = { type: "string" } as const;
  const { values } = parseArgs({ options: { lang: text, palette: text, size: text, tour: text } });
  const shoots = pick(LANGUAGES, values.lang).flatMap((language) =>
    pick(Object.keys(PALETTES) as Shoot["palette"][], values.palette).flatMap((palette) =>
      pick(Object.keys(SIZES) as Shoot["size"][], values.size).flatMap((size) =>
        pick(Object.keys(TOURS), values.tour).map((tour) => ({ language, palette, size, tour })),
      ),
    ),
  );

  const preview = await servePreview();
  const browser = await launchChromium();
  let done = 0;
  try {
    await forEachAtOnce(shoots, PAGES_AT_ONCE, async (shoot) => {
      await capture(browser, preview.url, shoot);
      console.log(`[${++done}/${shoots.length}] ${Object.values(shoot).join(" ")}`);
    });
  } finally {
    await browser.close();
    preview.close();
  }
});
