import { readdirSync, readFileSync } from "node:fs";
import { load } from "js-yaml";

const FOLDER = "../shared/reference/adhkar";
const read = (path: string) => readFileSync(`${FOLDER}/${path}`, "utf8");

export interface ReferenceEntry {
  text: string;
  source: string;
}

/** Hisn al-Muslim's entries by chapter and position, such as "27.4". */
export const hisn = new Map<string, ReferenceEntry>(
  readdirSync(`${FOLDER}/hisn-majmoo`)
    .filter((name) => name.endsWith(".yaml"))
    .flatMap((name) => {
      const { chapter, items } = load(read(`hisn-majmoo/${name}`));
      return items.map(({ parts, reference }, index) => [
        `${chapter}.${index + 1}`,
        { text: parts.map((part) => part.text).join(" "), source: reference },
      ]);
    }),
);

/** `type` is 0 for both times of day, 1 for the morning and 2 for the evening. */
export const morningAndEvening: (ReferenceEntry & { count: number; type: number })[] = JSON.parse(
  read("seen-arabic/ar.json"),
).map((entry) => ({ ...entry, text: entry.content }));

export const otherCollections: ReferenceEntry[] = [
  ...morningAndEvening,
  ...readdirSync(`${FOLDER}/fitrahive/data/dua-dhikr`)
    .flatMap((name) => JSON.parse(read(`fitrahive/data/dua-dhikr/${name}/en.json`)))
    .map((entry) => ({ text: entry.arabic, source: entry.source ?? "" })),
];

// Some collections print this after the Prophet's name, some its symbol and some nothing.
const BLESSING = "صَلَّى اللَّهُ عَلَيْهِ وَسَلَّمَ".normalize("NFC");

export const unvowelled = (text: string) => text.normalize("NFC").replace(/[\p{M}ـ]/gu, "");

/** Vowelled words, with the typing habits that differ between collections made alike. */
export function toWords(text: string): string[] {
  const spelled = text
    .normalize("NFC")
    .replace(/ـ|ﷺ/g, "")
    .replaceAll(BLESSING, "")
    .replace(/(?<=\p{L}\p{M}*)ا(\p{M}+)/gu, "$1ا")
    .replace(/الله(?=\p{M})/gu, "اللَّه")
    .replaceAll(" للهِ", " لِلَّهِ")
    .replaceAll("عُوذُبِكَ", "عُوذُ بِكَ")
    .normalize("NFC");
  return spelled.match(/[\p{L}\p{M}]+/gu) ?? [];
}

/** The strong consonants, which the Uthmani and modern spellings share. */
export function skeleton(text: string): string {
  return unvowelled(text)
    .replaceAll(unvowelled(BLESSING), "")
    .replace(/(.)\1/g, "$1")
    .replace(/[^ب-غف-ه]/g, "");
}
