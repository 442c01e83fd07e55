import { getSurah } from "@/data/surahs";
import type { Language } from "@/types/language";
import type { AyahRange, AyahReference } from "@/types/quran";
import type { Reciter } from "@/types/recitation";

export function surahName(surah: number, language: Language): string {
  const { name, arabicName } = getSurah(surah);
  return language === "ar" ? arabicName : name;
}

/** "Al-Baqara 2:253–254". An unnumbered basmala has only its surah's name. */
export function citeAyahs(surah: number, { first, last }: AyahRange, language: Language): string {
  const name = surahName(surah, language);
  if (last === 0) return name;
  return `${name} ${surah}:${first === last ? first : `${first}–${last}`}`;
}

export function citeAyah({ surah, ayah }: AyahReference, language: Language): string {
  return citeAyahs(surah, { first: ayah, last: ayah }, language);
}

export function reciterName(reciter: Reciter, language: Language): string {
  return language === "ar" ? reciter.arabicName : reciter.displayName;
}
