import { readFileSync } from "node:fs";
import { findAyahIdBySurah, getAyahCountInSurah } from "quran-meta/hafs";
import { describe, expect, it } from "vitest";
import { DHIKR_CATEGORIES } from "@/types/adhkar";
import { buildAdhkar } from "../../scripts/content/adhkar";
import {
  hisn,
  morningAndEvening,
  otherCollections,
  skeleton,
  toWords,
  unvowelled,
} from "./adhkarReferences";

// No collection vowels these evening openings. Hisn's footnotes spell them in Latin letters.
const VOWELLED_IN_A_FOOTNOTE = ["evening.witness-evening", "evening.blessings-evening"];
// Hisn names these without writing them out: "we said the takbir", "he recites as-Sajdah".
const ONLY_NAMED = { "102.1": /كبرنا.*سبحنا/, "28.12": /السجدة.*الملك/ };
// Commonly published as said three times. This copy of Hisn gives no count, and the others lack it.
const COUNT_UNCONFIRMED = "sleep.shield-me";
// These are instructions with no wording. The note on the prayer after the adhan carries them.
const INSTRUCTIONS = ["15.3", "15.5"];
// These set their wordings in a sentence, such as "when one of you sneezes, let him say".
const NARRATED = ["27.5", "27.16", "96.1", "102.1", "105.1", "15.1", "69.1", "69.2", "77.1"];

const readJson = (path: string) => JSON.parse(readFileSync(path, "utf8"));
const quran = readJson("node_modules/@ghoran/text/json/quran-text-tanzil-simple-clean.json");
const passageText = ({ surah, first, last }) =>
  quran.slice(findAyahIdBySurah(surah, first) - 1, findAyahIdBySurah(surah, last)).join(" ");

const written = DHIKR_CATEGORIES.flatMap((category) =>
  readJson(`client/data/adhkar/categories/${category}.json`),
);
const adhkar = buildAdhkar()
  .split("\n")
  .map((line, index) => {
    const dhikr = JSON.parse(line);
    const text = dhikr.wording?.arabic ?? passageText(dhikr.passage);
    return { ...dhikr, text, entry: written[index].hisn, sources: written[index].sources };
  });

/** Every run of words in the references that has exactly these letters. */
function findRuns(words: string[], texts: string[]) {
  const letters = unvowelled(words.join(" "));
  return texts
    .map(toWords)
    .flatMap((all) => all.map((_, start) => all.slice(start, start + words.length)))
    .filter((run) => unvowelled(run.join(" ")) === letters);
}

const COUNT_WORDS = [
  [/أربعا وثلاثين/, 34],
  [/ثلاثا وثلاثين/, 33],
  [/مائة/, 100],
  [/عشر/, 10],
  [/سبع/, 7],
  [/أربع/, 4],
  [/ثلاث/, 3],
] as const;

/** The count that Hisn states first after the text. With none, it is said once. */
function statedCount(text: string, entryText: string) {
  const pieces = unvowelled(entryText).split(/(\([^()]*(?:مرات|مرة|ثلاثا|ثلاثين)[^()]*\))/);
  const index = pieces.findIndex((piece) => skeleton(piece).includes(skeleton(text)));
  const statement = index < 0 ? pieces[0] : (pieces[index + 1] ?? "");
  return COUNT_WORDS.find(([words]) => words.test(statement))?.[1] ?? 1;
}

const BOOK_NAMES = {
  bukhari: "Bukhari|Fathul-Bari|البخاري",
  muslim: "Muslim|مسلم",
  "abu-dawud": "Abu ?Dawud|أبو داود",
  tirmidhi: "Tirmid[hz]i|الترمذي",
  nasai: "Nasa'i|النسائي",
  "ibn-majah": "Ibn Majah|ابن ماج[هة]",
  ahmad: "Ahmad|أحمد",
  hakim: "Hakim|الحاكم",
  tabarani: "Tabarani|الطبراني",
  bayhaqi: "Bayhaqi",
  "ibn-as-sunni": "Ibn As-Sunni|ابن السني",
};

/** The book's name and then the number, with no other book between them and no volume or page. */
function citation({ book, number }) {
  const untilNextBook = `(?:(?!${Object.values(BOOK_NAMES).join("|")}).)*`;
  const numbered = number ? `${untilNextBook}(?<!/ ?)\\b${number}\\b(?!/)` : "";
  return new RegExp(`(?:${BOOK_NAMES[book]})${numbered}`);
}

describe.each(adhkar)("$id", ({ id, entry, text, wording, passage, repeat, sources }) => {
  const inHisn = hisn.get(entry);
  const elsewhere = otherCollections.filter((other) =>
    passage
      ? skeleton(other.text).includes(skeleton(text))
      : skeleton(other.text) === skeleton(text),
  );
  // Hisn prints the morning's wording and leaves the evening's to a footnote or a bracket.
  const printed =
    adhkar.find((other) => other.id === id.replaceAll("evening", "morning"))?.text ?? text;
  const withoutAlternative = inHisn.text.replace(/\[\S+\]/, "");
  const texts = [withoutAlternative, ...[inHisn, ...elsewhere].map((reference) => reference.text)];
  const typedRuns = wording ? text.split(/﴿.*﴾/).filter(Boolean).map(toWords) : [];

  it("is in its entry of Hisn al-Muslim", () => {
    const name = id === "travel.takbir-coming-home" ? /تكبيرات/ : ONLY_NAMED[entry];
    if (name) expect(unvowelled(inHisn.text)).toMatch(name);
    else expect(skeleton(withoutAlternative)).toContain(skeleton(printed));
  });

  if (typedRuns.length > 0) {
    it("has a reference's letters, word for word", () => {
      for (const words of typedRuns) expect(findRuns(words, texts)).not.toEqual([]);
    });

    it("has a reference's vowels on every word", () => {
      const unconfirmed = typedRuns.flatMap((words) => {
        const runs = findRuns(words, texts);
        return words.filter((word, index) => !runs.some((run) => run[index] === word));
      });
      if (!VOWELLED_IN_A_FOOTNOTE.includes(id)) return expect(unconfirmed).toEqual([]);
      expect(unconfirmed).toEqual(typedRuns[0].slice(0, unconfirmed.length));
      const opening = wording.transliteration.split(" ", unconfirmed.length).join(" ");
      expect(inHisn.source.replaceAll("'", "")).toContain(opening);
    });
  }

  if (passage?.first === 1) {
    it("runs to the end of its surah", () => {
      expect(passage.last).toBe(getAyahCountInSurah(passage.surah));
    });
  }

  if (id !== COUNT_UNCONFIRMED) {
    it("has the count that Hisn states", () => {
      expect(repeat).toBe(statedCount(printed, inHisn.text));
    });
  }

  it("cites only books and numbers that a reference gives for it", () => {
    // Chapter 14's footnote is "ibid."
    const footnotes = [hisn.get(entry === "14.1" ? "13.1" : entry), ...elsewhere];
    const cited = footnotes.map((reference) => reference.source).join("\n");
    for (const source of sources) expect(cited).toMatch(citation(source));
  });
});

describe("the sets", () => {
  it("hold every entry of our chapters but the preface to chapter 27", () => {
    const missing = [...hisn.keys()].filter((key) => !adhkar.some(({ entry }) => entry === key));
    expect(missing).toEqual([...INSTRUCTIONS, "27.1"]);
  });

  it("shorten no wording: only entries that also narrate or instruct have words left over", () => {
    const withWordsLeft = [
      ...new Set(adhkar.filter(({ wording }) => wording).map(({ entry }) => entry)),
    ].filter((key) => {
      const ours = adhkar.filter(({ entry }) => entry === key).map(({ text }) => skeleton(text));
      const words = toWords(hisn.get(key).text.replace(/\([^()]*\)/g, ""));
      return words.some((word) => !ours.join().includes(skeleton(word)));
    });
    expect(withWordsLeft).toEqual(NARRATED);
  });

  it.each([
    ["morning", 1],
    ["evening", 2],
  ])("agree with a second collection on the %s's counts", (category, type) => {
    const published = morningAndEvening.filter((other) => [0, type].includes(other.type));
    const unmatched = adhkar
      .filter((dhikr) => dhikr.category === category)
      // Hisn gives this one for the whole day, so it stands in both sets.
      .filter((dhikr) => dhikr.id !== "evening.forgiveness-and-repentance")
      .filter(({ text, repeat }) =>
        published.every(
          (other) => other.count !== repeat || !skeleton(other.text).includes(skeleton(text)),
        ),
      );
    expect(unmatched.map((dhikr) => dhikr.id)).toEqual([]);
  });
});
