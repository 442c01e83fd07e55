import fc from "fast-check";
import { afterEach, beforeEach, describe, expect, test, vi } from "vitest";
import type { Qibla } from "@/domain/qibla/qibla";
import { createFakeCompass, type Pose } from "../../../test/fakes/fakeCompass";
import { createCompassStore } from "../compassStore";

const EARTH = { declination: -12, dip: 52, strength: 44, horizontalStrength: 27 };
const QIBLA: Qibla = {
  bearing: 98,
  distanceKm: 5000,
  isAtKaaba: false,
  isNearMagneticPole: false,
  declination: EARTH.declination,
  expectedField: EARTH,
};
const SAMPLE_SECONDS = 0.04;

function setUp(earth = EARTH) {
  const compass = createFakeCompass(() => earth);
  const headings: number[] = [];
  const pulse = vi.fn();
  const store = createCompassStore(compass, {
    onHeading: (heading) => headings.push(heading),
    onArrival: pulse,
  });
  return {
    compass,
    store,
    headings,
    pulse,
    guidance: () => store.getState().guidance,
    face: (...directions: number[]) => directions.forEach((heading) => compass.hold({ heading })),
    async follow(qibla: Partial<Qibla> = {}) {
      const stop = store.follow({ ...QIBLA, ...qibla });
      await vi.advanceTimersByTimeAsync(0);
      return stop;
    },
  };
}

async function holding(pose: Partial<Pose>, qibla: Partial<Qibla> = {}, earth = EARTH) {
  const phone = setUp(earth);
  phone.compass.hold(pose);
  return { ...phone, stop: await phone.follow(qibla) };
}

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

describe("the heading", () => {
  test.each([
    [60, "turnRight", 38],
    [140, "turnLeft", 42],
    [300, "turnRight", 158],
  ])("of %i° from true north is told the short way round", async (heading, advice, degreesOff) => {
    const { guidance } = await holding({ heading });
    expect(guidance()).toMatchObject({ heading, advice, degreesOff });
  });

  test("turns the dial 4° through 358, 359, 1 and 2", async () => {
    const { face, headings } = await holding({ heading: 358 });
    face(359, 1, 2);
    expect(headings.map((heading) => Math.round(heading - headings[0]!))).toEqual([0, 1, 3, 4]);
  });

  test("shakes far less than the hand does", async () => {
    const { compass, headings } = await holding({ heading: 60 });
    for (let n = 0; n < 50; n++) compass.hold({ heading: n % 2 ? 56 : 64 }, SAMPLE_SECONDS);
    expect(Math.max(...headings) - Math.min(...headings)).toBeLessThan(2);
  });

  test.each([5, 25])("catches up with a turn in 0.6 s at %i samples a second", async (rate) => {
    const { compass, headings } = await holding({ heading: 20 });
    for (let n = 0; n < 0.6 * rate; n++) compass.hold({ heading: 60 }, 1 / rate);
    expect(headings.at(-1)).toBeGreaterThan(59);
  });

  test("reaches the dial with every sample, and the state at most five times a second", async () => {
    const { compass, store, headings } = await holding({ heading: 0 });
    const onChange = vi.fn();
    store.subscribe(onChange);
    for (let n = 1; n <= 25; n++) compass.hold({ heading: 3 * n }, SAMPLE_SECONDS);
    expect(headings).toHaveLength(26);
    expect(onChange.mock.calls.length).toBeLessThanOrEqual(5);
  });
});

describe("alignment", () => {
  test.each([
    [94.9, "turnRight"],
    [95.1, "aligned"],
    [100.9, "aligned"],
    [101.1, "turnLeft"],
  ])("begins within 3°, so %d° for a bearing of 98° is %s", async (heading, advice) => {
    expect((await holding({ heading })).guidance()?.advice).toBe(advice);
  });

  test("holds across north, with bearing 1° and heading 359°", async () => {
    expect((await holding({ heading: 359 }, { bearing: 1 })).guidance()?.advice).toBe("aligned");
  });

  test("pulses once however the hand wavers around the edge", async () => {
    const { face, pulse } = await holding({ heading: 60 });
    face(96, 94, 96, 92, 98, 104, 99);
    expect(pulse).toHaveBeenCalledTimes(1);
  });

  test("pulses again after the phone has clearly turned away", async () => {
    const { face, pulse } = await holding({ heading: 98 });
    face(110, 98);
    expect(pulse).toHaveBeenCalledTimes(2);
  });

  test("doesn't pulse again when a new location fix arrives", async () => {
    const { stop, follow, pulse } = await holding({ heading: 98 });
    stop();
    await follow({ bearing: 98.1 });
    expect(pulse).toHaveBeenCalledTimes(1);
  });

  test("doesn't pulse again when a magnet passes a phone that hasn't moved", async () => {
    const { compass, pulse } = await holding({ heading: 98 });
    for (let n = 0; n < 100; n++) compass.hold({ interference: n < 25 ? 90 : 0 }, SAMPLE_SECONDS);
    expect(pulse).toHaveBeenCalledTimes(1);
  });

  test("is never signalled by a magnet that drags the needle over the qibla", async () => {
    const direction = fc.integer({ min: 0, max: 359 });
    const offset = fc.integer({ min: 5, max: 355 });
    await fc.assert(
      fc.asyncProperty(direction, offset, async (bearing, away) => {
        const { compass, pulse } = await holding({ heading: bearing + away }, { bearing });
        for (let n = 0; n < 25; n++) compass.hold({ interference: 80 }, SAMPLE_SECONDS);
        expect(pulse).not.toHaveBeenCalled();
      }),
      { seed: 1, numRuns: 300 },
    );
  });

  test("is never signalled by a needle that swings back after a magnet has gone", async () => {
    for (let bearing = 70; bearing < 410; bearing += 2) {
      const { compass, pulse } = await holding({ heading: 60, interference: 80 }, { bearing });
      for (let n = 0; n < 50; n++) compass.hold({ interference: 0 }, SAMPLE_SECONDS);
      expect(pulse).not.toHaveBeenCalled();
    }
  });
});

describe("calibration", () => {
  test.each([
    ["too strong", { strength: 56 }],
    ["too weak", { strength: 33 }],
    ["dipping wrongly", { dip: 38 }],
  ])("is asked for, in place of alignment, in a field %s", async (_, change) => {
    const { guidance, pulse } = await holding({ heading: 98 }, {}, { ...EARTH, ...change });
    expect(guidance()?.advice).toBe("calibrate");
    expect(pulse).not.toHaveBeenCalled();
  });

  test.each([
    [21, "calibrate"],
    [23, "aligned"],
    [66, "aligned"],
    [68, "calibrate"],
  ])("with no location goes by strength alone: %i µT is %s", async (strength, advice) => {
    const elsewhere = { ...EARTH, strength, dip: -30 };
    const { guidance } = await holding({ heading: 98 }, { expectedField: null }, elsewhere);
    expect(guidance()?.advice).toBe(advice);
  });

  test("is asked for, with no heading, while the sensor reports a field of zero", async () => {
    const { guidance } = await holding({}, {}, { ...EARTH, strength: 0 });
    expect(guidance()).toMatchObject({ advice: "calibrate", heading: null });
  });

  test("ends once the field is the Earth's again", async () => {
    const { compass, guidance } = await holding({ heading: 98, interference: 90 });
    compass.hold({ interference: 0 });
    expect(guidance()?.advice).toBe("aligned");
  });
});

test("a phone raised past 45° is asked to lie flat until it is well below that", async () => {
  const { compass, guidance } = await holding({ heading: 98 });
  const advice = [30, 44, 46, 44, 35].map((tilt) => {
    compass.hold({ tilt });
    return guidance()?.advice;
  });
  expect(advice).toEqual(["aligned", "aligned", "holdFlat", "holdFlat", "aligned"]);
});

describe("the sensors", () => {
  test("never start when the tab is left before the phone has answered", async () => {
    const { compass, store } = setUp();
    store.follow(QIBLA)();
    await vi.runAllTimersAsync();
    expect(compass.listenerCount()).toBe(0);
  });

  test("count as missing when asking about them fails", async () => {
    const { compass, store, follow } = setUp();
    compass.isAvailable = () => Promise.reject(new Error("No sensor service"));
    await follow();
    expect(store.getState().isAvailable).toBe(false);
  });

  test("count as missing when they stay silent for three seconds", async () => {
    const { compass, store, follow } = setUp();
    compass.watch = () => () => {};
    await follow();
    await vi.advanceTimersByTimeAsync(3000);
    expect(store.getState().isAvailable).toBe(false);
  });
});
