import { describe, expect, it } from "vitest";
import { readShifts } from "../ayahMap";

const AYAHS = ["a b", "c d e", "f", "g"].map((text, at) => ({ surah: 1, ayah: at + 1, text }));
const shiftsOf = (...rows: string[]) =>
  readShifts(["surah,ayah,warsh", ...rows].join("\n"), "warsh", AYAHS);

describe("readShifts", () => {
  it("keeps nothing where the numbers agree", () => {
    expect(shiftsOf("1,1,1:1", "1,2,1:2", "2,1,2:1")).toEqual({});
  });

  it("keeps a merge, but not the verses that follow on from it", () => {
    expect(shiftsOf("1,1,1:1", "1,2,1:1", "1,3,1:2")).toEqual({
      1: [{ hafsAyah: 2, first: 1, last: 1 }],
    });
  });

  it("counts the words before each cut of a split", () => {
    expect(shiftsOf("1,1,1:1-3", "1,2,1:4")).toEqual({
      1: [{ hafsAyah: 1, first: 1, last: 3, cuts: [2, 3] }],
    });
  });

  it("refuses a verse with no number", () => {
    expect(() => shiftsOf("1,1,")).toThrow("no warsh number for 1:1");
  });
});
