import { Coordinates, Qibla as adhanBearing } from "adhan";
import fc from "fast-check";
import { expect, test } from "vitest";
import { shortestTurn } from "../angles";
import { KAABA } from "../bearing";
import { findQibla } from "../qibla";

const LISBON = { latitude: 38.7356, longitude: -9.1586 };
const NOW = new Date("2027-01-15T12:00:00Z");
const from = (latitude: number, longitude: number) =>
  findQibla({ latitude, longitude }, LISBON, NOW);

test("with no location the qibla is the mosque's, 98° from Lisbon", () => {
  expect(findQibla(null, LISBON, NOW).bearing).toBeCloseTo(98, 0);
});

test("with no location no particular field is expected", () => {
  expect(findQibla(null, LISBON, NOW).expectedField).toBeNull();
});

test("the bearing agrees with the adhan library's all over the Earth", () => {
  const degrees = (max: number) => fc.integer({ min: -max, max });
  fc.assert(
    fc.property(degrees(89), degrees(180), (latitude, longitude) => {
      const expected = adhanBearing(new Coordinates(latitude, longitude));
      expect(shortestTurn(from(latitude, longitude).bearing, expected)).toBeCloseTo(0, 1);
    }),
    { seed: 1 },
  );
});

test("190 m from the Kaaba counts as being there, and 210 m does not", () => {
  const metresNorth = (metres: number) => from(KAABA.latitude + metres / 111_195, KAABA.longitude);
  expect([190, 210].map((metres) => metresNorth(metres).isAtKaaba)).toEqual([true, false]);
});

test("a compass is of no use by the magnetic pole, but is in Tromsø", () => {
  expect(from(86, 140).isNearMagneticPole).toBe(true);
  expect(from(69.65, 18.96).isNearMagneticPole).toBe(false);
});
