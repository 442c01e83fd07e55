import { z } from "zod";
import type { Catalog } from "@/types/catalog";
import type { Language } from "@/types/language";
import type { Mosque } from "@/types/mosque";
import { RIWAYAT, type Edition } from "@/types/quran";
import type { Reciter } from "@/types/recitation";
import { defaultTranslationId } from "./translations";

export const FONT_SIZE = { min: 18, max: 40, initial: 28 };

export const quranPreferencesSchema = z.object({
  riwaya: z.enum(RIWAYAT).catch("hafs"),
  /** Null is no translation. Until the user chooses, it follows the language. */
  translationId: z.string().nullable().optional().catch(undefined),
  reciterId: z.string().optional().catch(undefined),
  fontSize: z.number().int().min(FONT_SIZE.min).max(FONT_SIZE.max).catch(FONT_SIZE.initial),
});

export type QuranPreferences = z.infer<typeof quranPreferencesSchema>;

export interface QuranChoices extends Edition {
  reciter: Reciter;
  fontSize: number;
}

/** The preferences in effect: a default stands in for whatever this release doesn't have. */
export function resolveChoices(
  { riwaya, translationId, reciterId, fontSize }: QuranPreferences,
  language: Language,
  { riwayat, translations }: Catalog,
  reciters: Mosque["reciters"],
): QuranChoices {
  const chosen = translations.find(({ id }) => id === translationId)?.id;
  return {
    riwaya: riwayat.includes(riwaya) ? riwaya : "hafs",
    translationId:
      translationId === null ? null : (chosen ?? defaultTranslationId(translations, language)),
    reciter: reciters.find(({ id }) => id === reciterId) ?? reciters[0],
    fontSize,
  };
}
