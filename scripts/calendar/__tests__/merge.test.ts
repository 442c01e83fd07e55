import { readdirSync } from "node:fs";
import { expect, test } from "vitest";
import { asRefusal, csvOf, daysFrom, NOW, openOffice, WEEK, weekWith } from "./office";
import { PUBLISHED } from "./published";

function officeHolding(text: string = JSON.stringify(PUBLISHED)) {
  const office = openOffice();
  office.save("calendar.json", text);
  return office;
}

test("a new calendar starts at version 1", async () => {
  expect(await openOffice().convert(csvOf(WEEK))).toMatchObject({ version: 1, year: 2027 });
});

test("new days join everything that the file held, under the next version", async () => {
  const earlier = daysFrom("2026-12-30", 3);
  expect(await officeHolding().convert(csvOf(earlier))).toMatchObject({
    ...PUBLISHED,
    version: 8,
    publishedAt: NOW.toISOString(),
    days: [...earlier, ...PUBLISHED.days],
  });
});

test("a corrected day keeps its iqama and Jumu'ah", async () => {
  const { days } = await officeHolding().convert(csvOf([{ ...WEEK[4]!, asr: "15:25" }]));
  expect(days[4]).toEqual({ ...PUBLISHED.days[4], asr: "15:25" });
});

test("a new iqama replaces that prayer's alone", async () => {
  const { days } = await officeHolding().convert(weekWith("Isha Iqama", Array(5).fill("19:30")));
  expect(days[4]?.iqama).toEqual({ fajr: "07:00", isha: "19:30" });
});

test("a dash removes an iqama or a Jumu'ah", async () => {
  const sheet = weekWith("Fajr Iqama,Isha Iqama,Jumu'ah", Array(5).fill("-,-,-"));
  expect((await officeHolding().convert(sheet)).days).toEqual(WEEK);
});

test("a kept iqama that the new times overtake is refused, with the way out", async () => {
  await expect(officeHolding().convert(csvOf([{ ...WEEK[4]!, isha: "19:02" }]))).rejects.toThrow(
    /^calendar.json, 15 January 2027, iqama.isha: 19:00 is before .* or a dash, in row 2\.$/,
  );
});

test("the summary gives the days covered and the gaps", async () => {
  const { summary } = await officeHolding().convert(csvOf(daysFrom("2027-02-01", 2)));
  expect(summary).toContain(
    "Covers 7 days, 11 January 2027 to 2 February 2027.\nGaps: 16 January 2027 to 31 January 2027.",
  );
});

test.each([
  ["is cut short", JSON.stringify(PUBLISHED).slice(0, -20)],
  ["is another kind of JSON", '{"name":"almadena"}'],
  ["has a malformed notice", JSON.stringify(PUBLISHED).replace("2027-03-05", "5 March")],
  ["has a misspelt key", JSON.stringify(PUBLISHED).replace("notices", "notice")],
])("an output that %s is left as it was", async (_, text) => {
  const office = officeHolding(text);
  await expect(office.convert(csvOf(WEEK))).rejects.toThrow(/^calendar\.json/);
  expect(office.read("calendar.json")).toBe(text);
});

test("a refused sheet writes nothing", async () => {
  const office = openOffice();
  await office.convert(csvOf(WEEK.with(2, { ...WEEK[2]!, asr: "?" }))).catch(asRefusal);
  expect(readdirSync(office.folder)).toEqual(["sheet.csv"]);
});
