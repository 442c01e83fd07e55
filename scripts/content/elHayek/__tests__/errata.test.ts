import { describe, expect, it } from "vitest";

import { applyErratum, parseErrata } from "../errata";

const mend = (verse: string, entries: string) =>
  parseErrata(`2:255 ${entries}`).reduce(applyErratum, verse);

describe("parseErrata", () => {
  it("reads both kinds of entry, past comments and Windows line ends", () => {
    expect(parseErrata("# note\r\n\r\n11:102 é terrível | vindo0 > vindo)\r\n")).toEqual([
      { surah: 11, ayah: 102, mended: "é terrível" },
      { surah: 11, ayah: 102, debris: "vindo0", mended: "vindo)" },
    ]);
  });

  it("refuses a line that names no verse", () => {
    expect(() => parseErrata("a terra")).toThrow('found "a terra"');
  });
});

describe("applyErratum", () => {
  it("leaves longer words alone, accented ones included", () => {
    expect(mend("éaterra aterrar aterra", "a terra")).toBe("éaterra aterrar a terra");
  });

  it("passes over a place that already reads right", () => {
    expect(mend("a terra, aterra", "a terra")).toBe("a terra, a terra");
  });

  it("tells two places apart by the word that follows", () => {
    expect(mend("como ele, como intento", "com o intento")).toBe("como ele, com o intento");
  });

  it("takes punctuation in an entry literally", () => {
    expect(mend("casa 12, casa (12)", "casa (12) > casa")).toBe("casa 12, casa");
  });

  it("refuses an entry that fits nowhere", () => {
    expect(() => mend("a terra", "a terra")).toThrow(
      '"a terra" must fit one place in 2:255, but fits 0',
    );
  });

  it("refuses an entry that fits two places", () => {
    expect(() => mend("aterra, aterra", "a terra")).toThrow("but fits 2");
  });
});
