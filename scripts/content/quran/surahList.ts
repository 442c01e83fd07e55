import {
  quran as hafsFacts,
  surahNamesEn,
  surahNamesFr,
  type Surah as SurahNumber,
} from "quran-meta";
import type { Credit } from "@/types/catalog";
import type { Surah } from "@/types/quran";
import type { Part } from "../output";
import portugueseMeanings from "./surahMeanings.pt.json";
import { SURAH_NUMBERS } from "./verses";

/** quran-meta vowels its Arabic names only in part. */
const VOWEL_MARKS = /[\u064B-\u0653\u0670]/g;

const CORRECTIONS: Record<number, Partial<Surah>> = {
  3: { name: "Ali 'Imran" }, // Its "Al" means family, and is no article.
  42: { arabicName: "الشورى" }, // quran-meta ends it in a dotted yeh.
};

const CREDIT: Credit = {
  kind: "text",
  title: {
    pt: "Nomes das suras (em português, traduzidos por um modelo de IA)",
    en: "Surah names (the Portuguese is model-translated)",
    ar: "أسماء السور (البرتغالية بترجمة نموذج ذكاء اصطناعي)",
    fr: "Noms des sourates (en portugais, traduits par un modèle d’IA)",
  },
  credit: "quran-meta, Quran Center",
  licence: "MIT",
  link: "https://github.com/quran-center/quran-meta",
};

export function buildSurahList(): Part {
  return {
    files: { "surahs.json": JSON.stringify(SURAH_NUMBERS.map(toSurah)) },
    credits: [CREDIT],
  };
}

function toSurah(number: SurahNumber): Surah {
  const { name: arabicName, isMeccan } = hafsFacts.getSurahMeta(number);
  const [, en] = surahNamesEn[number] ?? [];
  // The French list has the more regular transliteration: "An Nûr" against "An-Noor".
  const [transliteration, fr] = surahNamesFr[number] ?? [];
  if (!transliteration || !en || !fr)
    throw new Error(`quran-meta has no name for surah ${number}.`);
  return {
    number,
    arabicName: arabicName.replace(VOWEL_MARKS, ""),
    name: transliteration.normalize("NFD").replace(/\p{M}/gu, "").replace(" ", "-"),
    meaning: { pt: portugueseMeanings[number], en, fr },
    revelation: isMeccan ? "meccan" : "medinan",
    ...CORRECTIONS[number],
  };
}
