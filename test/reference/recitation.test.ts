import { beforeEach, expect, test, vi } from "vitest";
import { MOSQUE } from "@/constants/mosque";
import { NUMBERING_TABLES } from "@/data/numberingTables";
import { SURAHS } from "@/data/surahs";
import { createNumbering } from "@/domain/quran/numbering";
import { surahTracks } from "@/domain/recitation/tracks";
import { RIWAYAT } from "@/types/quran";
import { createFakePhone } from "../fakes/fakePhone";
import { startListener } from "../support/listening";

beforeEach(() => void vi.useFakeTimers());

test("Qalun 32:1 plays two Hafs files under one highlight", async () => {
  const { player, hear, listening } = await startListener(createFakePhone(), "qalun");
  player.playFrom({ surah: 32, ayah: 1 });
  await hear(2);
  expect(listening()?.ayahs).toEqual({ first: 1, last: 1 });
  expect(await hear(1)).toEqual(["001001", "032001", "032002"]);
});

test("Warsh 2:253–254 are highlighted together while 002255 plays once", async () => {
  const { player, hear, listening } = await startListener(createFakePhone(), "warsh");
  player.playFrom({ surah: 2, ayah: 254 });
  await hear(0);
  expect(listening()?.ayahs).toEqual({ first: 253, last: 254 });
  expect(await hear(2)).toEqual(["002255", "002256"]);
});

test("changing riwaya while listening keeps to the same words", async () => {
  const { runtime, player, hear, listening } = await startListener();
  player.playFrom({ surah: 18, ayah: 45 });
  runtime.quran.choose({ riwaya: "warsh" });
  expect(listening()?.ayahs.first).toBe(44);
  expect(await hear(1)).toEqual(["018045"]);
});

test.each(RIWAYAT)(
  "every file of a %s reciter plays once and in order, whatever the text",
  (riwaya) => {
    const numbering = createNumbering(NUMBERING_TABLES);
    const reciter = { ...MOSQUE.reciters[0], riwaya, basmalaFile: "000000.mp3" };
    for (const { number: surah } of SURAHS) {
      const ayahs = Array.from(
        { length: numbering.ayahCount(surah, riwaya) },
        (_, index) => index + 1,
      );
      const hasBasmalaFile = surah !== 9 && !(surah === 1 && riwaya === "hafs");
      for (const shown of RIWAYAT) {
        const played = surahTracks(surah, shown, reciter, numbering).map(({ file }) =>
          Number(file.slice(3, 6)),
        );
        expect(played).toEqual(hasBasmalaFile ? [0, ...ayahs] : ayahs);
      }
    }
  },
);
