import { describe, expect, it } from "vitest";
import type { AyahRow, Passage, TranslatedVerse } from "@/types/quran";
import { range } from "../ayahMap";
import { plainTranslation, textToCopy, withOrnament } from "../ayahText";

const FOOTNOTES = [{ marker: "[1]", text: "A note." }];

function verse(text: string, changes: Partial<TranslatedVerse> = {}): TranslatedVerse {
  return { hafs: range(1), text, footnotes: [], incomplete: false, ...changes };
}

describe("withOrnament", () => {
  it("adds only a no-break space and the number in Arabic-Indic digits", () => {
    expect(withOrnament({ text: "words", number: 209 })).toBe("words\u00A0٢٠٩");
  });
});

describe("plainTranslation", () => {
  it.each([
    ["um[1] dois", "um dois"],
    ["um [1], dois[2].", "um, dois."],
    ["um[1]é dois", "um é dois"],
    ['"um[1]" dois', '"um" dois'],
  ])("takes the markers out of %j", (text, plain) => {
    expect(plainTranslation([verse(text, { footnotes: FOOTNOTES })])).toBe(plain);
  });

  it("keeps a bracketed number that is no footnote", () => {
    expect(plainTranslation([verse("the [12] months")])).toBe("the [12] months");
  });

  it("shows that a verse is incomplete", () => {
    expect(plainTranslation([verse("Um.", { incomplete: true }), verse("Dois.")])).toBe(
      "Um. […] Dois.",
    );
  });
});

describe("textToCopy", () => {
  // The first two ayahs are halves of verse 1, and the third joins verses 2 and 3.
  const ayahs = [
    { text: "first", hafs: range(1), translation: [] },
    { text: "second", hafs: range(1), translation: [verse("Um[1].", { footnotes: FOOTNOTES })] },
    {
      text: "third",
      hafs: range(2, 3),
      translation: [verse("Dois.", { hafs: range(2) }), verse("Três.", { hafs: range(3) })],
    },
  ] as AyahRow[];
  const passage = { ayahs, translation: { translator: "Tradutor" } } as Passage;

  it("gives the text, translation and reference, with no ornament or marker", () => {
    expect(textToCopy(passage, ayahs[1], "1:2")).toBe("second\n\nUm. (Tradutor)\n\n1:2");
  });

  it("gives the first half of a split verse the translation under the second", () => {
    expect(textToCopy(passage, ayahs[0], "1:1")).toBe("first\n\nUm. (Tradutor)\n\n1:1");
  });

  it("gives a merged ayah all its verses", () => {
    expect(textToCopy(passage, ayahs[2], "1:3")).toBe("third\n\nDois. Três. (Tradutor)\n\n1:3");
  });

  it("leaves the translation out when none is chosen", () => {
    expect(textToCopy({ ...passage, translation: null }, ayahs[0], "1:1")).toBe("first\n\n1:1");
  });
});
