import fc from "fast-check";
import { expect, test } from "vitest";
import { TIMES_OF_DAY } from "@/types/prayer";
import { calendarDay, calendarOf, january } from "../../../../test/support/calendars";
import { parseCalendar } from "../parseCalendar";

const DAY = calendarDay("2027-01-15");
const fileWith = (changes: object) => JSON.stringify({ ...calendarOf([DAY]), ...changes });
const fileWithDay = (changes: object) => fileWith({ days: [{ ...DAY, ...changes }] });

test.each([
  ["a byte order mark", `\uFEFF${fileWith({})}`],
  ["unknown fields", fileWith({ publisher: "Office", days: [{ ...DAY, imsak: "06:09" }] })],
  ["days from two years", fileWith({ days: [DAY, calendarDay("2028-01-15")] })],
])("accepts %s", (_name, text) => {
  expect(parseCalendar(text)).toMatchObject({ ok: true, dropped: [] });
});

test.each([
  ["a time that isn't HH:mm", fileWithDay({ fajr: "6:19" }), "days[0].fajr"],
  ["24:00", fileWithDay({ isha: "24:00" }), "days[0].isha"],
  ["Maghrib before Asr", fileWithDay({ maghrib: "15:00" }), "days[0].maghrib"],
  ["two equal times", fileWithDay({ sunrise: "06:19" }), "days[0].sunrise"],
  ["an impossible date", fileWithDay({ date: "2027-02-30" }), "days[0].date"],
  ["a repeated date", fileWith({ days: [DAY, DAY] }), "days[1].date"],
  ["no days", fileWith({ days: [] }), "days"],
  ["an HTML page", "<!doctype html><title>Sign in</title>", "file"],
  ["a file over 2 MB", fileWith({ padding: "é".repeat(1_100_000) }), "file"],
])("rejects %s", (_name, text, path) => {
  expect(parseCalendar(text)).toMatchObject({ ok: false, problems: [{ path }] });
});

test.each([
  ["an iqama that isn't a time", fileWithDay({ iqama: { fajr: "soon" } }), "days[0].iqama.fajr"],
  ["an iqama before its adhan", fileWithDay({ iqama: { asr: "15:00" } }), "days[0].iqama.asr"],
  ["an Isha iqama near dawn", fileWithDay({ iqama: { isha: "05:15" } }), "days[0].iqama.isha"],
  [
    "Jumu'ah on a Saturday",
    fileWithDay({ date: "2027-01-16", jumuah: ["13:50"] }),
    "days[0].jumuah",
  ],
  [
    "a month start a week out",
    fileWith({ hijriMonths: [{ year: 1448, month: 9, start: "2027-02-15" }] }),
    "hijriMonths[0]",
  ],
  ["notices that aren't a list", fileWith({ notices: "Eid" }), "notices"],
])("drops %s and keeps the times", (_name, text, path) => {
  expect(parseCalendar(text)).toMatchObject({
    calendar: { days: [{ fajr: "06:19" }] },
    dropped: [{ path }],
  });
});

test("no stray value passes for a date or a time", () => {
  fc.assert(
    fc.property(fc.constantFrom("date", ...TIMES_OF_DAY), fc.jsonValue(), (field, value) => {
      expect(parseCalendar(fileWithDay({ [field]: value })).ok).toBe(false);
    }),
  );
});

test("no file that was cut short is accepted", () => {
  const text = JSON.stringify(january());
  fc.assert(
    fc.property(fc.nat(text.length - 1), (length) => {
      expect(parseCalendar(text.slice(0, length)).ok).toBe(false);
    }),
  );
});

test("no value in an optional field costs the times", () => {
  fc.assert(
    fc.property(fc.jsonValue(), (value) => {
      const text = fileWith({
        days: [{ ...DAY, iqama: value, jumuah: value }],
        notices: value,
        hijriMonths: [value],
      });
      expect(parseCalendar(text)).toMatchObject({ calendar: { days: [DAY] } });
    }),
  );
});
