import type { AyahReference } from "@/types/quran";
import type { IndexLine } from "@/types/quranFiles";

/**
 * The verses of an index that contain every term. It scans the file unparsed, which is safe
 * because folded text has no digits or punctuation, and fast because `indexOf` is native.
 */
export function* scanIndex(index: string, terms: readonly string[]): Generator<AyahReference> {
  const [longest, ...others] = [...terms].sort((one, other) => other.length - one.length);
  if (!longest) return;

  let position = index.indexOf(longest);
  while (position !== -1) {
    const end = index.indexOf("]", position) + 1;
    const line = index.slice(index.lastIndexOf("[", position), end);
    if (others.every((term) => line.includes(term))) {
      const [surah, ayah] = JSON.parse(line) as IndexLine;
      yield { surah, ayah };
    }
    position = index.indexOf(longest, end);
  }
}
