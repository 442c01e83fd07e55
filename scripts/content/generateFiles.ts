import type { Catalog } from "@/types/catalog";
import { buildAdhkar } from "./adhkar";
import type { Manifest } from "./manifest";
import type { Files, Part } from "./output";
import { buildRiwayat } from "./quran/riwayat";
import { buildSurahList } from "./quran/surahList";
import { buildTranslation } from "./quran/translation";
import { buildChime } from "./sounds/chime";
import { buildRecording } from "./sounds/recording";
import type { FoundSources } from "./sources";

/** All that can be built from npm and the outside files that were found. */
export async function generateFiles(manifest: Manifest, found: FoundSources): Promise<Files> {
  const recordings = await Promise.all(
    manifest.recordings.flatMap((entry) => {
      const mp3 = found.get(entry.source.file);
      return mp3 ? buildRecording(entry, mp3) : [];
    }),
  );
  const sounds = [...recordings, buildChime()];
  const quran = buildRiwayat(manifest, found);
  const translations = manifest.translations.flatMap(
    (entry) => buildTranslation(entry, found) ?? [],
  );
  const adhkar = { files: { "adhkar.jsonl": buildAdhkar() }, credits: [] };

  const parts: Part[] = [quran, buildSurahList(), ...translations, adhkar, ...sounds];
  const files: Files = Object.fromEntries(parts.flatMap((part) => Object.entries(part.files)));
  const catalog: Catalog = {
    sounds: sounds.map(({ sound }) => sound),
    riwayat: quran.riwayat,
    translations: translations.map(({ translation }) => translation),
    credits: parts.flatMap(({ credits }) => credits),
  };

  // JSON is imported as code, and sounds go into the native projects.
  const assets = Object.keys(files).filter(
    (path) => !path.endsWith(".json") && !path.startsWith("sounds/"),
  );
  return {
    ...files,
    "catalog.json": JSON.stringify(catalog, null, 2),
    "modules.ts": writeModules(assets),
  };
}

function writeModules(paths: readonly string[]): string {
  return [
    "// Written by `npm run content:build`.",
    "export const ASSET_MODULES: Record<string, number> = {",
    ...paths.map((path) => `  "${path}": require("./${path}"),`),
    "};\n",
  ].join("\n");
}
