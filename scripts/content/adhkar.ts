import { readFileSync } from "node:fs";
import type { z } from "zod";
import { DHIKR_CATEGORIES } from "@/types/adhkar";
import type { Dhikr, DhikrCategory, HafsPassage, Wording } from "@/types/adhkar";
import { captionsSchema, categorySchema, wordingsSchema } from "./adhkarSchema";
import type { CategoryItem } from "./adhkarSchema";
import { readHafs } from "./quran/mushaf";
import type { Verse } from "./quran/verses";

const QUOTATION = /\{(\d+):(\d+) from word (\d+)\}/g;

function readJson<T>(path: string, schema: z.ZodType<T>): T {
  const result = schema.safeParse(JSON.parse(readFileSync(path, "utf8")));
  if (result.success) return result.data;
  const problems = result.error.issues.map((issue) => `${issue.path.join(".")}: ${issue.message}`);
  throw new Error(`${path}: ${problems.join("; ")}`);
}

/** Reads a file of entries by key, and returns a look-up that refuses an unknown key. */
function readTable<T>(path: string, schema: z.ZodType<Record<string, T>>): (key: string) => T {
  const entries = new Map(Object.entries(readJson(path, schema)));
  return (key) => {
    const entry = entries.get(key);
    if (entry === undefined) throw new Error(`${path} has no "${key}"`);
    return entry;
  };
}

function findAyah(hafs: Verse[], surah: number, ayah: number): Verse {
  const found = hafs.find((verse) => verse.surah === surah && verse.ayah === ayah);
  if (!found) throw new Error(`The Quran has no ayah ${surah}:${ayah}`);
  return found;
}

function checkPassage({ surah, first, last }: HafsPassage, hafs: Verse[]): HafsPassage {
  if (first > findAyah(hafs, surah, last).ayah) {
    throw new Error(`The passage ${surah}:${first}-${last} runs backwards`);
  }
  return { surah, first, last };
}

/** Quran text is never typed, so words that a hadith quotes are copied from the Hafs text. */
function fillQuotations(wording: Wording, hafs: Verse[]): Wording {
  const arabic = wording.arabic.replace(QUOTATION, (quotation, surah, ayah, firstWord) => {
    const words = findAyah(hafs, Number(surah), Number(ayah)).text.split(" ");
    return words.slice(Number(firstWord) - 1).join(" ") || quotation;
  });
  if (/[{}]/.test(arabic)) throw new Error(`Can't fill the quotation in "${wording.arabic}"`);
  return { ...wording, arabic };
}

/** Validates the adhkar and returns the text of adhkar.jsonl: one complete dhikr a line. */
export function buildAdhkar(folder = "client/data/adhkar"): string {
  const hafs = readHafs().ayahs;
  const findWording = readTable(`${folder}/wordings.json`, wordingsSchema);
  const findTitle = readTable(`${folder}/titles.json`, captionsSchema);
  const findNote = readTable(`${folder}/notes.json`, captionsSchema);
  const findBook = readTable(`${folder}/books.json`, captionsSchema);

  function toDhikr(item: CategoryItem, category: DhikrCategory): Dhikr {
    const details = {
      id: `${category}.${item.id}`,
      category,
      title: item.title ? findTitle(item.title) : undefined,
      note: item.note ? findNote(item.note) : undefined,
      sources: item.sources.map(({ book, number }) => ({ book: findBook(book), number })),
      repeat: item.repeat,
    };
    if (item.passage && !item.wording) {
      return { ...details, passage: checkPassage(item.passage, hafs) };
    }
    if (item.wording && !item.passage) {
      return { ...details, wording: fillQuotations(findWording(item.wording), hafs) };
    }
    throw new Error(`${details.id} needs either a wording or a passage`);
  }

  const adhkar = DHIKR_CATEGORIES.flatMap((category) =>
    readJson(`${folder}/categories/${category}.json`, categorySchema).map((item) =>
      toDhikr(item, category),
    ),
  );
  const ids = adhkar.map((dhikr) => dhikr.id);
  const repeatedId = ids.find((id, index) => ids.indexOf(id) !== index);
  if (repeatedId) throw new Error(`Two adhkar have the id ${repeatedId}`);
  return adhkar.map((dhikr) => JSON.stringify(dhikr)).join("\n");
}
