import path from "node:path";
import { MINARET } from "@/components/pictures/minaret";
import { GRID, type Shape } from "@/components/pictures/shapes";
import { PICTURE_COLORS } from "@/constants/pictureColors";
import { PALETTES } from "@/constants/theme";
import { launchChromium } from "../chromium";

interface Icon {
  name: string;
  pixels: number;
  /** The share of the icon's side that the mark takes. */
  scale: number;
  markup: string;
  background?: string;
}

const FOLDER = path.join(__dirname, "../../assets/icons");

// Android keeps only a circle of 66 in an adaptive icon's 108, and the mark's corners must fit it.
const ADAPTIVE_SCALE = 0.48;

const mark = toMarkup(MINARET, (color) => color);
const stencil = toMarkup(MINARET, (color) => (color === PICTURE_COLORS.night ? "black" : "white"));
const silhouette = `<mask id="stencil">${stencil}</mask>
  <rect width="${GRID}" height="${GRID}" fill="white" mask="url(#stencil)"/>`;

const ICONS: Icon[] = [
  { name: "icon", pixels: 1024, scale: 0.76, markup: mark, background: PALETTES.light.primary },
  { name: "adaptive-foreground", pixels: 1024, scale: ADAPTIVE_SCALE, markup: mark },
  { name: "adaptive-monochrome", pixels: 1024, scale: ADAPTIVE_SCALE, markup: silhouette },
  // Android 12 and later crop the splash picture to a circle too.
  { name: "splash", pixels: 1024, scale: 0.8, markup: mark },
  { name: "notification", pixels: 96, scale: 1, markup: silhouette },
];

function toMarkup(shapes: Shape[], recolor: (color: string) => string): string {
  const paint = (color = "none"): string => (color === "none" ? color : recolor(color));
  return shapes
    .map(
      ({ d, fill, stroke, strokeWidth = 0, transform = "" }) =>
        `<path d="${d}" fill="${paint(fill)}" stroke="${paint(stroke)}"
          stroke-width="${strokeWidth}" transform="${transform}"/>`,
    )
    .join("");
}

function toPage({ scale, markup, background = "transparent" }: Icon): string {
  const side = GRID / scale;
  const left = (GRID - side) / 2;
  // The mark is heavier at its foot, so it looks centred when a little above the middle.
  const top = left * 0.93;
  return `<body style="margin: 0; background: ${background}">
    <svg viewBox="${left} ${top} ${side} ${side}" display="block"
      stroke-linecap="round" stroke-linejoin="round">${markup}</svg>`;
}

async function renderIcons(): Promise<void> {
  const browser = await launchChromium();
  try {
    for (const icon of ICONS) {
      const page = await browser.newPage({ viewport: { width: icon.pixels, height: icon.pixels } });
      await page.setContent(toPage(icon));
      const file = path.join(FOLDER, `${icon.name}.png`);
      await page.screenshot({ path: file, omitBackground: !icon.background });
      console.log(`Wrote ${path.relative(process.cwd(), file)}`);
    }
  } finally {
    await browser.close();
  }
}

void renderIcons();
