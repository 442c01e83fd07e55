import type { Catalog } from "@/types/catalog";
import { RIWAYAT } from "@/types/quran";
import type { Manifest } from "../content/manifest";

/** The form that both stores accept: Android refuses hyphens, and iOS underscores. */
const APP_ID = /^[a-z][a-z0-9]*(\.[a-z][a-z0-9]*)+$/i;
const PLACEHOLDER_ID = /^(org|com)\.example\./;

const PORTUGUESE_TRANSLATIONS = ["pt-nasr", "pt-elhayek"];

export type Environment = Record<string, string | undefined>;

/** Every reason why this is not fit for the stores. */
export function findProblems(env: Environment, catalog: Catalog, manifest: Manifest): string[] {
  const translations = new Set([...PORTUGUESE_TRANSLATIONS, ...idsOf(manifest.translations)]);
  return [
    checkMediaAddress(env.EXPO_PUBLIC_MEDIA_URL),
    checkAppId(env.APP_ID),
    checkBuilt("riwayat", RIWAYAT, catalog.riwayat),
    checkBuilt("translations", [...translations], idsOf(catalog.translations)),
    checkBuilt("adhan recordings", idsOf(manifest.recordings), idsOf(catalog.sounds)),
    manifest.recordings.some(({ fajrOnly }) => !fajrOnly)
      ? null
      : "The content manifest lists no adhan recording for every prayer.",
  ].filter((problem) => problem !== null);
}

function checkMediaAddress(address: string | undefined): string | null {
  if (!address) return "EXPO_PUBLIC_MEDIA_URL is not set. Put the mosque's media address in .env.";
  if (address.startsWith("https://") && URL.canParse(address)) return null;
  return `EXPO_PUBLIC_MEDIA_URL is "${address}". It must be an https:// address.`;
}

function checkAppId(id: string | undefined): string | null {
  if (!id || PLACEHOLDER_ID.test(id)) {
    return "APP_ID is not the mosque's own. Put its identifier in .env, such as pt.mesquita.app.";
  }
  if (APP_ID.test(id)) return null;
  return `APP_ID is "${id}". Use letters and digits in two or more parts, such as pt.mesquita.app.`;
}

function checkBuilt(kind: string, wanted: readonly string[], built: string[]): string | null {
  const missing = wanted.filter((id) => !built.includes(id));
  if (missing.length === 0) return null;
  return `These ${kind} are not built: ${missing.join(", ")}. Run \`npm run content:download\`.`;
}

function idsOf(entries: { id: string }[]): string[] {
  return entries.map(({ id }) => id);
}
