import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { fold, foldMushaf } from "../fold";

describe("fold", () => {
  it.each([
    ["case and accents", "MISERICÓRDIA, oração", "misericordia oracao"],
    ["hyphens and extra spaces", "  guia-nos  ", "guia nos"],
    ["apostrophes in a name", "Ma'idah", "maidah"],
    ["a French elision", "L’aube", "l aube"],
    ["ligatures", "cœur groß", "coeur gross"],
    ["Turkish's two i's", "İnsanı", "insani"],
    ["footnote markers", "vaca[1] e", "vaca e"],
    ["vowel marks and stretching", "مَكْتَـــبٌ", "مكتب"],
    ["an ayah ornament", "a\u00A0\uFC00", "a"],
  ])("evens out %s", (_what, text, folded) => {
    expect(fold(text)).toBe(folded);
  });

  it.each([
    ["أمل", "امل"],
    ["إسلام", "اسلام"],
    ["آمن", "ءامن"],
    ["مسؤول", "مسئول"],
    ["رَؤُوف", "رءوف"],
    ["مدرسة", "مدرسه"],
    ["مستشفى", "مستشفي"],
    ["کتاب", "كتاب"],
    ["سموات", "سماوات"],
  ])("reads %s and %s as one word", (one, other) => {
    expect(fold(one)).toBe(fold(other));
  });

  it.each([
    ["мой", "мои"],
    ["কাল", "কল"],
  ])("keeps %s and %s apart", (one, other) => {
    expect(fold(one)).not.toBe(fold(other));
  });

  it("leaves only letters and spaces, which is what lets an index be scanned unparsed", () => {
    const anyText = fc.oneof(fc.string(), fc.string({ unit: "binary" }));
    const property = fc.property(anyText, (text) => {
      expect(fold(text)).toMatch(/^[\p{L}\p{M} ]*$/u);
    });
    fc.assert(property, { seed: 114, numRuns: 300 });
  });
});

describe("foldMushaf", () => {
  it.each([
    ["a small alef as an alef", "ب\u0670ب", "باب"],
    ["a waw that carries one as an alef", "بو\u0670ب", "باب"],
    ["an alef maqsura that carries one as itself", "بى\u0670", "بى"],
    ["a swept-back yeh as a yeh", "ب\u06D2", "بي"],
  ])("reads %s", (_what, written, typed) => {
    expect(foldMushaf(written)).toBe(fold(typed));
  });
});
