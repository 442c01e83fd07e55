import type { AyahGroup, AyahRow, Passage, TranslatedVerse } from "@/types/quran";
import type { SurahLine, TranslationLine } from "@/types/quranFiles";
import { versesCovering, versesEndingIn } from "./translations";

/** Joins ayahs to their translation. The groups lead from the text's riwaya to Hafs. */
export function layOutRows(
  line: SurahLine,
  translated: TranslationLine | null,
  groups: readonly AyahGroup[],
): Pick<Passage, "basmala" | "ayahs"> {
  const ayahs: AyahRow[] = [];
  let basmalaTranslation: TranslatedVerse[] = [];

  for (const group of groups) {
    const { from, to: hafs } = group;
    const versesOf = group === groups.at(-1) ? versesCovering : versesEndingIn;
    const verses = translated ? versesOf(translated, hafs) : [];
    if (from.last === 0) {
      basmalaTranslation = verses;
      continue;
    }
    for (let number = from.first; number <= from.last; number++) {
      const text = line.texts[number - 1];
      const juz = line.juz[number - 1];
      const page = line.pages[number - 1];
      if (!text || !juz || !page) throw new Error(`The bundled surah lacks ayah ${number}.`);
      ayahs.push({
        number,
        text,
        juz,
        page,
        hafs,
        translation: number === from.last ? verses : [],
      });
    }
  }

  const opensSurah = groups.some(({ from }) => from.first <= 1);
  if (!opensSurah || !line.basmala) return { basmala: null, ayahs };
  return { basmala: { text: line.basmala, translation: basmalaTranslation }, ayahs };
}
