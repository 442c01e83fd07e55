import { expect, test } from "vitest";
import { MOSQUE } from "@/constants/mosque";
import type { CalendarDay } from "@/types/calendar";
import { TIMES_OF_DAY, type TimeOfDay } from "@/types/prayer";
import { toClockTime, toMinutes } from "@/domain/clockMinutes";
import { convert, csvOf, daysFrom, refusalOf, WEEK } from "./office";

const LONDON = { coordinates: { latitude: 51.5, longitude: -0.12 }, timeZone: "Europe/London" };
const LEVEL_WEEK = WEEK.map(({ date }) => ({ ...WEEK[0]!, date }));

const moved = (day: CalendarDay, name: TimeOfDay, minutes: number) => ({
  ...day,
  [name]: toClockTime(toMinutes(day[name]) + minutes),
});
const withTypo = (index: number, name: TimeOfDay, minutes: number) =>
  csvOf(LEVEL_WEEK.with(index, moved(LEVEL_WEEK[index]!, name, minutes)));

test("a year without summer time is refused in one line that names the days", async () => {
  const year = daysFrom("2027-01-01", 365, { ...MOSQUE, timeZone: "UTC" });
  expect(await refusalOf(csvOf(year))).toMatch(
    /^Row 88, .*28 March 2027 to 30 October 2027 \(217 days\).*clock change\.$/,
  );
});

test.each(["sunrise", "dhuhr", "maghrib"] as const)(
  "%s 31 minutes out is refused",
  async (name) => {
    const days = WEEK.map((day) => moved(day, name, 31));
    expect(await refusalOf(csvOf(days))).toContain("31 minutes after the calculated");
  },
);

test("30 minutes out is accepted", async () => {
  const days = WEEK.map((day) => moved(day, "dhuhr", 30));
  expect(await convert(csvOf(days))).toEqual(days);
});

test("another city's table is refused, naming --at and --zone", async () => {
  expect(await refusalOf(csvOf(daysFrom("2027-01-01", 5, LONDON)))).toContain("--at and --zone");
});

test("--at and --zone compare for another place", async () => {
  const days = daysFrom("2027-01-01", 5, LONDON);
  expect(await convert(csvOf(days), "--at", "51.5,-0.12", "--zone", "Europe/London")).toEqual(days);
});

test.each(TIMES_OF_DAY)("%s 11 minutes from both neighbours is a likely typo", async (name) => {
  expect(await refusalOf(withTypo(2, name, 11))).toMatch(/^Row 4, .* likely typo.*$/);
});

test("10 minutes from both neighbours is accepted", async () => {
  expect(await convert(withTypo(2, "fajr", 10))).toHaveLength(5);
});

test.each([0, 1, 4])("a typo on day %i of five blames that day alone", async (index) => {
  expect((await refusalOf(withTypo(index, "fajr", -20))).match(/^Row \d+/gm)).toEqual([
    `Row ${index + 2}`,
  ]);
});

test.each(["2027-03-26", "2027-10-30"])(
  "a clock change in 3 days from %s is no typo",
  async (first) => {
    expect(await convert(csvOf(daysFrom(first, 3)))).toHaveLength(3);
  },
);

test("a Fajr that changes its clock a day late is a typo", async () => {
  const days = daysFrom("2027-03-26", 5);
  const sheet = csvOf(days.with(2, moved(days[2]!, "fajr", -60)));
  expect(await refusalOf(sheet)).toMatch(/28 March 2027: .* likely typo/);
});

test("faults of every kind are reported in one run, in the order of the rows", async () => {
  const days = daysFrom("2027-01-01", 14);
  days[1]!.date = "32/01/2027";
  days[3]!.asr = "soon";
  days[5]!.isha = "17:00";
  days[10]!.fajr = "06:50";
  expect((await refusalOf(csvOf(days))).match(/^Row \d+, column \w/gm)).toEqual([
    "Row 3, column A",
    "Row 5, column E",
    "Row 7, column G",
    "Row 12, column B",
  ]);
});
