import { expect, test } from "vitest";
import writeExcelFile from "write-excel-file/node";
import type { CalendarDay } from "@/types/calendar";
import { toMinutes } from "@/domain/clockMinutes";
import { convert, csvOf, daysFrom, HEADER, refusalOf, timesOf, WEEK } from "./office";

const FEBRUARY = daysFrom("2027-02-01", 28);

function cellsOf(days: CalendarDay[]) {
  const rows = days.map((day) => [
    { value: new Date(day.date), format: "dd/mm/yyyy" },
    ...timesOf(day).map((time) => ({ value: toMinutes(time) / 1440, format: "hh:mm" })),
  ]);
  return [HEADER.split(","), ...rows];
}

const twoMonths = () =>
  writeExcelFile([
    { sheet: "Janeiro", data: cellsOf(WEEK) },
    { sheet: "Fevereiro", data: cellsOf(FEBRUARY) },
  ]).toBuffer();

test("a year of Excel dates and times loses no minute", async () => {
  const year = daysFrom("2027-01-01", 365);
  expect(await convert(await writeExcelFile(cellsOf(year)).toBuffer())).toEqual(year);
});

test("several timetables are named, with the option that picks each", async () => {
  expect(await refusalOf(await twoMonths())).toContain('--sheet "Janeiro" or --sheet "Fevereiro"');
});

test.each(["fevereiro", "2"])("--sheet %s picks a sheet", async (sheet) => {
  expect(await convert(await twoMonths(), "--sheet", sheet)).toEqual(FEBRUARY);
});

test("a sheet that doesn't exist is refused", async () => {
  expect(await refusalOf(await twoMonths(), "--sheet", "Março")).toContain('no sheet "Março"');
});

test("a sheet of notes leaves no choice to make", async () => {
  const workbook = writeExcelFile([
    { sheet: "Notas", data: [["Rever em março"]] },
    { sheet: "Horário", data: cellsOf(WEEK) },
  ]);
  expect(await convert(await workbook.toBuffer())).toEqual(WEEK);
});

test("rows are numbered as in Excel, empty ones included", async () => {
  const workbook = writeExcelFile([[null], ["Horário"], [null], ...cellsOf([...WEEK, WEEK[0]!])]);
  expect(await refusalOf(await workbook.toBuffer())).toMatch(/^Row 10, .* also in row 5/);
});

test("a file that is no workbook is refused", async () => {
  expect(await refusalOf(Buffer.from(csvOf(WEEK)))).toContain("The workbook can't be opened");
});
