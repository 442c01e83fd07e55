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
  reciters: [
    {
      id: "alafasy",
      displayName: "Mishary Alafasy",
      arabicName: "مشاري العفاسي",
      audioBasePath: "audio/alafasy",
      basmalaFile: "001001.mp3",
      riwaya: "hafs",
    },
    {
      id: "husary",
      displayName: "Mahmoud Khalil al-Husary",
      arabicName: "محمود خليل الحصري",
      audioBasePath: "audio/husary",
      basmalaFile: "001001.mp3",
      riwaya: "hafs",
    },
    {
      id: "abdulbasit",
      displayName: "Abdul Basit Abdus Samad",
      arabicName: "عبد الباسط عبد الصمد",
      audioBasePath: "audio/abdulbasit",
      basmalaFile: "001001.mp3",
      riwaya: "hafs",
    },
    {
      id: "minshawi",
      displayName: "Muhammad Siddiq al-Minshawi",
      arabicName: "محمد صديق المنشاوي",
      audioBasePath: "audio/minshawi",
      basmalaFile: "001001.mp3",
      riwaya: "hafs",
    },
    {
      id: "sudais",
      displayName: "Abdurrahman as-Sudais",
      arabicName: "عبد الرحمن السديس",
      audioBasePath: "audio/sudais",
      basmalaFile: "001001.mp3",
      riwaya: "hafs",
    },
  ],
};
