import { expect, test, vi } from "vitest";
import { earthFieldAt } from "../earthField";

const LISBON = { latitude: 38.73, longitude: -9.16 };
const fieldIn = (year: number) => earthFieldAt(LISBON, new Date(Date.UTC(year, 0)));

// magvar warns once when asked about a year after its model's last.
vi.spyOn(console, "warn").mockImplementation(() => {});

test("Lisbon's field is about 44 microtesla and dips about 52°", () => {
  const { strength, dip } = fieldIn(2027);
  expect(strength).toBeCloseTo(44, 0);
  expect(Math.abs(dip - 52)).toBeLessThan(1);
});

test("the drift carries on after the model's last year", () => {
  const driftWithin = fieldIn(2029).declination - fieldIn(2025).declination;
  expect(fieldIn(2034).declination - fieldIn(2030).declination).toBeCloseTo(driftWithin, 1);
});

test("a clock set far ahead gets the field of 2035", () => {
  expect(fieldIn(2099)).toEqual(fieldIn(2035));
});

test("a clock set far back gets the field of 2025", () => {
  expect(fieldIn(1970)).toEqual(fieldIn(2025));
});
