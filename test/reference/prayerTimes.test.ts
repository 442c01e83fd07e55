import { readFileSync } from "node:fs";
import { describe, expect, test } from "vitest";
import { toMinutes } from "@/domain/clockMinutes";
import { createHijriCalendar } from "@/domain/hijri/hijriCalendar";
import { ramadanStatus } from "@/domain/hijri/ramadan";
import { nextPrayer } from "@/domain/prayer/nextPrayer";
import type { Timetable } from "@/domain/prayer/timetable";
import { clockTimeIn } from "@/domain/zonedTime";
import type { CalendarDay } from "@/types/calendar";
import { TIMES_OF_DAY, type TimeOfDay } from "@/types/prayer";
import { calendarOf } from "../support/calendars";
import { timetableAt, timetableWith } from "../support/timetables";

const read = (path: string) => JSON.parse(readFileSync(`../shared/reference/${path}.json`, "utf8"));

const LISBON: CalendarDay[] = Object.entries<any>(read("timetables/lisbon-2027")).map(
  ([date, row]) => ({ ...row, date, maghrib: row.magrib, isha: row.isha_alt }),
);
const official = timetableWith({ calendar: calendarOf(LISBON) });

function minutesOf(timetable: Timetable, date: string, name: TimeOfDay) {
  return toMinutes(clockTimeIn(timetable.day(date).times[name], timetable.timeZone));
}

function minutesAfterLisbon(timetable: Timetable, name: TimeOfDay) {
  return LISBON.map((day) => minutesOf(timetable, day.date, name) - toMinutes(day[name]));
}

describe("Lisbon's published year", () => {
  test.each(TIMES_OF_DAY)("shows its %s unchanged on every day", (name) => {
    expect(minutesAfterLisbon(official, name)).toEqual(Array(365).fill(0));
  });

  test.each(TIMES_OF_DAY)("is within 2 minutes of the mosque's own method at %s", (name) => {
    expect(
      Math.max(...minutesAfterLisbon(timetableWith(), name).map(Math.abs)),
    ).toBeLessThanOrEqual(2);
  });

  test("never has a Maghrib later than that method's", () => {
    expect(Math.min(...minutesAfterLisbon(timetableWith(), "maghrib"))).toBeGreaterThanOrEqual(0);
  });

  test.each([
    ["2027-03-27T00:00Z", "2027-03-27T04:59Z"],
    ["2027-03-28T00:00Z", "2027-03-28T04:57Z"],
    ["2027-01-15T23:59Z", "2027-01-16T06:19Z"],
    ["2027-01-16T13:00Z", "2027-01-16T15:21Z"],
  ])("at %s has its next prayer at %s", (now, at) => {
    expect(nextPrayer(official, new Date(now)).at).toEqual(new Date(at));
  });

  test("begins Ramadan at 18:08 on 7 February", () => {
    expect(ramadanStatus(official, new Date("2027-02-07T18:07Z"))).toMatchObject({
      startsAt: new Date("2027-02-07T18:08Z"),
    });
  });
});

function fromTwelveHour(text: string) {
  const [hour, minute] = text.match(/\d+/g)!.map(Number);
  return ((hour % 12) + (text.endsWith("PM") ? 12 : 0)) * 60 + minute;
}

test.each([
  ["Ankara-Turkey", "turkey"],
  ["Doha-Qatar", "qatar"],
  ["Dubai-Gulf", "dubai"],
  ["Kuwait-City-Kuwait", "kuwait"],
  ["London-MoonsightingCommittee", "moonsighting"],
  ["Makkah-UmmAlQura", "ummAlQura"],
  ["Singapore-Singapore", "singapore"],
  ["Tehran-Tehran", "tehran"],
] as const)("%s is matched within its tolerance", (file, method) => {
  const { params, times, variance = 0 } = read(`prayer-times/${file}`);
  const timetable = timetableAt(params.latitude, params.longitude, params.timezone, {
    method,
    madhab: params.madhab.toLowerCase(),
  });
  const misses = times.flatMap((row: Record<string, string>) =>
    TIMES_OF_DAY.filter(
      (name) =>
        Math.abs(minutesOf(timetable, row.date, name) - fromTwelveHour(row[name])) > variance,
    ).map((name) => `${row.date} ${name}`),
  );
  expect(times.length).toBeGreaterThan(0);
  expect(misses).toEqual([]);
});

test("every Hijri month from 1446 to 1460 has Umm al-Qura's start and length", () => {
  const { months } = read("hijri/umalqura-month-starts-1446-1460");
  const hijri = createHijriCalendar(0);
  expect(
    months.map((month: any) => ({
      ...month,
      start: hijri.startOf(month),
      days: hijri.lengthOf(month),
    })),
  ).toEqual(months);
});
