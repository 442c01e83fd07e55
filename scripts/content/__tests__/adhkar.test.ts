import { cpSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { describe, expect, it, onTestFinished } from "vitest";
import type { Dhikr } from "@/types/adhkar";
import { buildAdhkar } from "../adhkar";

const adhkar: Dhikr[] = buildAdhkar()
  .split("\n")
  .map((line) => JSON.parse(line));
const worded = adhkar.filter((dhikr) => "wording" in dhikr);
const ids = (items: Dhikr[]) => items.map((dhikr) => dhikr.id);
const unvowelled = (text: string) => text.replace(/\p{M}/gu, "");

describe("the adhkar", () => {
  it("say when each everyday and travel item is said", () => {
    const occasional = adhkar.filter(({ category }) => ["everyday", "travel"].includes(category));
    expect(ids(occasional.filter((dhikr) => !dhikr.title))).toEqual([]);
  });

  it.each([
    ["morning", "أصبح"],
    ["evening", "أمس"],
  ])("open with the %s's own verb in all six wordings that have one", (category, verb) => {
    const firstVerbs = worded
      .filter((dhikr) => dhikr.category === category)
      .flatMap(({ wording }) => unvowelled(wording.arabic).match(/أصبح|أمس/) ?? []);
    expect(firstVerbs).toEqual(Array(6).fill(verb));
  });

  it("have a vowel or sukun on every consonant", () => {
    // Long vowels and the article's silent lam carry no mark.
    const bareConsonant = /[ءأؤإئب-غفقكمنه](?!\p{M})|(?<!ا)ل(?!\p{M})/u;
    const typed = (arabic: string) => arabic.replace(/﴿.*﴾/, "");
    expect(ids(worded.filter(({ wording }) => bareConsonant.test(typed(wording.arabic))))).toEqual(
      [],
    );
  });

  it("spell every consonant by the one transliteration scheme", () => {
    const latin = "b t th j ḥ kh d dh r z s sh ṣ ḍ ṭ ẓ ʿ gh f q k m".split(" ");
    const scheme = new Map([..."بتثجحخدذرزسشصضطظعغفقكم"].map((letter, i) => [letter, latin[i]]));
    // l, n, h and t are left out: the article, tanwin and ta marbuta are written as they sound.
    const outline = (sounds: (string | undefined)[]) =>
      sounds
        .filter((sound) => sound !== "t" && latin.includes(sound ?? ""))
        .filter((sound, index, all) => sound !== all[index - 1]);
    for (const { id, wording } of worded) {
      const written = wording.transliteration.toLowerCase().match(/[tkdsg]h|./g) ?? [];
      const spoken = [...wording.arabic].map((letter) => scheme.get(letter));
      expect(outline(written), id).toEqual(outline(spoken));
    }
  });
});

describe("the adhkar build", () => {
  function buildAfterReplacing(file: string, before: string, after: string) {
    const folder = mkdtempSync(join(tmpdir(), "adhkar-"));
    onTestFinished(() => rmSync(folder, { recursive: true }));
    cpSync("client/data/adhkar", folder, { recursive: true });
    const path = join(folder, file);
    writeFileSync(path, readFileSync(path, "utf8").replace(before, after));
    return () => buildAdhkar(folder);
  }

  const sleep = "categories/sleep.json";
  it.each([
    ["a missing language", "notes.json", '"fr"', '"de"', /notes.json: .*fr: Required/],
    ["a count of zero", sleep, '"repeat": 3', '"repeat": 0', /sleep.json: 0.repeat/],
    ["an unknown wording", sleep, '"wording": "tasbih"', '"wording": "x"', /has no "x"/],
    ["an item with nothing to say", sleep, '"wording": "tasbih",', "", /sleep.tasbih needs/],
    ["a repeated id", sleep, '"id": "tahmid"', '"id": "tasbih"', /the id sleep.tasbih/],
    ["an ayah past the surah's end", sleep, '"last": 4', '"last": 5', /no ayah 112:5/],
    ["a passage that runs backwards", sleep, '"last": 286', '"last": 284', /backwards/],
    ["a quotation past the ayah's end", "wordings.json", "word 4", "word 40", /quotation/],
  ])("refuses %s", (_fault, file, before, after, message) => {
    expect(buildAfterReplacing(file, before, after)).toThrow(message);
  });
});
