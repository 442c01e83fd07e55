import type { Direction, Language } from "@/types/language";

/** Plain "pt" is Brazilian, which treats 0 as singular. */
export const LANGUAGE_TAGS: Record<Language, string> = {
  pt: "pt-PT",
  en: "en",
  ar: "ar",
  fr: "fr",
};

/** Each in its own language, so that anyone can find theirs. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  pt: "Português",
  en: "English",
  ar: "العربية",
  fr: "Français",
};

export function directionOf(language: Language): Direction {
  return language === "ar" ? "rtl" : "ltr";
}
