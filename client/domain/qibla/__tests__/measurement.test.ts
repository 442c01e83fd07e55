import fc from "fast-check";
import { expect, test } from "vitest";
import { sensorVectors } from "../../../../test/fakes/fakeCompass";
import { shortestTurn } from "../angles";
import { measure } from "../measurement";

const FACE_UP = { x: 0, y: 0, z: 1 };
const NOTHING = { x: 0, y: 0, z: 0 };

test.each([
  ["top", { x: 0, y: 27, z: -35 }, 0],
  ["left edge", { x: -27, y: 0, z: -35 }, 90],
  ["bottom", { x: 0, y: -27, z: -35 }, 180],
  ["right edge", { x: 27, y: 0, z: -35 }, 270],
])("a flat phone finds its heading when north is at its %s", (_, field, heading) => {
  expect(measure({ field, up: FACE_UP, seconds: 0 }).magneticHeading).toBeCloseTo(heading);
});

test("tilt and roll change neither the heading nor the dip, in either hemisphere", () => {
  const lean = fc.integer({ min: -80, max: 80 });
  const pose = fc.record({ heading: fc.integer({ min: 0, max: 359 }), tilt: lean, roll: lean });
  fc.assert(
    fc.property(pose, lean, (held, dip) => {
      const vectors = sensorVectors(held, { declination: 0, dip, strength: 44 });
      const measured = measure({ ...vectors, seconds: 0 });
      expect(shortestTurn(measured.magneticHeading!, held.heading)).toBeCloseTo(0);
      expect(measured.dip).toBeCloseTo(dip);
    }),
    { seed: 1 },
  );
});

test("a phone lying face down is not flat", () => {
  const up = { x: 0, y: 0, z: -1 };
  expect(measure({ field: { x: 0, y: 27, z: 35 }, up, seconds: 0 }).tilt).toBe(180);
});

test.each([
  ["no field", NOTHING, FACE_UP],
  ["a field straight down", { x: 0, y: 0, z: -55 }, FACE_UP],
  ["free fall", { x: 0, y: 27, z: -35 }, NOTHING],
])("%s gives no heading", (_, field, up) => {
  expect(measure({ field, up, seconds: 0 }).magneticHeading).toBeNull();
});
