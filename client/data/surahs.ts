import type { Surah } from "@/types/quran";
import surahs from "../../assets/generated/surahs.json";

export const SURAHS = surahs as readonly Surah[];

export function getSurah(number: number): Surah {
  const surah = SURAHS[number - 1];
  if (!surah) throw new RangeError(`There is no surah ${number}.`);
  return surah;
}
