import { expect, test } from "vitest";
import { clockUntil, minutesUntil } from "../countdown";
import { clockTimeIn, dateIn, instantAt } from "../zonedTime";

test.each([
  ["the day before summer time", "2027-03-27", "04:59", "2027-03-27T04:59Z"],
  ["the first day of summer time", "2027-03-28", "05:57", "2027-03-28T04:57Z"],
  ["a skipped time", "2027-03-28", "01:30", "2027-03-28T01:30Z"],
  ["a repeated time", "2027-10-31", "01:30", "2027-10-31T00:30Z"],
  ["the first day of winter time", "2027-10-31", "05:30", "2027-10-31T05:30Z"],
])("Lisbon's clock on %s", (_name, date, time, instant) => {
  expect(instantAt(date, time, "Europe/Lisbon")).toEqual(new Date(instant));
});

test("an instant is read on the zone's own date and clock", () => {
  const instant = new Date("2027-01-15T18:30Z");
  expect([dateIn(instant, "Asia/Kathmandu"), clockTimeIn(instant, "Asia/Kathmandu")]).toEqual([
    "2027-01-16",
    "00:15",
  ]);
});

test("a countdown doesn't read zero before its time", () => {
  expect([clockUntil(new Date(1), new Date(0)), minutesUntil(new Date(1), new Date(0))]).toEqual([
    "00:00:01",
    1,
  ]);
});
