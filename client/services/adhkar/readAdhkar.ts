import { recordOf } from "@/domain/records";
import { DHIKR_CATEGORIES, type Adhkar, type Dhikr, type OpenDhikr } from "@/types/adhkar";
import type { BundledAssets } from "@/types/assets";
import type { Edition } from "@/types/quran";
import type { QuranLibrary } from "../quran/quranLibrary";

/** The content build has validated the file. */
export async function readAdhkar(assets: BundledAssets): Promise<Adhkar> {
  const lines = (await assets.readText("adhkar.jsonl")).trim().split("\n");
  const all = lines.map((line) => JSON.parse(line) as Dhikr);
  return recordOf(DHIKR_CATEGORIES, (id) => all.filter(({ category }) => category === id));
}

export function withPassages(
  adhkar: Dhikr[],
  library: QuranLibrary,
  edition: Edition,
): Promise<OpenDhikr[]> {
  return Promise.all(
    adhkar.map(async (dhikr) => {
      if (!("passage" in dhikr)) return dhikr;
      return {
        ...dhikr,
        quran: await library.openPassage(dhikr.passage.surah, dhikr.passage, edition),
      };
    }),
  );
}
