import { expect, test } from "vitest";
import { PALETTES, type Tone } from "../theme";

/** Each background, with every colour of text that the app puts on it. */
const TEXT_ON: Partial<Record<Tone, Tone[]>> = {
  screen: ["text", "textSecondary", "primary"],
  card: ["text", "textSecondary", "primary", "goldText", "suhoor", "warning", "error"],
  inset: ["text", "textSecondary"],
  primary: ["onPrimary"],
  primaryTint: ["text", "textSecondary", "primary"],
  hero: ["onHero", "onHeroSecondary", "heroAccent"],
  heroChip: ["onHero", "heroAccent"],
  heroAccent: ["hero"],
  goldTint: ["text", "textSecondary", "primary", "goldText"],
  warningTint: ["text", "warning"],
  errorTint: ["text", "error"],
  text: ["card"],
};

// WCAG 2.2, "relative luminance" and "contrast ratio".
function luminance(hex: string) {
  const [red, green, blue] = [1, 3, 5]
    .map((at) => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(...colors: string[]) {
  const levels = colors.map((color) => luminance(color) + 0.05);
  return Math.max(...levels) / Math.min(...levels);
}

test.each(Object.entries(PALETTES))(
  "all text in the %s palette has a contrast of 4.5",
  (_name, palette) => {
    const tooFaint = Object.entries(TEXT_ON).flatMap(([fill, inks]) =>
      inks
        .filter((ink) => contrast(palette[ink], palette[fill as Tone]) < 4.5)
        .map((ink) => `${ink} on ${fill}`),
    );
    expect(tooFaint).toEqual([]);
  },
);
