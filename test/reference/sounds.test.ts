import { readFileSync } from "node:fs";
import { parse } from "node:path";
import { describe, expect, it } from "vitest";
import { CATALOG } from "@/data/catalog";
import { readWav } from "../../scripts/content/sounds/__tests__/readWav";

const readBuilt = (file: string) => readFileSync(`assets/generated/${file}`);

describe("the sounds", () => {
  it("start with Madinah and end with the chime", () => {
    expect(CATALOG.sounds.map(({ id }) => id)).toEqual([
      "madinah",
      "studio",
      "malmo_fajr",
      "chime",
    ]);
  });

  it("keep the Fajr adhan for Fajr", () => {
    expect(CATALOG.sounds.filter(({ fajrOnly }) => fajrOnly)).toMatchObject([{ id: "malmo_fajr" }]);
  });

  it("have names that Android accepts and can tell apart", () => {
    const files = new Set(CATALOG.sounds.flatMap(({ file, clipFile }) => [file, clipFile]));
    const names = [...files].map((file) => parse(file).name);
    expect([...new Set(names)].filter((name) => /^[a-z][a-z0-9_]*$/.test(name))).toEqual(names);
  });
});

describe.each(CATALOG.sounds)("the iOS clip of $id", ({ clipFile }) => {
  const { container, isPcm, seconds, peak, ends } = readWav(readBuilt(clipFile));

  it("is a PCM wav", () => {
    expect([parse(clipFile).ext, container, isPcm]).toEqual([".wav", "RIFFWAVE", true]);
  });

  it("is under 30 seconds", () => {
    expect(seconds).toBeLessThan(30);
  });

  it("can be heard", () => {
    expect(peak).toBeGreaterThan(0.25);
  });

  it("starts and ends in silence", () => {
    expect(ends).toEqual([0, 0]);
  });
});

describe.each([
  ["madinah", 18],
  ["studio", 16.5],
  ["malmo_fajr", 22.3],
])("the recording %s", (id, clipSeconds) => {
  const { file, clipFile } = CATALOG.sounds.find((sound) => sound.id === id)!;

  it("is shipped whole", () => {
    expect(readBuilt(file).equals(readFileSync(`../shared/content/adhan/${id}.mp3`))).toBe(true);
  });

  it("has a clip as long as its measured pauses give", () => {
    expect(readWav(readBuilt(clipFile)).seconds).toBeCloseTo(clipSeconds, 2);
  });
});
