import { describe, expect, it } from "vitest";
import { buildChime } from "../chime";
import { readWav } from "./readWav";

const { sound, files } = buildChime();
const wav = readWav(files[sound.file]);

describe("the chime", () => {
  it("is one file for both platforms", () => {
    expect(Object.keys(files)).toEqual([sound.clipFile]);
  });

  it("lasts as long as the catalog says", () => {
    expect(wav.seconds).toBe(sound.durationSeconds);
  });

  it("is loud, without clipping", () => {
    expect(wav.peak).toBeGreaterThan(0.5);
    expect(wav.peak).toBeLessThan(1);
  });

  it("starts and ends in silence", () => {
    expect(wav.ends).toEqual([0, 0]);
  });
});
