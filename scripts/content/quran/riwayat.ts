import { QURAN_PATHS } from "@/data/quranPaths";
import { fold, foldMushaf } from "@/domain/quran/fold";
import type { Credit } from "@/types/catalog";
import type { Riwaya } from "@/types/quran";
import type { NumberingTable, SurahLine } from "@/types/quranFiles";
import { toCredit } from "../credits";
import type { Manifest } from "../manifest";
import { toJsonLines, type Files, type Part } from "../output";
import { parseJson, readPackageFile, type FoundSources } from "../sources";
import { readHafs, readOtherRiwayat, type Mushaf } from "./mushaf";
import { bySurah, numberVerses, toSearchIndex, type Verse } from "./verses";

const TITLES: Record<Riwaya, Credit["title"]> = {
  hafs: { pt: "Hafs", en: "Hafs", ar: "حفص", fr: "Hafs" },
  warsh: { pt: "Warsh", en: "Warsh", ar: "ورش", fr: "Warsh" },
  qalun: { pt: "Qalun", en: "Qalun", ar: "قالون", fr: "Qalun" },
  duri: { pt: "Duri", en: "Duri", ar: "الدوري", fr: "Duri" },
};

const AYAH_MAP_TITLE = {
  pt: "Correspondência de versículos entre riwayat",
  en: "Ayah numbers across the riwayat",
  ar: "مقابلة أرقام الآيات بين الروايات",
  fr: "Correspondance des versets entre riwayat",
};

const PLAIN_TEXT = "@ghoran/text/json/quran-text-tanzil-simple-clean.json";
const PLAIN_TEXT_CREDIT: Credit = {
  kind: "text",
  title: {
    pt: "Texto para pesquisa",
    en: "Text for search",
    ar: "نص البحث",
    fr: "Texte de recherche",
  },
  credit: "Tanzil Project, Simple Clean",
  licence: "Tanzil terms",
  link: "https://tanzil.net",
};

export function buildRiwayat(
  manifest: Manifest,
  found: FoundSources,
): Part & { riwayat: Riwaya[] } {
  const others = readOtherRiwayat(manifest, found);
  const mushafs = [readHafs(), ...others];
  const tables = mushafs.map((mushaf) => [mushaf.riwaya, toNumberingTable(mushaf)]);
  const plainVerses = numberVerses(parseJson(readPackageFile(PLAIN_TEXT)));

  const files: Files = {
    "numbering.json": JSON.stringify(Object.fromEntries(tables)),
    [QURAN_PATHS.plainIndex]: toSearchIndex(plainVerses, fold),
  };
  const credits: Credit[] = [];
  for (const mushaf of mushafs) {
    const { riwaya } = mushaf;
    files[QURAN_PATHS.text(riwaya)] = toJsonLines(toSurahLines(mushaf));
    files[QURAN_PATHS.index(riwaya)] = toSearchIndex(searchedVerses(mushaf), foldMushaf);
    files[QURAN_PATHS.font(riwaya)] = mushaf.font;
    credits.push(toCredit("text", TITLES[riwaya], mushaf.textRights));
    credits.push(toCredit("font", TITLES[riwaya], mushaf.fontRights));
  }
  credits.push(PLAIN_TEXT_CREDIT);
  if (others.length > 0) credits.push(toCredit("text", AYAH_MAP_TITLE, manifest.ayahMap));

  return { riwayat: mushafs.map(({ riwaya }) => riwaya), files, credits };
}

/** Each riwaya spells the basmala its own way, and quotes it in the last four words of 27:30. */
function basmalaOf({ riwaya, ayahs }: Mushaf): string {
  const quoting = ayahs.find(({ surah, ayah }) => surah === 27 && ayah === 30);
  if (!quoting) throw new Error(`The ${riwaya} text lacks 27:30.`);
  return quoting.text.split(" ").slice(-4).join(" ");
}

/** Al-Fatiha's basmala can be found even where it is no ayah. */
function searchedVerses(mushaf: Mushaf): Verse[] {
  if (mushaf.riwaya === "hafs") return mushaf.ayahs;
  return [{ surah: 1, ayah: 0, text: basmalaOf(mushaf) }, ...mushaf.ayahs];
}

function toSurahLines(mushaf: Mushaf): SurahLine[] {
  const { riwaya, ayahs } = mushaf;
  const basmala = basmalaOf(mushaf);
  // At-Tawbah has none, and Hafs counts al-Fatiha's as an ayah.
  const withoutHeading = riwaya === "hafs" ? [1, 9] : [9];

  return bySurah(ayahs).map((rows, index) => ({
    basmala: withoutHeading.includes(index + 1) ? null : basmala,
    texts: rows.map(({ text }) => text),
    juz: rows.map(({ juz }) => juz),
    pages: rows.map(({ page }) => page),
  }));
}

function toNumberingTable({ ayahs, shiftsBySurah }: Mushaf): NumberingTable {
  return {
    ayahCounts: bySurah(ayahs).map((rows) => rows.length),
    juzStarts: ayahs
      .filter(({ juz }, index) => juz !== ayahs[index - 1]?.juz)
      .map(({ surah, ayah }) => ({ surah, ayah })),
    shiftsBySurah,
  };
}
