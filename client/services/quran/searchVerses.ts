import { plainTranslation } from "@/domain/quran/ayahText";
import type { Numbering } from "@/domain/quran/numbering";
import { scanIndex } from "@/domain/quran/searchIndex";
import type { SearchPass } from "@/domain/quran/searchPlan";
import { versesCovering } from "@/domain/quran/translations";
import type { AyahRange, QuranPlace, VerseMatch, VerseSearch } from "@/types/quran";
import type { OpenEdition, QuranFiles } from "./quranFiles";

export const MAX_MATCHES = 200;

interface Hit {
  /** Lower is closer. */
  rank: number;
  surah: number;
  /** In the riwaya on screen. */
  ayahs: AyahRange;
  hafs: AyahRange;
}

export async function searchVerses(
  passes: readonly SearchPass[],
  edition: OpenEdition,
  files: QuranFiles,
  numbering: Numbering,
): Promise<VerseSearch> {
  const { riwaya, fontFamily, translation } = edition;
  const hits: Hit[] = [];
  const listed = new Set<string>();

  function add(place: QuranPlace, rank: number): void {
    const { surah } = place;
    const ayahs = numbering.span(place, riwaya);
    const first = `${surah}:${Math.max(1, ayahs.first)}`;
    const last = `${surah}:${ayahs.last}`;
    if (listed.has(first) || listed.has(last)) return;
    listed.add(first).add(last);
    hits.push({ rank, surah, ayahs, hafs: numbering.span(place, "hafs") });
  }

  let rank = 0;
  for (const [position, pass] of passes.entries()) {
    if (hits.length > MAX_MATCHES) break;
    if (pass.lastResort && hits.length > 0) continue;
    // The same terms in the next index are just as close a match.
    if (pass.terms.join() !== passes[position - 1]?.terms.join()) rank += 1;
    const index = await files.read(pass.path);
    for (const { surah, ayah } of scanIndex(index, pass.terms)) {
      add({ riwaya: pass.riwaya, surah, ayah }, rank);
      if (hits.length > MAX_MATCHES) break;
    }
  }

  hits.sort(closestFirst);
  const matches = hits.slice(0, MAX_MATCHES).map((hit) => toMatch(hit, edition));
  return { riwaya, fontFamily, translation, matches, hasMore: hits.length > MAX_MATCHES };
}

function closestFirst(one: Hit, other: Hit): number {
  return one.rank - other.rank || one.surah - other.surah || one.ayahs.first - other.ayahs.first;
}

function toMatch({ surah, ayahs, hafs }: Hit, edition: OpenEdition): VerseMatch {
  const { basmala, texts } = edition.surahLine(surah);
  const translated = edition.translationLine(surah);
  const translatedText = translated && plainTranslation(versesCovering(translated, hafs));
  // An unnumbered basmala opens its surah at the first ayah.
  if (basmala && ayahs.last === 0) {
    return { surah, ayah: 1, lastAyah: 1, text: basmala, translatedText };
  }
  const text = texts.slice(ayahs.first - 1, ayahs.last).join(" ");
  return { surah, ayah: ayahs.first, lastAyah: ayahs.last, text, translatedText };
}
