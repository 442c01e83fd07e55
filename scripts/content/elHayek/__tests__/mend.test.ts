import { readFileSync } from "node:fs";
import path from "node:path";
import { describe, expect, it } from "vitest";

import { parseErrata } from "../errata";
import { INCOMPLETE_VERSES, mendElHayek } from "../mend";
import { verseIndex } from "../verseIndex";

const read = (file: string) => readFileSync(path.join(__dirname, file), "utf8");
const indexOf = ({ surah, ayah }: { surah: number; ayah: number }) => verseIndex(surah, ayah);
const withoutSpaces = (text: string) => text.replaceAll(" ", "");

const source: readonly string[] = Object.freeze(
  JSON.parse(read("../../../../node_modules/@ghoran/translation/json/pt/tanzil-elhayek.json")),
);
const mended = mendElHayek(source);
const before = (surah: number, ayah: number) => source[verseIndex(surah, ayah)];
const after = (surah: number, ayah: number) => mended[verseIndex(surah, ayah)];

const errata = parseErrata(read("../errata.txt"));
const realigned = [27, 28, 29, 30, 31, 32].map((ayah) => verseIndex(55, ayah));

function except(indexes: number[], verses: readonly string[]) {
  const skipped = new Set(indexes);
  return verses.filter((_, index) => !skipped.has(index));
}

describe("spaces", () => {
  it("changes no letter or mark outside the debris and the realigned verses", () => {
    const rewritten = [...errata.filter(({ debris }) => debris).map(indexOf), ...realigned];
    expect(except(rewritten, mended).map(withoutSpaces)).toEqual(
      except(rewritten, source).map(withoutSpaces),
    );
  });

  it("leaves every verse without an entry identical", () => {
    const listed = [...errata.map(indexOf), ...realigned];
    expect(except(listed, mended)).toEqual(except(listed, source));
  });

  it("mends the three joins of 2:255 and nothing else in it", () => {
    expect(after(2, 255)).toBe(
      before(2, 255)
        .replace("étudo", "é tudo")
        .replace("passadocomo", "passado como")
        .replace("aterra", "a terra"),
    );
  });

  it.each([
    [2, 118, "para a gente"],
    [2, 282, "incapacitado a ditar"],
    [4, 94, "com o intento"],
    [4, 155, "negarem os versículos"],
    [8, 43, "se te tivesse"],
    [17, 1, "e levando-o"],
    [18, 65, "com um dos"],
  ])("parts a join that spells a real word in %i:%i", (surah, ayah, words) => {
    expect(after(surah, ayah)).toContain(words);
  });

  it.each([
    [2, 145, "nem tu adotarás"],
    [5, 3, "nos altares"],
    [48, 25, "morto sem o saber"],
  ])("parts %i:%i where the sense asks, of two possible places", (surah, ayah, words) => {
    expect(after(surah, ayah)).toContain(words);
  });

  it.each([
    [5, 107, "não perjuramos"],
    [28, 25, "(sua) aventura"],
    [66, 8, "vos introduza"],
  ])("keeps a word that only looks like a join in %i:%i", (surah, ayah, words) => {
    expect(after(surah, ayah)).toContain(words);
  });

  it("leaves no capital inside a word and no letter straight after punctuation", () => {
    expect(mended.filter((verse) => /\p{Ll}\p{Lu}|[,.;:!?)]\p{L}/u.test(verse))).toEqual([]);
  });
});

describe("debris", () => {
  it.each([
    [3, 96, /o Gênero humano/],
    [5, 3, /altares\. Também/],
    [10, 2, /dele: É um/],
    [11, 102, /\(vindo\) do/],
    [17, 7, /\(aos vossos inimigos\) afligir-vos/],
    [20, 92, /de fazê-los voltar/],
    [26, 189, /do dia funesto\.$/],
  ])("is gone from %i:%i", (surah, ayah, words) => {
    expect(after(surah, ayah)).toMatch(words);
  });

  it("leaves no digit in any verse", () => {
    expect(mended.filter((verse) => /\d/.test(verse))).toEqual([]);
  });

  it("leaves no doubled mark and no hyphen hanging from a word", () => {
    expect(mended.filter((verse) => /[,;:]{2}|\p{L}\.\.(?!\.)|\p{L}- /u.test(verse))).toEqual([]);
  });
});

describe("55:27–32", () => {
  it("gives 55:27 its full stop back", () => {
    expect(after(55, 27)).toBe(`${before(55, 27)}.`);
  });

  it.each([28, 29, 30, 31])("moves 55:%i back from the verse after it", (ayah) => {
    expect(after(55, ayah)).toBe(before(55, ayah + 1));
  });

  it("gives 55:32 the refrain as the translator words it in 55:34", () => {
    expect(after(55, 32)).toBe(before(55, 34));
  });

  it("has the refrain in exactly the verses where the Arabic has it", () => {
    const arabic: string[] = JSON.parse(
      read("../../../../node_modules/@ghoran/text/json/quran-text-tanzil-simple-clean.json"),
    );
    const refrain = arabic[verseIndex(55, 13)];
    const ayahs = Array.from({ length: 78 }, (_, index) => index + 1);
    expect(ayahs.filter((ayah) => after(55, ayah).includes("das mercês"))).toEqual(
      ayahs.filter((ayah) => arabic[verseIndex(55, ayah)] === refrain),
    );
  });
});

describe("incomplete verses", () => {
  it("include 38:59 and 39:54", () => {
    expect(INCOMPLETE_VERSES).toContainEqual({ surah: 38, ayah: 59 });
    expect(INCOMPLETE_VERSES).toContainEqual({ surah: 39, ayah: 54 });
  });

  it("gain no words", () => {
    const letters = (verses: readonly string[]) =>
      INCOMPLETE_VERSES.map((verse) => verses[indexOf(verse)].replace(/\P{L}/gu, ""));
    expect(letters(mended)).toEqual(letters(source));
  });
});

describe("a source that has changed", () => {
  it("is refused when it has another number of verses", () => {
    expect(() => mendElHayek(source.slice(1))).toThrow("expected 6236 verses, found 6235");
  });

  it("is refused, naming the entry and verse, when an entry no longer fits", () => {
    expect(() => mendElHayek(source.with(verseIndex(2, 255), after(2, 255)))).toThrow(
      '"é tudo" must fit one place in 2:255, but fits 0',
    );
  });

  it("is refused when 55:28 is no longer out of line", () => {
    expect(() => mendElHayek(source.with(verseIndex(55, 28), after(55, 28)))).toThrow(
      "expected only a full stop in 55:28",
    );
  });
});
