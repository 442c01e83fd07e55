import type { TextStyle } from "react-native";

export interface Palette {
  isDark: boolean;
  screen: string;
  card: string;
  /** Tracks, chips and inputs that sit inside a card. */
  inset: string;
  border: string;
  text: string;
  textSecondary: string;
  primary: string;
  onPrimary: string;
  /** A faint wash over a card, kept opaque so that its contrast can be tested. */
  primaryTint: string;
  hero: string;
  heroChip: string;
  onHero: string;
  onHeroSecondary: string;
  heroAccent: string;
  /** For ornaments only: too pale for text on a light card. */
  gold: string;
  goldText: string;
  goldTint: string;
  suhoor: string;
  /** Iftar and warnings. */
  warning: string;
  warningTint: string;
  error: string;
  errorTint: string;
  /** The outline of a control that is off. */
  control: string;
  switchThumb: string;
  scrim: string;
  shadow: string;
}

export type Tone = Exclude<keyof Palette, "isDark">;

const light: Palette = {
  isDark: false,
  screen: "#F9FAFB",
  card: "#FFFFFF",
  inset: "#F3F4F6",
  border: "#E5E7EB",
  text: "#1F2937",
  textSecondary: "#5B6472",
  primary: "#047857",
  onPrimary: "#FFFFFF",
  primaryTint: "#E6F2EE",
  hero: "#047857",
  heroChip: "#036449",
  onHero: "#FFFFFF",
  onHeroSecondary: "#D9F5E9",
  heroAccent: "#FDEBA5",
  gold: "#D4AF37",
  goldText: "#8A6A12",
  goldTint: "#FBF7EB",
  suhoor: "#7C3AED",
  warning: "#B45309",
  warningTint: "#FFF7E6",
  error: "#B91C1C",
  errorTint: "#FEF2F2",
  control: "#8A93A1",
  switchThumb: "#FFFFFF",
  scrim: "#11182799",
  shadow: "#00000014",
};

const dark: Palette = {
  isDark: true,
  screen: "#111827",
  card: "#1F2937",
  inset: "#374151",
  border: "#374151",
  text: "#ECEDEE",
  textSecondary: "#B0B7C3",
  primary: "#34D399",
  onPrimary: "#111827",
  primaryTint: "#1E3C41",
  hero: "#1F2937",
  heroChip: "#374151",
  onHero: "#ECEDEE",
  onHeroSecondary: "#B0B7C3",
  heroAccent: "#D4AF37",
  gold: "#D4AF37",
  goldText: "#D4AF37",
  goldTint: "#353937",
  suhoor: "#A78BFA",
  warning: "#FBBF24",
  warningTint: "#3A3527",
  error: "#F87171",
  errorTint: "#3B2630",
  control: "#7B8595",
  switchThumb: "#FFFFFF",
  scrim: "#000000B3",
  shadow: "#00000066",
};

const ramadanLight: Palette = {
  ...light,
  screen: "#FBF8F1",
  inset: "#F7F3EA",
  border: "#E9E1CF",
  primary: "#5B21B6",
  primaryTint: "#EFE9F8",
  hero: "#4C1D95",
  heroChip: "#6338A3",
  onHeroSecondary: "#E4DAFA",
  heroAccent: "#FBBF24",
};

const ramadanDark: Palette = {
  ...dark,
  screen: "#15102B",
  card: "#231B45",
  inset: "#352B61",
  border: "#3B3169",
  primary: "#FBBF24",
  primaryTint: "#30255F",
  hero: "#231B45",
  heroChip: "#352B61",
  heroAccent: "#FBBF24",
  goldTint: "#382D43",
  warningTint: "#3A2C30",
};

export const PALETTES = { light, dark, ramadanLight, ramadanDark };

export const SPACING = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
  xxxl: 32,
  huge: 48,
} as const;

export const RADIUS = { xs: 8, sm: 12, md: 18, lg: 24, xl: 30, full: 999 } as const;

export const SIZE = {
  gutter: 16,
  touchTarget: 44,
  input: 48,
  button: 52,
  header: 64,
  tabBar: 64,
} as const;

export const TYPOGRAPHY = {
  display: { fontSize: 40, lineHeight: 46, fontWeight: "800" },
  title: { fontSize: 28, lineHeight: 36, fontWeight: "700" },
  heading: { fontSize: 24, lineHeight: 32, fontWeight: "700" },
  time: { fontSize: 22, lineHeight: 28, fontWeight: "700" },
  subheading: { fontSize: 20, lineHeight: 28, fontWeight: "600" },
  lead: { fontSize: 18, lineHeight: 25, fontWeight: "600" },
  bodyStrong: { fontSize: 16, lineHeight: 22, fontWeight: "600" },
  body: { fontSize: 16, lineHeight: 24 },
  smallStrong: { fontSize: 14, lineHeight: 20, fontWeight: "600" },
  small: { fontSize: 14, lineHeight: 20 },
  captionStrong: { fontSize: 12, lineHeight: 16, fontWeight: "600" },
  caption: { fontSize: 12, lineHeight: 16 },
  tiny: { fontSize: 11, lineHeight: 14 },
  label: { fontSize: 12, lineHeight: 16, fontWeight: "700", textTransform: "uppercase" },
} as const satisfies Record<string, TextStyle>;

/** For devotional Arabic and surah names. Quran text uses its riwaya's own font. */
export const ARABIC_FONT = "Amiri";
