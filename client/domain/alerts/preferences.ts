import { z } from "zod";
import type { Sound } from "@/types/catalog";
import { PRAYERS, type Prayer } from "@/types/prayer";
import { recordOf } from "../records";

export const REMINDER_MINUTES = [0, 5, 10, 15];

const prayerSchema = z.object({
  enabled: z.boolean().catch(true),
  audio: z.boolean().catch(true),
  /** Null until the user chooses. */
  soundId: z.string().nullable().catch(null),
});

export const alertPreferencesSchema = z.object({
  ...recordOf(PRAYERS, () => prayerSchema.catch(() => prayerSchema.parse({}))),
  reminderMinutes: z
    .number()
    .refine((minutes) => REMINDER_MINUTES.includes(minutes))
    .catch(0),
});

export type PrayerAlertPreference = z.infer<typeof prayerSchema>;
export type AlertPreferences = z.infer<typeof alertPreferencesSchema>;

export function wantsAlerts(preferences: AlertPreferences): boolean {
  return PRAYERS.some((prayer) => preferences[prayer].enabled);
}

/** The prayer's default comes first. The Fajr adhan has words that no other prayer's has. */
export function soundsFor(prayer: Prayer, sounds: readonly Sound[]): Sound[] {
  const general = sounds.filter(({ fajrOnly }) => !fajrOnly);
  return prayer === "fajr" ? [...sounds.filter(({ fajrOnly }) => fajrOnly), ...general] : general;
}

/** A sound that is no longer bundled falls back to the default. */
export function chosenSound(
  prayer: Prayer,
  preferences: AlertPreferences,
  sounds: readonly Sound[],
): Sound {
  const offered = soundsFor(prayer, sounds);
  const sound = offered.find(({ id }) => id === preferences[prayer].soundId) ?? offered[0];
  if (!sound) throw new Error("No sound is bundled");
  return sound;
}
