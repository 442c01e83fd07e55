import { z } from "zod";
import type { Wording } from "@/types/adhkar";
import type { Language } from "@/types/language";

export const READING_AIDS = ["transliteration", "translation"] as const;
export type ReadingAid = (typeof READING_AIDS)[number];

/** Null until the user chooses, so that the default can follow the language. */
const choice = z.boolean().nullable().catch(null);

export const readingAidsSchema = z.object({ transliteration: choice, translation: choice });
export type ReadingAidChoices = z.infer<typeof readingAidsSchema>;

export function isAidShown(chosen: boolean | null, language: Language): boolean {
  return chosen ?? language !== "ar";
}

/** A reader of Arabic who asks for a translation gets it in the app's default language. */
export function translationOf({ translations }: Wording, language: Language): string {
  return translations[language === "ar" ? "pt" : language];
}
