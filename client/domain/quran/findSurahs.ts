import { SURAHS } from "@/data/surahs";
import type { Surah } from "@/types/quran";
import { lazy } from "../memoize";
import { fold } from "./fold";
import { parseQuery, withoutArticles } from "./query";

export interface SurahMatch {
  surah: Surah;
  /** Set when the query is a reference, such as "2:255" or "baqarah 255". */
  ayah: number | null;
}

interface NameKeys {
  sounds: string[];
  spellings: string[];
}

/** No name or reference is longer. */
const MAX_NAME_LENGTH = 60;
const WORD_FOR_SURAH = /^(surah?|surata?|sourate|سوره)( |$)/;
const TRANSLITERATED_ARTICLE = /^[ae](l|[dnrstz]|[dst]h) /;

/** Names and spellings in common use that the mushaf doesn't print. */
const OTHER_NAMES: Record<number, string[]> = {
  9: ["براءة"],
  17: ["Bani Israil"],
  36: ["ياسين"],
  55: ["Rehman"],
  67: ["تبارك", "Tabarak"],
  78: ["عم", "Amma"],
  94: ["الانشراح", "Inshirah"],
  111: ["Lahab"],
};

const keyedSurahs = lazy(() => SURAHS.map((surah) => ({ surah, keys: keysOf(surah) })));

/** Finds surahs by name, meaning, number or reference, closest first. */
export function findSurahs(input: string, ayahCount: (surah: number) => number): SurahMatch[] {
  if (input.length > MAX_NAME_LENGTH) return [];
  const { words, numbers } = parseQuery(input);
  const name = fold(words).replace(WORD_FOR_SURAH, "");
  const surahs = name ? findByName(name) : SURAHS.filter(({ number }) => number === numbers[0]);
  const ayah = (name ? numbers.at(-1) : numbers[1]) ?? null;
  return surahs
    .filter(({ number }) => numbers.length < 2 || number === numbers[0])
    .filter(({ number }) => ayah === null || (ayah >= 1 && ayah <= ayahCount(number)))
    .map((surah) => ({ surah, ayah }));
}

function findByName(name: string): Surah[] {
  const sound = soundOf(name.replace(TRANSLITERATED_ARTICLE, ""));
  const spelling = spellingOf(name);
  return keyedSurahs()
    .map(({ surah, keys }) => ({
      surah,
      score: Math.max(closeness(keys.sounds, sound), closeness(keys.spellings, spelling)),
    }))
    .filter(({ score }) => score > 0)
    .sort((one, other) => other.score - one.score || one.surah.number - other.surah.number)
    .map(({ surah }) => surah);
}

function keysOf(surah: Surah): NameKeys {
  const name = fold(surah.name);
  const arabicName = fold(surah.arabicName);
  const others = [...Object.values(surah.meaning), ...(OTHER_NAMES[surah.number] ?? [])].map(fold);
  // Ar-Rahman is also typed Rahman and Alrahman.
  const variants = ["", "al"].map((article) => name.replace(TRANSLITERATED_ARTICLE, article));
  return {
    sounds: [name, ...variants].map(soundOf),
    spellings: [arabicName, ...[arabicName, ...others].map(spellingOf)],
  };
}

function spellingOf(folded: string): string {
  return withoutArticles(folded).join(" ");
}

/** Evens out the ways to write a name in Latin letters: Yasin, Ya-Seen and Yassine are one. */
function soundOf(folded: string): string {
  return folded
    .replace(/ /g, "")
    .replace(/ne$/, "n")
    .replace(/ch|x/g, "sh")
    .replace(/[qc]/g, "k")
    .replace(/[ey]/g, "i")
    .replace(/[ow]/g, "u")
    .replace(/(.)\1+/g, "$1")
    .replace(/(..a)h$/, "$1");
}

function closeness(keys: string[], wanted: string): number {
  if (wanted === "") return 0;
  if (keys.includes(wanted)) return 3;
  if (keys.some((key) => key.startsWith(wanted))) return 2;
  return keys.some((key) => key.includes(` ${wanted}`)) ? 1 : 0;
}
