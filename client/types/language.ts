export const LANGUAGES = ["pt", "en", "ar", "fr"] as const;
export type Language = (typeof LANGUAGES)[number];

export type Direction = "ltr" | "rtl";
