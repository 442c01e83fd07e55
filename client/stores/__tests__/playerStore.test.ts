import { beforeEach, describe, expect, test, vi } from "vitest";
import { CATALOG } from "@/data/catalog";
import { createFakePhone } from "../../../test/fakes/fakePhone";
import { MEDIA_URL } from "../../../test/fakes/fakeServer";
import { lastMessage } from "../../../test/support/startOn";
import { startListener } from "../../../test/support/listening";

const BASMALA = "001001";

beforeEach(() => void vi.useFakeTimers());

test.each([
  ["a surah opens with the basmala", 112, 1, [BASMALA, "112001"]],
  ["al-Fatiha has its basmala once", 1, 1, [BASMALA, "001002"]],
  ["at-Tawba has none", 9, 1, ["009001", "009002"]],
  ["mid-surah there is none", 18, 45, ["018045", "018046"]],
])("%s", async (_name, surah, ayah, files) => {
  const { player, hear } = await startListener();
  player.playFrom({ surah, ayah });
  expect(await hear(2)).toEqual(files);
});

test("the player closes at the end of the surah", async () => {
  const { player, hear, listening } = await startListener();
  player.playFrom({ surah: 112, ayah: 4 });
  await hear(1);
  expect(listening()).toBeNull();
});

test("a repeating range has the basmala once", async () => {
  const { player, hear } = await startListener();
  player.playFrom({ surah: 18, ayah: 1 });
  player.setRepeat({ mode: "range", range: { first: 1, last: 3 } });
  expect(await hear(7)).toEqual([BASMALA, ...[1, 2, 3, 1, 2, 3].map((ayah) => `01800${ayah}`)]);
});

test("a repeating surah starts over from its basmala", async () => {
  const { player, hear } = await startListener();
  player.playFrom({ surah: 112, ayah: 4 });
  player.setRepeat({ mode: "surah" });
  expect(await hear(3)).toEqual(["112004", BASMALA, "112001"]);
});

test("choosing a repeat leaves a paused recitation paused", async () => {
  const { player, hear } = await startListener();
  player.playFrom({ surah: 18, ayah: 5 });
  player.pause();
  player.setRepeat({ mode: "surah" });
  expect(await hear(1)).toEqual([]);
});

test("next moves a repeating ayah on", async () => {
  const { player, hear } = await startListener();
  player.playFrom({ surah: 18, ayah: 5 });
  player.setRepeat({ mode: "ayah" });
  await hear(2);
  player.step("next");
  expect(await hear(2)).toEqual(["018005", "018005", "018006", "018006"]);
});

test("previous goes back past the ayah that playing began at", async () => {
  const { player, hear } = await startListener();
  player.playFrom({ surah: 18, ayah: 5 });
  await hear(0);
  player.step("previous");
  expect(await hear(1)).toEqual(["018004"]);
});

test("another reciter carries on from the same ayah", async () => {
  const { phone, runtime, player, hear } = await startListener();
  player.playFrom({ surah: 18, ayah: 5 });
  await hear(1);
  runtime.quran.choose({ reciterId: "husary" });
  await hear(0);
  expect(phone.audio.sounding()).toEqual([`${MEDIA_URL}/audio/husary/018006.mp3`]);
});

test("the lock screen names the ayah and the reciter", async () => {
  const { phone, player, hear } = await startListener();
  player.playFrom({ surah: 18, ayah: 5 });
  await hear(1);
  expect(phone.audio.lockScreen).toEqual({ title: "Al-Kahf 18:6", artist: "Mishary Alafasy" });
});

test("offline, a downloaded surah plays to the end", async () => {
  const { phone, runtime, player, hear } = await startListener();
  await runtime.quran.downloadsOf(runtime.mosque.reciters[0]).download([112]);
  phone.world.setState({ isConnected: false });
  player.playFrom({ surah: 112, ayah: 1 });
  expect(await hear(5)).toEqual([BASMALA, "112001", "112002", "112003", "112004"]);
});

test("an adhan preview and the recitation take turns", async () => {
  const { phone, runtime, player, hear } = await startListener();
  player.playFrom({ surah: 18, ayah: 5 });
  await hear(0);
  await runtime.soundPreview.play(CATALOG.sounds[0]);
  expect(phone.audio.sounding()).toEqual([expect.stringContaining("sounds/")]);
  player.resume();
  expect(phone.audio.sounding()).toEqual([expect.stringContaining("018005")]);
});

describe.each(["ios", "android"] as const)("on %s", (platform) => {
  const start = () => startListener(createFakePhone({}, platform));

  test("a lost connection stops with its message, and play resumes at that ayah", async () => {
    const { phone, runtime, player, hear } = await start();
    player.playFrom({ surah: 18, ayah: 5 });
    await hear(0);
    phone.world.setState({ isConnected: false });
    await hear(1);
    expect(lastMessage(runtime)).toBe("Audio needs connection.");

    phone.world.setState({ isConnected: true });
    player.resume();
    expect(await hear(1)).toEqual(["018005", "018006"]);
  });

  test.each([3, 4])(
    "a missing ayah %i is not passed over, or blamed on the connection",
    async (ayah) => {
      const { phone, runtime, player, hear, listening } = await start();
      phone.server.missingFiles = [`11200${ayah}.mp3`];
      player.playFrom({ surah: 112, ayah: ayah - 1 });
      await hear(1);
      await vi.advanceTimersByTimeAsync(15_000);
      expect(lastMessage(runtime)).toMatch(/isn’t available/);
      expect(listening()).toMatchObject({ phase: "paused", ayahs: { first: ayah } });
    },
  );
});
