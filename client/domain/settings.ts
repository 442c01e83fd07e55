import { z } from "zod";
import { LANGUAGES } from "@/types/language";
import { MADHABS, METHODS, PRAYERS, SOURCES } from "@/types/prayer";
import { recordOf } from "./records";

export const THEMES = ["light", "dark", "system"] as const;
export const MAX_OFFSET_MINUTES = 30;
export const MAX_HIJRI_ADJUSTMENT = 2;

const offsetSchema = z.number().int().min(-MAX_OFFSET_MINUTES).max(MAX_OFFSET_MINUTES).catch(0);

/** Every field catches, so a missing or bad stored value takes its default and spares the rest. */
export const settingsSchema = z.object({
  onboarded: z.boolean().catch(false),
  language: z.enum(LANGUAGES).catch("pt"),
  theme: z.enum(THEMES).catch("system"),
  source: z.enum(SOURCES).catch("official"),
  method: z.enum(METHODS).catch("mosque"),
  madhab: z.enum(MADHABS).catch("shafi"),
  offsets: z.object(recordOf(PRAYERS, () => offsetSchema)).catch(recordOf(PRAYERS, () => 0)),
  hijriAdjust: z.number().int().min(-MAX_HIJRI_ADJUSTMENT).max(MAX_HIJRI_ADJUSTMENT).catch(0),
  analyticsConsent: z.boolean().nullable().catch(null),
  /** Chosen while away from the mosque, and forgotten on return. */
  keepMosqueTimes: z.boolean().catch(false),
  dismissedNotices: z.array(z.string()).catch([]),
  /** A damaged database was set aside, and the user has yet to be told. */
  databaseSetAside: z.boolean().catch(false),
});

export type Settings = z.infer<typeof settingsSchema>;
