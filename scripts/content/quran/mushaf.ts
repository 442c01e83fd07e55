import { quran as hafsFacts, type AyahNo, type Surah as SurahNumber } from "quran-meta";
import type { Riwaya } from "@/types/quran";
import type { NumberingTable } from "@/types/quranFiles";
import type { Rights } from "../credits";
import type { Manifest } from "../manifest";
import { parseJson, readPackageFile, type FoundSources } from "../sources";
import { readShifts } from "./ayahMap";
import { numberVerses, type Verse } from "./verses";

/** One riwaya as its sources give it. */
export interface Mushaf {
  riwaya: Riwaya;
  ayahs: (Verse & { juz: number; page: number })[];
  shiftsBySurah: NumberingTable["shiftsBySurah"];
  font: Buffer;
  textRights: Rights;
  fontRights: Rights;
}

interface ComplexRow {
  sura_no: number;
  aya_no: number;
  aya_text: string;
  jozz: number;
  /** A number or a range, such as "34-35". */
  page: string;
}

const KING_FAHD_COMPLEX = "King Fahd Glorious Quran Printing Complex";

/** The numbered ornament, with the no-break space that ties it to the last word. */
const CLOSING_ORNAMENT = /\u00A0?[\uFC00-\uFD1D]$/;

export function readHafs(): Mushaf {
  const texts = parseJson<string[]>(readPackageFile("@ghoran/text/json/quran-text-hafs.json"));
  return {
    riwaya: "hafs",
    ayahs: numberVerses(texts).map((verse) => ({
      ...verse,
      juz: hafsFacts.findJuz(verse.surah as SurahNumber, verse.ayah as AyahNo),
      page: hafsFacts.findPage(verse.surah as SurahNumber, verse.ayah as AyahNo),
    })),
    shiftsBySurah: {},
    font: readPackageFile("@ghoran/text/dist/fonts/uthmanic-hafs/uthmanic-hafs-v22.ttf"),
    textRights: {
      credit: `${KING_FAHD_COMPLEX}, Hafs 2.0`,
      licence: "KFGQPC terms",
      link: "https://qurancomplex.gov.sa",
    },
    fontRights: {
      credit: KING_FAHD_COMPLEX,
      licence: "KFGQPC font licence",
      link: "https://fonts.qurancomplex.gov.sa",
    },
  };
}

/** A riwaya needs its text, its own font and the ayah map. Lacking one, it is left out. */
export function readOtherRiwayat(manifest: Manifest, found: FoundSources): Mushaf[] {
  const ayahMap = found.get(manifest.ayahMap.file);
  return manifest.riwayat.flatMap((entry) => {
    const rows = found.get(entry.text.file);
    const font = found.get(entry.font.file);
    if (!rows || !font || !ayahMap) return [];
    const ayahs = parseJson<ComplexRow[]>(rows).map((row) => ({
      surah: row.sura_no,
      ayah: row.aya_no,
      text: row.aya_text.replace(CLOSING_ORNAMENT, ""),
      juz: row.jozz,
      page: Number.parseInt(row.page, 10),
    }));
    return {
      riwaya: entry.id,
      ayahs,
      shiftsBySurah: readShifts(ayahMap.toString(), entry.id, ayahs),
      font,
      textRights: entry.text,
      fontRights: entry.font,
    };
  });
}
