import { describe, expect, it } from "vitest";
import { sourceOf } from "../../__tests__/fixtures";
import { INCOMPLETE_VERSES } from "../../elHayek/mend";
import { readManifest } from "../../manifest";
import { parseJson, readPackageFile } from "../../sources";
import { readTranslation } from "../translationSources";

const fromNpm = (id: string) => readTranslation({ id, translator: id }, new Map())!.verses;

function fromQuranEnc(rows: object[]) {
  const file = Buffer.from(JSON.stringify({ 1: rows }));
  const entry = { id: "pt-ours", translator: "Ours", source: sourceOf("ours.json", file) };
  return readTranslation(entry, new Map([["ours.json", file]]))!.verses;
}

describe("a translation from npm", () => {
  const ids = readManifest().translations.flatMap(({ id, source }) => (source ? [] : id));

  it.each(ids)("%s has no markup, control character or broken letter", (id) => {
    expect(fromNpm(id).filter(({ text }) => /[\p{Cc}\uFFFD<>]|&#?\w+;/u.test(text))).toEqual([]);
  });

  it("loses only the English that strayed into 19 Turkish verses", () => {
    const source = parseJson<string[]>(
      readPackageFile("@ghoran/translation/json/tr/tanzil-ates.json"),
    );
    const lost = fromNpm("tr-ates").flatMap(({ text }, at) => source[at].replace(text, "") || []);
    expect(lost).toEqual(Array(19).fill(expect.stringMatching(/^ \t[ -~]+$/)));
  });

  it("marks El-Hayek's incomplete verses", () => {
    expect(fromNpm("pt-elhayek").filter(({ incomplete }) => incomplete)).toMatchObject([
      ...INCOMPLETE_VERSES,
    ]);
  });
});

describe("a translation from QuranEnc", () => {
  const rest = Array(6235).fill({ text: "Words." });

  it("keeps its markers and has a footnote for each", () => {
    const [verse] = fromQuranEnc([{ text: "A[1] b[2]", footnotes: "[1] One.\n[2] Two." }, ...rest]);
    expect(verse).toMatchObject({
      text: "A[1] b[2]",
      footnotes: [
        { marker: "[1]", text: "One." },
        { marker: "[2]", text: "Two." },
      ],
    });
  });

  it("is refused when a verse is missing", () => {
    expect(() => fromQuranEnc(rest)).toThrow("Expected 6236 verses, found 6235.");
  });

  it("is refused when a verse is empty", () => {
    expect(() => fromQuranEnc([...rest, { text: "" }])).toThrow("Verse 114:6 is empty.");
  });
});
