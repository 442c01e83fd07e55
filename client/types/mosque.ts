import type { Language } from "./language";
import type { Place } from "./place";
import type { TimeOfDay } from "./prayer";
import type { Reciter } from "./recitation";

export interface MosqueCalculation {
  /** Degrees below the horizon. */
  fajrAngle: number;
  isha: { angle: number } | { minutesAfterSunset: number };
  /** Minutes added to the astronomical times. */
  adjustments: Partial<Record<TimeOfDay, number>>;
}

export interface Mosque extends Place {
  city: Record<Language, string>;
  calculation: MosqueCalculation;
  /** The first is the default. */
  reciters: [Reciter, ...Reciter[]];
  name?: string;
  address?: string;
  phone?: string;
  email?: string;
  website?: string;
  /** Where usage events are posted, with consent. Without it nothing is sent. */
  analyticsUrl?: string;
}

export interface AppConfig {
  mosque: Mosque;
  /** The mosque's media storage. Without it times are calculated and there is no recitation. */
  mediaUrl?: string;
}
