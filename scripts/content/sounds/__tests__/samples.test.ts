import { describe, expect, it } from "vitest";
import { fade, halveRate, mixToMono } from "../samples";

function peakAfterHalving(hertz: number) {
  const tone = new Float32Array(4410).map((_, at) => Math.sin((2 * Math.PI * hertz * at) / 44_100));
  return Math.max(...halveRate(tone).slice(10, -10));
}

describe("mixToMono", () => {
  it("averages the channels", () => {
    expect([...mixToMono([Float32Array.of(1, 1), Float32Array.of(0, -1)])]).toEqual([0.5, 0]);
  });
});

describe("halveRate", () => {
  it("keeps a voice's tones at their level", () => {
    expect(peakAfterHalving(1000)).toBeCloseTo(1, 2);
  });

  it("removes tones too high for the new rate", () => {
    expect(peakAfterHalving(19_000)).toBeLessThan(0.01);
  });
});

describe("fade", () => {
  it("silences both ends and leaves the middle alone", () => {
    const faded = fade(new Float32Array(2000).fill(1), 1000);
    expect([faded[0], faded[1000], faded[1999]]).toEqual([0, 1, 0]);
  });
});
