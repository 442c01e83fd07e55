import type { Mosque } from "@/types/mosque";

/** The one file that describes the mosque. See docs/mosque-setup.md. */
export const MOSQUE: Mosque = {
  city: { pt: "Lisboa", en: "Lisbon", ar: "لشبونة", fr: "Lisbonne" },
  coordinates: { latitude: 38.7356, longitude: -9.1586 },
  timeZone: "Europe/Lisbon",
  calculation: {
    fajrAngle: 18,
    isha: { minutesAfterSunset: 81 },
    adjustments: { dhuhr: 6, maghrib: 4 },
  },
};
