import { expect, test } from "vitest";
import { dateParts } from "@/domain/civilDate";
import type { CalendarDay } from "@/types/calendar";
import { convert, csvOf, daysFrom, HEADER, NAMES, refusalOf, timesOf, WEEK } from "./office";

/** A Tuesday in March, when "mar" can mean either. */
const TUESDAY = daysFrom("2027-03-02", 1);
const NEW_YEAR = daysFrom("2026-12-30", 4);

const dated = (date: string) => `${HEADER}\n"${date}",${timesOf(TUESDAY[0]!)}`;

function sheetOf(
  days: CalendarDay[],
  headings: string,
  cellsOf: (parts: ReturnType<typeof dateParts>, index: number) => unknown,
) {
  const lines = days.map((day, index) => `${cellsOf(dateParts(day.date), index)},${timesOf(day)}`);
  return [`${headings},${NAMES}`, ...lines].join("\n");
}

test.each([
  "2027-03-02",
  "2027/03/02",
  "2027-03-02T00:00:00",
  "02/03/2027",
  "2.3.2027",
  "02-03-27",
  "2-Mar-27",
  "Mar 2, 2027",
  "Tue 2nd March 2027",
  "terça-feira, 2 de março de 2027",
  "mar. 2 mars 2027",
  "mar. 02/03/2027",
  "46448",
])("reads the date %s", async (date) => {
  expect(await convert(dated(date))).toEqual(TUESDAY);
});

test.each(["2 Mar", "02/03", "March 2"])("reads %s with --year", async (date) => {
  expect(await convert(dated(date), "--year", "2027")).toEqual(TUESDAY);
});

test.each([
  ["3/13/2027", "write the day before the month"],
  ["29/02/2027", "2/2027 has no such day"],
  ["2027-03-01 23:00:00", "is not a date"],
  ["23/09/1448", "is not a date"],
  ["2 jui 2027", "is not a date"],
  ["Mon 2 March 2027", "a Tuesday, but the row gives another weekday"],
])("refuses the date %s", async (date, cause) => {
  expect(await refusalOf(dated(date))).toContain(cause);
});

test("month and day columns run on into the next year", async () => {
  const sheet = sheetOf(NEW_YEAR, "Mês,Dia", ({ month, day }) => [month, day]);
  expect(await convert(sheet, "--year", "2026")).toEqual(NEW_YEAR);
});

test("a year column takes the place of --year", async () => {
  const sheet = sheetOf(NEW_YEAR, "Ano,Mês,Dia", Object.values);
  expect(await convert(sheet)).toEqual(NEW_YEAR);
});

test("a month named once holds for the days under it", async () => {
  const months = ["Décembre", "", "janv.", ""];
  const sheet = sheetOf(NEW_YEAR, "Mois,Jour", ({ day }, index) => [months[index], day]);
  expect(await convert(sheet, "--year", "2026")).toEqual(NEW_YEAR);
});

test("day numbers run on into the next month", async () => {
  const sheet = sheetOf(NEW_YEAR, "Dia", ({ day }) => day);
  expect(await convert(sheet, "--year", "2026", "--month", "12")).toEqual(NEW_YEAR);
});

test.each(["Janeiro", "2027-01-01"])("the title %s opens a month", async (title) => {
  const sheet = sheetOf(NEW_YEAR, "Dia", ({ day }) => (day === 1 ? `${title}\n1` : day));
  expect(await convert(`Dezembro de 2026\n${sheet}`)).toEqual(NEW_YEAR);
});

test("a month that heads the day numbers is their month", async () => {
  const [may, july] = [daysFrom("2027-05-30", 2), daysFrom("2027-07-01", 2)];
  const sheet = [sheetOf(may, "May", ({ day }) => day), sheetOf(july, "July", ({ day }) => day)];
  expect(await convert(sheet.join("\n"), "--year", "2027")).toEqual([...may, ...july]);
});

test("day numbers alone ask for --year and --month, once", async () => {
  expect(await refusalOf(sheetOf(WEEK, "Dia", ({ day }) => day))).toBe(
    'The dates in column A "Dia" have no year or month. ' +
      "Give the first day's with --year and --month.",
  );
});

test("day numbers that start again before the month ends are refused", async () => {
  const days = [...daysFrom("2027-06-28", 2), ...daysFrom("2027-07-01", 2)];
  const sheet = sheetOf(days, "Dia", ({ day }) => day);
  expect(await refusalOf(sheet, "--year", "2027", "--month", "6")).toContain(
    "goes back from 29 June",
  );
});

test("a weekday column shows up the wrong --year", async () => {
  const weekdays = ["seg", "ter", "qua", "qui", "sex"];
  const sheet = sheetOf(WEEK, "Dia,Data", ({ day }, index) => [weekdays[index], day]);
  expect(await refusalOf(sheet, "--year", "2026", "--month", "1")).toContain("another weekday");
});

test("a whole date wins over a count of days and a Hijri date", async () => {
  const sheet = sheetOf(WEEK, "Dia,Data islâmica,Data", ({ day }, index) => [
    index + 1,
    `${index + 3}/08/48`,
    `${day}/01/2027`,
  ]);
  expect(await convert(sheet)).toEqual(WEEK);
});

test("two columns of day numbers are ambiguous", async () => {
  const sheet = sheetOf(WEEK, "Dia,Data", ({ day }, index) => [index + 1, day]);
  expect(await refusalOf(sheet)).toContain("--column date=A or --column date=B");
});

test("a --year that contradicts the sheet is refused", async () => {
  expect(await refusalOf(csvOf(WEEK), "--year", "2028")).toContain("begins on 11 January 2027");
});

test("a repeated date names both rows", async () => {
  expect(await refusalOf(csvOf([...WEEK, WEEK[0]!]))).toBe(
    'Row 7, column A "Date": 11 January 2027 is also in row 2.',
  );
});

test.each(["2026-06-21", "2027-07-21"])(
  "%s between 20 and 22 June 2027 is refused",
  async (date) => {
    const sheet = csvOf(daysFrom("2027-06-20", 3)).replace("2027-06-21", date);
    expect(await refusalOf(sheet)).toMatch(/^Row 3, .* check the month and year/);
  },
);

test("days under a long title of July are not taken for June's", async () => {
  const days = [...daysFrom("2027-05-31", 1), ...daysFrom("2027-07-01", 1)];
  const sheet = sheetOf(days, "Dia", ({ day }) => (day === 1 ? "Horário de julho\n1" : day));
  expect(await refusalOf(sheet, "--year", "2027", "--month", "5")).toContain("names another month");
});
