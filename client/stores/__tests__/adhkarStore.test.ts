import { beforeEach, expect, test, vi } from "vitest";
import { createFakePhone } from "../../../test/fakes/fakePhone";
import { NOW, startOn } from "../../../test/support/startOn";

beforeEach(() => void vi.useFakeTimers({ now: NOW }));

async function start(phone = createFakePhone()) {
  const runtime = await startOn(phone);
  const { adhkar } = runtime;
  const dhikr = (await adhkar.load()).morning.find(({ repeat }) => repeat === 100)!;
  async function tap(times: number) {
    for (let done = 0; done < times; done++) adhkar.count(dhikr);
    await vi.advanceTimersByTimeAsync(0);
  }
  return { phone, runtime, dhikr, tap, count: () => adhkar.getState().counts[dhikr.id] ?? 0 };
}

test("a hundred fast taps survive a kill as a hundred", async () => {
  const { phone, tap } = await start();
  await tap(100);
  expect((await start(phone)).count()).toBe(100);
});

test("the count stops at the target", async () => {
  const { tap, count } = await start();
  await tap(105);
  expect(count()).toBe(100);
});

test("each tap is light, and the last is firm", async () => {
  const { phone, tap } = await start();
  await tap(101);
  expect(phone.system.log.pulses).toEqual([...Array(99).fill("light"), "firm"]);
});

test("counts reset at the phone's own midnight while the app stays open", async () => {
  const { tap, count } = await start(createFakePhone({ timeZone: "Asia/Tokyo" }));
  await tap(3);
  await vi.advanceTimersByTimeAsync(5 * 3_600_000 - 1);
  expect(count()).toBe(3);
  await vi.advanceTimersByTimeAsync(1);
  expect(count()).toBe(0);
});

test("yesterday's counts are gone at the next start", async () => {
  const { phone, tap } = await start();
  await tap(3);
  vi.setSystemTime("2027-01-16T06:00Z");
  expect((await start(phone)).count()).toBe(0);
});

test("a reset can be undone", async () => {
  const { runtime, dhikr, tap, count } = await start();
  await tap(70);
  runtime.adhkar.reset([dhikr]);
  runtime.messages.getState().latest?.action?.onPress();
  expect(count()).toBe(70);
});
