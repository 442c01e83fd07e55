import { QURAN_PATHS } from "@/data/quranPaths";
import type { Riwaya, Translation } from "@/types/quran";
import { fold, foldMushaf } from "./fold";
import { withoutArticles } from "./query";

/** Enough to paste the longest ayah, 2:282. A longer query finds nothing. */
export const MAX_QUERY_LENGTH = 1500;
const MIN_QUERY_LETTERS = 2;

const ARABIC_LETTER = /[\u0621-\u06D3]/;
const VOWEL_MARK = /[\u064B-\u0653]/;

/** One scan of one index. */
export interface SearchPass {
  path: string;
  /** Whose numbering the index follows. */
  riwaya: Riwaya;
  /** A verse must contain them all. */
  terms: string[];
  /** To be run only while nothing has been found. */
  lastResort: boolean;
}

interface Target extends Omit<SearchPass, "terms"> {
  /** The query, folded as the index was. */
  phrase: string;
}

/** The scans that answer a query, from the closest match to the loosest. */
export function planSearch(
  query: string,
  riwaya: Riwaya,
  translation: Translation | null,
  builtRiwayat: readonly Riwaya[],
): SearchPass[] {
  if (query.length > MAX_QUERY_LENGTH) return [];
  const phrase = fold(query);
  if (phrase.length < MIN_QUERY_LETTERS) return [];

  const everyday = (path: string): Target => ({ path, riwaya: "hafs", phrase, lastResort: false });
  const mushaf = (own: Riwaya): Target => ({
    path: QURAN_PATHS.index(own),
    riwaya: own,
    phrase: foldMushaf(query),
    lastResort: own !== riwaya,
  });

  const isArabic = ARABIC_LETTER.test(phrase);
  const plain = everyday(QURAN_PATHS.plainIndex);
  const quran = isArabic ? [mushaf(riwaya), plain, ...withOpenTeh(plain, query)] : [];
  const sharesScript = translation && isArabic === (translation.direction === "rtl");
  const translated = sharesScript ? [everyday(QURAN_PATHS.index(translation.id))] : [];
  // Vowelled text was most likely pasted, perhaps from a riwaya with other words.
  const others = VOWEL_MARK.test(query)
    ? builtRiwayat.filter((other) => other !== riwaya).map(mushaf)
    : [];

  return [
    ...asPhrase(quran),
    ...asPhrase(translated),
    ...asPhrase(others),
    ...inAnyOrder([...quran, ...translated]),
  ];
}

/** In some verses the Quran ends a word in an open teh, where people type a teh marbuta. */
function withOpenTeh(target: Target, query: string): Target[] {
  const phrase = fold(query.replace(/\u0629/g, "\u062A"));
  return phrase === target.phrase ? [] : [{ ...target, phrase }];
}

/** As whole words first, then inside longer ones. */
function asPhrase(targets: Target[]): SearchPass[] {
  return [
    ...targets.map(({ phrase, ...index }) => ({ ...index, terms: [` ${phrase} `] })),
    ...targets.map(({ phrase, ...index }) => ({ ...index, terms: [phrase] })),
  ];
}

function inAnyOrder(targets: Target[]): SearchPass[] {
  return targets.flatMap(({ phrase, ...index }) => {
    // One or two letters are inside most words, so they must at least end one.
    const terms = withoutArticles(phrase).map((word) => (word.length > 2 ? word : `${word} `));
    const findsNothingNew = terms[0]?.includes(phrase) ?? true;
    return findsNothingNew ? [] : [{ ...index, terms }];
  });
}
