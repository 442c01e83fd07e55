import { describe, expect, it } from "vitest";
import { parseQuery, withoutArticles } from "../query";

describe("parseQuery", () => {
  it.each([
    "2:255",
    "2 255",
    "2.255",
    "2, 255",
    "2:255-257",
    "٢:٢٥٥",
    "۲:۲۵۵",
    "\u200F2:\u200E255 ",
  ])("reads %j as a reference", (input) => {
    expect(parseQuery(input)).toEqual({ words: "", numbers: [2, 255] });
  });

  it("reads a half-typed reference as its surah", () => {
    expect(parseQuery("2:").numbers).toEqual([2]);
  });

  it("parts words from the numbers after them", () => {
    expect(parseQuery("kahf 10")).toEqual({ words: "kahf ", numbers: [10] });
  });

  it("takes no number from before the words", () => {
    expect(parseQuery("7 céus")).toEqual({ words: "7 céus", numbers: [] });
  });
});

describe("withoutArticles", () => {
  it("drops articles that stand alone", () => {
    expect(withoutArticles("o sol the moon l aube al kahf")).toEqual([
      "sol",
      "moon",
      "aube",
      "kahf",
    ]);
  });

  it("takes the Arabic article off its word", () => {
    expect(withoutArticles("الكهف")).toEqual(["كهف"]);
  });

  it.each(["الله", "الم"])("leaves %s whole", (word) => {
    expect(withoutArticles(word)).toEqual([word]);
  });
});
