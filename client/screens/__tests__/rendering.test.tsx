import { expect, jest, test } from "@jest/globals";
import { AppText } from "@/components/AppText";
import { happen, openApp, press, wait } from "../../../test/support/app";

// Everything on screen has text, so the texts that render tell what rendered.
jest.mock("@/components/AppText", () => ({
  AppText: jest.fn(jest.requireActual<{ AppText: () => unknown }>("@/components/AppText").AppText),
}));

async function textsRenderedBy(event: () => Promise<void>) {
  jest.mocked(AppText).mockClear();
  await event();
  return jest.mocked(AppText).mock.calls.map(([{ children }]) => String(children));
}

async function listen() {
  const phone = await openApp();
  await press("Quran", "Al-Fatiha", "Ayah 2", "Play from here");
  await wait(1000);
  return phone;
}

test("a second renders only the countdown", async () => {
  await openApp();
  expect(await textsRenderedBy(() => wait(1000))).toEqual(["02:50:59"]);
});

test("an adhkar tap renders only its counter", async () => {
  await openApp();
  await press("Adhkar", /^After prayer/);
  expect(await textsRenderedBy(() => press("Count, 0 of 33"))).toEqual(["1 / 33"]);
});

test("the next ayah renders two rows", async () => {
  const phone = await listen();
  const texts = await textsRenderedBy(() => happen(phone.audio.finishTrack));
  expect(texts.filter((text) => /^1:\d$/.test(text))).toEqual(["1:2", "1:3"]);
});

test("a progress tick renders nothing", async () => {
  const phone = await listen();
  expect(await textsRenderedBy(() => happen(phone.audio.tick))).toEqual([]);
});

test("the countdown stops on another tab", async () => {
  await openApp();
  await press("More");
  expect(await textsRenderedBy(() => wait(120_000))).toEqual([]);
});

test("no timer runs in the background", async () => {
  const phone = await openApp();
  await happen(() => phone.world.setState({ isInFront: false }));
  await wait(1000);
  expect(jest.getTimerCount()).toBe(0);
});
