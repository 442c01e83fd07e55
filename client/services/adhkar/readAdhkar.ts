import { recordOf } from "@/domain/records";
import { DHIKR_CATEGORIES, type Adhkar, type Dhikr } from "@/types/adhkar";
import type { BundledAssets } from "@/types/assets";

/** The content build has validated the file. */
export async function readAdhkar(assets: BundledAssets): Promise<Adhkar> {
  const lines = (await assets.readText("adhkar.jsonl")).split("\n");
  const all = lines.map((line) => JSON.parse(line) as Dhikr);
  return recordOf(DHIKR_CATEGORIES, (id) => all.filter(({ category }) => category === id));
}
