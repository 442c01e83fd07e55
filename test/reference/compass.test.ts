import { readFileSync } from "node:fs";
import { expect, test } from "vitest";
import { qiblaBearing } from "@/domain/qibla/bearing";
import { earthFieldAt } from "@/domain/qibla/earthField";
import type { Coordinates } from "@/types/place";

const read = (name: string) => readFileSync(`../shared/reference/compass/${name}`, "utf8");

function fromDecimalYear(decimalYear: number) {
  const year = Math.floor(decimalYear);
  const [start, end] = [Date.UTC(year, 0), Date.UTC(year + 1, 0)];
  return new Date(start + (decimalYear - year) * (end - start));
}

test("all 11 published bearings match within 0.005°", () => {
  const cities: (Coordinates & { place: string; bearing: number })[] = JSON.parse(
    read("qibla.json"),
  );
  expect(cities).toHaveLength(11);
  for (const city of cities) expect(qiblaBearing(city), city.place).toBeCloseTo(city.bearing, 2);
});

test("all 100 of NOAA's WMM2025 test rows match in declination, dip and strength", () => {
  const rows = read("WMM2025_TestValues.txt")
    .split("\n")
    .filter((row) => /^\d/.test(row));
  expect(rows).toHaveLength(100);
  for (const row of rows) {
    const column = (index: number) => Number(row.split(/\s+/)[index]);
    const place = { latitude: column(2), longitude: column(3) };
    expect(earthFieldAt(place, fromDecimalYear(column(0)), column(1)), row).toEqual({
      declination: expect.closeTo(column(4), 2),
      dip: expect.closeTo(column(5), 2),
      horizontalStrength: expect.closeTo(column(6) / 1000, 3),
      strength: expect.closeTo(column(10) / 1000, 3),
    });
  }
});
