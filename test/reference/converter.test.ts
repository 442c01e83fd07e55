import { readFileSync } from "node:fs";
import { expect, test } from "vitest";
import { clockTimeIn, instantAt } from "@/domain/zonedTime";
import type { CalendarDay } from "@/types/calendar";
import { PRAYERS } from "@/types/prayer";
import {
  convert,
  csvOf,
  HEADER,
  openOffice,
  refusalOf,
  timesOf,
} from "../../scripts/calendar/__tests__/office";

const read = (name: string) => readFileSync(`../shared/reference/timetables/${name}`);

const LONDON = read("london-2027.xlsx");
const IN_LONDON = ["--at", "51.5,-0.12", "--zone", "Europe/London"];

const LISBON = Object.entries<Record<string, string>>(
  JSON.parse(read("lisbon-2027.json").toString()),
).map(
  ([date, { fajr, sunrise, dhuhr, asr, magrib, isha_alt }]) =>
    ({ date, fajr, sunrise, dhuhr, asr, maghrib: magrib, isha: isha_alt }) as CalendarDay,
);

const london = (sheet: string, asr: string) =>
  convert(LONDON, "--sheet", sheet, "--column", `asr=${asr}`, ...IN_LONDON);

function januaryWithIqama() {
  const month = JSON.parse(read("lisbon-2027-01-iqama.json").toString());
  const rows = month.prayer_times.map((times: object, index: number) => [
    ...Object.values(times),
    ...PRAYERS.map((prayer) => month.iqamah_times[index][prayer]),
    month.jummah_iqamah,
  ]);
  const header = [
    ...Object.keys(month.prayer_times[0]),
    ...PRAYERS.map((name) => `${name}_iqamah`),
  ];
  return [month.month, `${header},jummah_iqamah`, ...rows].join("\n");
}

test.each(["G", "H"])("London's two sheets give the same year, with Asr from %s", async (asr) => {
  const twelveHour = await london("12-hr format", asr);
  expect(twelveHour).toHaveLength(365);
  expect(twelveHour).toEqual(await london("24-hr format", asr));
});

test("London's 16 June is as published", async () => {
  const day = (await london("12-hr format", "H")).find(({ date }) => date === "2027-06-16");
  expect(timesOf(day!)).toEqual(["02:39", "04:40", "13:06", "18:40", "21:23", "22:44"]);
});

test("London's workbook asks which sheet to read", async () => {
  expect(await refusalOf(LONDON)).toContain('--sheet "12-hr format" or --sheet "24-hr format"');
});

test("London's sheet asks which Asr to read", async () => {
  expect(await refusalOf(LONDON, "--sheet", "1")).toMatch(/mithl 1.*mithl 2.*asr=G or .*asr=H/);
});

test("Lisbon's published year converts unchanged", async () => {
  expect(await convert(csvOf(LISBON))).toEqual(LISBON);
});

test("Lisbon's year with summer time left out is refused, naming 28 March onward", async () => {
  const winterTime = LISBON.map((day) => [
    day.date,
    ...timesOf(day).map((time) => clockTimeIn(instantAt(day.date, time, "Europe/Lisbon"), "UTC")),
  ]);
  expect(await refusalOf([HEADER, ...winterTime].join("\n"))).toContain(
    "28 March 2027 to 30 October 2027 (217 days)",
  );
});

test("January's iqama table merges into Lisbon's year", async () => {
  const office = openOffice();
  await office.convert(csvOf(LISBON));
  const { days } = await office.convert(januaryWithIqama(), "--year", "2027");
  expect(days).toHaveLength(365);
  expect(days.slice(14, 16)).toMatchObject([
    { date: "2027-01-15", iqama: { isha: "19:15" }, jumuah: ["13:50"] },
    { date: "2027-01-16", iqama: { isha: "19:30" } },
  ]);
});
