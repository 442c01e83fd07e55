import fc from "fast-check";
import { expect, test } from "vitest";
import { MADHABS, METHODS, TIMES_OF_DAY } from "@/types/prayer";
import { timetableAt } from "../../../../test/support/timetables";
import { addDays, datesFrom } from "../../civilDate";
import { minutesUntil } from "../../countdown";
import { dateIn } from "../../zonedTime";
import type { Timetable } from "../timetable";

function expectOrderedUntilNextFajr(timetable: Timetable, date: string) {
  const { times } = timetable.day(date);
  const instants = [
    ...TIMES_OF_DAY.map((name) => times[name]),
    timetable.day(addDays(date, 1)).times.fajr,
  ];
  const gaps = instants.slice(1).map((instant, index) => +instant - +instants[index]);
  expect(Math.min(...gaps)).toBeGreaterThan(0);
  expect(dateIn(times.dhuhr, timetable.timeZone)).toBe(date);
}

function zoneOf(longitude: number) {
  const hours = Math.round(longitude / 15);
  return `Etc/GMT${hours > 0 ? "-" : "+"}${Math.abs(hours)}`;
}

test.each([
  ["anywhere", 0, 90],
  ["where twilight lasts all night", 45, 70],
])("%s, six times are in order and Isha precedes the next Fajr", (_name, min, max) => {
  const hundredths = (from: number, to: number) =>
    fc.noBias(fc.integer({ min: from * 100, max: to * 100 })).map((value) => value / 100);
  const inputs = fc.record({
    latitude: hundredths(min, max),
    sign: fc.constantFrom(1, -1),
    longitude: hundredths(-180, 180),
    day: fc.noBias(fc.nat(3650)),
    method: fc.constantFrom(...METHODS),
    madhab: fc.constantFrom(...MADHABS),
  });
  fc.assert(
    fc.property(inputs, ({ latitude, sign, longitude, day, ...settings }) => {
      expectOrderedUntilNextFajr(
        timetableAt(sign * latitude, longitude, zoneOf(longitude), settings),
        addDays("2027-01-01", day),
      );
    }),
    { numRuns: 2000 },
  );
});

test("under the midnight sun the times are a marked estimate", () => {
  const timetable = timetableAt(66.72, 17.72, "Europe/Stockholm");
  expectOrderedUntilNextFajr(timetable, "2027-06-21");
  expect(timetable.day("2027-06-21").isPolarEstimate).toBe(true);
});

test("London's midsummer needs no estimate", () => {
  const timetable = timetableAt(51.51, -0.13, "Europe/London", { method: "mwl" });
  expectOrderedUntilNextFajr(timetable, "2027-06-21");
  expect(timetable.day("2027-06-21").isPolarEstimate).toBe(false);
});

test.each([
  ["2027-02-15", 120],
  ["2027-01-15", 90],
])("in Makkah on %s, Umm al-Qura's Isha is %i minutes after Maghrib", (date, minutes) => {
  const { times } = timetableAt(21.42, 39.83, "Asia/Riyadh", { method: "ummAlQura" }).day(date);
  expect(minutesUntil(times.isha, times.maghrib)).toBe(minutes);
});

test.each([
  ["Pacific/Apia", -13.83, -171.77],
  ["Pacific/Kiritimati", 1.87, -157.43],
  ["Pacific/Tongatapu", -21.14, -175.2],
  ["Pacific/Chatham", -43.95, -176.55],
  ["Pacific/Fiji", -16.43, 179.37],
  ["Pacific/Fiji", -18.2, -178.8],
  ["Pacific/Honolulu", 21.31, -157.86],
])("by the date line, in %s, Dhuhr falls on its own day", (zone, latitude, longitude) => {
  const year = datesFrom("2027-01-01", 365);
  const days = year.map(timetableAt(latitude, longitude, zone).day);
  expect(days.map(({ times }) => dateIn(times.dhuhr, zone))).toEqual(year);
});

test("Tehran's Isha follows its Maghrib even on a very short night", () => {
  expectOrderedUntilNextFajr(timetableAt(61.06, 0, "UTC", { method: "tehran" }), "2034-06-08");
});

test.each([
  [51.36, -0.54, "moonsighting", "2029-07-20T21:19Z"],
  [-59.08, 0, "mwl", "2028-02-12T22:23Z"],
] as const)(
  "at %f, %f Isha holds steady on the night the sun grazes its angle",
  (latitude, longitude, method, isha) => {
    const { times } = timetableAt(latitude, longitude, "UTC", { method }).day(isha.slice(0, 10));
    expect(times.isha).toEqual(new Date(isha));
  },
);
