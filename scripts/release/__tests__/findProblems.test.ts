import { describe, expect, it } from "vitest";
import type { Catalog } from "@/types/catalog";
import { RIWAYAT } from "@/types/quran";
import { readManifest } from "../../content/manifest";
import { findProblems } from "../findProblems";

const ENV = { EXPO_PUBLIC_MEDIA_URL: "https://media.mesquita.example", APP_ID: "pt.mesquita.app" };
const manifest = readManifest();
const only = (words: string) => [expect.stringContaining(words)];

function builtWithout(...missing: string[]) {
  const entries = (listed: { id: string }[]) => listed.filter(({ id }) => !missing.includes(id));
  return {
    riwayat: RIWAYAT.filter((riwaya) => !missing.includes(riwaya)),
    translations: entries(manifest.translations),
    sounds: entries([...manifest.recordings, { id: "chime" }]),
  } as Catalog;
}

const everything = builtWithout();

describe("findProblems", () => {
  it("finds none when all is set and built", () => {
    expect(findProblems(ENV, everything, manifest)).toEqual([]);
  });

  it.each([undefined, "", "http://media.mesquita.example", "media.mesquita.example", "https://"])(
    "refuses the media address %j",
    (EXPO_PUBLIC_MEDIA_URL) => {
      const env = { ...ENV, EXPO_PUBLIC_MEDIA_URL };
      expect(findProblems(env, everything, manifest)).toEqual(only("EXPO_PUBLIC_MEDIA_URL is"));
    },
  );

  it.each([undefined, "org.example.almadena", "mesquita", "pt.a-b.app", "pt.a_b.app", "pt.1a.app"])(
    "refuses the app identifier %j",
    (APP_ID) => {
      expect(findProblems({ ...ENV, APP_ID }, everything, manifest)).toEqual(only("APP_ID is"));
    },
  );

  it.each(["duri", "pt-nasr", "en-sahih", manifest.recordings[0].id])(
    "says that %s is not built",
    (id) => {
      expect(findProblems(ENV, builtWithout(id), manifest)).toEqual(only(`not built: ${id}.`));
    },
  );

  it("wants both Portuguese translations, whatever the manifest lists", () => {
    const problems = findProblems(ENV, builtWithout("pt-nasr"), { ...manifest, translations: [] });
    expect(problems).toEqual(only("not built: pt-nasr."));
  });

  it("wants an adhan that is not for Fajr only", () => {
    const recordings = manifest.recordings.filter(({ fajrOnly }) => fajrOnly);
    expect(findProblems(ENV, everything, { ...manifest, recordings })).toEqual(only("no adhan"));
  });

  it("gives every reason at once", () => {
    expect(findProblems({}, builtWithout("warsh", "pt-nasr"), manifest)).toHaveLength(4);
  });
});
