import fc from "fast-check";
import { expect, test } from "vitest";
import { shortestTurn, wholeDegrees, wrapDegrees } from "../angles";

const angle = fc.integer({ min: -2000, max: 2000 });

test("the shortest turn reaches its goal within half a circle", () => {
  fc.assert(
    fc.property(angle, angle, (from, to) => {
      const turn = shortestTurn(from, to);
      expect(Math.abs(turn)).toBeLessThanOrEqual(180);
      expect(wrapDegrees(from + turn)).toBe(wrapDegrees(to));
    }),
    { seed: 1 },
  );
});

test("a direction just short of north is shown as 0, never as 360 or -0", () => {
  expect([359.6, -0.2].map(wholeDegrees)).toEqual([0, 0]);
});
