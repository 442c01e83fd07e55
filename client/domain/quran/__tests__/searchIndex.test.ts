import { describe, expect, it } from "vitest";
import { scanIndex } from "../searchIndex";

const INDEX = '[1,1," sol e sol "]\n[1,2," lua "]\n[20,130," a lua e o solo "]\n';
const scan = (...terms: string[]) =>
  [...scanIndex(INDEX, terms)].map(({ surah, ayah }) => `${surah}:${ayah}`);

describe("scanIndex", () => {
  it("gives each verse once, from the first line to the last", () => {
    expect(scan("sol")).toEqual(["1:1", "20:130"]);
  });

  it("takes a term between spaces as a whole word", () => {
    expect(scan(" sol ")).toEqual(["1:1"]);
  });

  it("wants every term in the same verse", () => {
    expect(scan("sol", "lua")).toEqual(["20:130"]);
  });

  it("finds nothing for no terms", () => {
    expect(scan()).toEqual([]);
  });
});
