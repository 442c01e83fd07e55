import { describe, expect, it } from "vitest";
import { readManifest } from "../../manifest";
import { readOtherRiwayat } from "../mushaf";

const ROWS = [
  { sura_no: 1, aya_no: 1, aya_text: " e\u0301  b\u00A0\uFC00", jozz: 1, page: "34-35" },
  { sura_no: 1, aya_no: 2, aya_text: "c\uFC01", jozz: 1, page: "35" },
];
const FILES = {
  "quran/warsh.json": JSON.stringify(ROWS),
  "fonts/warsh.ttf": "font",
  "quran/ayah-map.csv": "surah,ayah,warsh\n1,1,1:1",
};

function readWithout(missing?: string) {
  const files = Object.entries(FILES).filter(([file]) => file !== missing);
  return readOtherRiwayat(
    readManifest(),
    new Map(files.map(([file, text]) => [file, Buffer.from(text)])),
  );
}

describe("readOtherRiwayat", () => {
  it("takes off the closing ornament, and neither trims nor normalises the rest", () => {
    expect(readWithout()[0].ayahs.map(({ text }) => text)).toEqual([" e\u0301  b", "c"]);
  });

  it("gives an ayah the page that it starts on", () => {
    expect(readWithout()[0].ayahs.map(({ page }) => page)).toEqual([34, 35]);
  });

  it.each(Object.keys(FILES))("leaves a riwaya out when %s is missing", (file) => {
    expect(readWithout(file)).toEqual([]);
  });
});
