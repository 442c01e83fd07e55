import { expect, test } from "vitest";
import { calendarDay, calendarOf, january } from "../../../../test/support/calendars";
import { FUNCHAL, timetableAt, timetableWith } from "../../../../test/support/timetables";
import { nextPrayer, pendingIqama } from "../nextPrayer";

const DATE = "2027-01-15";
const offsets = { fajr: 0, dhuhr: 0, asr: 0, maghrib: 0, isha: 10 };
const calendar = january({ iqama: { isha: "19:15" } });

test("calendar times are the mosque's, whatever the phone's zone", () => {
  const { times } = timetableWith({ calendar, phoneTimeZone: "Asia/Tokyo" }).day(DATE);
  expect(times.fajr).toEqual(new Date("2027-01-15T06:19Z"));
});

test.each(["official", "calculated"] as const)("an offset moves %s times", (source) => {
  expect(timetableWith({ calendar, source, offsets }).day(DATE).times.isha).toEqual(
    new Date("2027-01-15T19:10Z"),
  );
});

test("an offset never moves the iqama", () => {
  expect(timetableWith({ calendar, offsets }).day(DATE).iqama.isha).toEqual(
    new Date("2027-01-15T19:15Z"),
  );
});

test.each([
  [49, 39.176, "official"],
  [51, 39.195, "calculated"],
])("%i km from the mosque, at %f° north, times are %s", (_km, latitude, source) => {
  expect(timetableAt(latitude, -9.1586, "Europe/Lisbon", { calendar }).day(DATE).source).toBe(
    source,
  );
});

test("another place has no iqama", () => {
  expect(timetableWith({ calendar, phoneLocation: FUNCHAL }).day(DATE).iqama).toEqual({});
});

test("an Isha after midnight is still next at 00:01", () => {
  const oslo = timetableAt(59.91, 10.75, "Europe/Oslo", { method: "mwl" });
  expect(nextPrayer(oslo, new Date("2027-06-22T00:01+02:00"))).toMatchObject({
    prayer: "isha",
    day: { date: "2027-06-21" },
  });
});

test("the pending iqama is tonight's, not tomorrow's", () => {
  const days = [
    calendarDay(DATE, { iqama: { isha: "19:15" } }),
    calendarDay("2027-01-16", { iqama: { isha: "19:30" } }),
  ];
  const pending = pendingIqama(
    timetableWith({ calendar: calendarOf(days) }),
    new Date("2027-01-15T19:05Z"),
  );
  expect(pending?.at).toEqual(new Date("2027-01-15T19:15Z"));
});

test("a late Isha's iqama after midnight is on the next date", () => {
  const late = january({ isha: "23:55", iqama: { isha: "00:05" } });
  expect(timetableWith({ calendar: late }).day(DATE).iqama.isha).toEqual(
    new Date("2027-01-16T00:05Z"),
  );
});
