export interface Erratum {
  surah: number;
  ayah: number;
  /** The text to replace. Without it, the erratum only adds the spaces that `mended` has. */
  debris?: string;
  mended: string;
}

const LINE = /^(\d+):(\d+) (.+)$/;
// \p{L} is many times slower to compile, and each of the thousands of entries compiles a pattern.
const LETTER = "[A-Za-zÀ-ÿ]";

/** Reads the format described at the top of errata.txt. */
export function parseErrata(text: string): Erratum[] {
  return text
    .split(/\r?\n/)
    .filter((line) => line !== "" && !line.startsWith("#"))
    .flatMap(parseLine);
}

function parseLine(line: string): Erratum[] {
  const [, surah, ayah, entries] = LINE.exec(line) ?? [];
  if (entries === undefined) {
    throw new Error(`El-Hayek errata: expected a line like "2:255 a terra", found "${line}".`);
  }
  return entries.split(" | ").map((entry) => {
    const verse = { surah: Number(surah), ayah: Number(ayah) };
    const [debris, mended] = entry.split(" > ");
    return mended === undefined ? { ...verse, mended: entry } : { ...verse, debris, mended };
  });
}

/** Throws unless the erratum fits exactly one place, so a changed source is never mended blindly. */
export function applyErratum(verse: string, { surah, ayah, debris, mended }: Erratum): string {
  const damage =
    debris === undefined ? escapeRegExp(mended).replaceAll(" ", " ?") : escapeRegExp(debris);
  const wholeWords = new RegExp(`(?<!${LETTER})${damage}(?!${LETTER})`, "g");
  const places = [...verse.matchAll(wholeWords)].filter(([found]) => found !== mended);
  const [place] = places;
  if (place === undefined || places.length > 1) {
    throw new Error(
      `El-Hayek errata: "${debris ?? mended}" must fit one place in ${surah}:${ayah}, ` +
        `but fits ${places.length}. The verse reads: ${verse}`,
    );
  }
  return verse.slice(0, place.index) + mended + verse.slice(place.index + place[0].length);
}

function escapeRegExp(text: string): string {
  return text.replace(/[\\^$.*+?()[\]{}|]/g, "\\$&");
}
