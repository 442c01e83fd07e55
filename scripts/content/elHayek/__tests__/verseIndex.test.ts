import { describe, expect, it } from "vitest";

import { verseIndex } from "../verseIndex";

describe("verseIndex", () => {
  it("counts from zero through every surah", () => {
    expect([verseIndex(1, 1), verseIndex(2, 1), verseIndex(114, 6)]).toEqual([0, 7, 6235]);
  });

  it("refuses a verse past the end of its surah", () => {
    expect(() => verseIndex(1, 8)).toThrow("There is no verse 1:8.");
  });
});
