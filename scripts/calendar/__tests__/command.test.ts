import { spawnSync } from "node:child_process";
import { readdirSync, readFileSync } from "node:fs";
import { expect, test } from "vitest";
import { csvOf, HEADER, openOffice, refusalOf, WEEK } from "./office";

function runProcess(sheet: string) {
  const { folder, save } = openOffice();
  save("sheet.csv", sheet);
  const args = ["--import", "tsx", "scripts/calendar/main.ts", "sheet.csv", "--out", "out.json"];
  const env = { ...process.env, INIT_CWD: folder };
  return spawnSync(process.execPath, args, { env, encoding: "utf8" });
}

test("the command prints its summary and exits with 0", () => {
  const stdout = expect.stringContaining("Covers 5 days");
  expect(runProcess(csvOf(WEEK))).toMatchObject({ status: 0, stdout });
});

test("the command prints a refusal and exits with 1", () => {
  expect(runProcess(HEADER)).toMatchObject({ status: 1, stderr: "The sheet has no days.\n" });
});

test("the template converts, with every column read", async () => {
  const template = readFileSync("docs/timetable-template.csv", "utf8");
  expect((await openOffice().convert(template)).summary).toContain(
    "Fajr 7, Dhuhr 7, Asr 7, Maghrib 7, Isha 7. Jumu'ah on 1 Friday.",
  );
});

test("without --out a sheet is only checked", async () => {
  const office = openOffice();
  office.save("sheet.csv", csvOf(WEEK));
  await office.run("sheet.csv");
  expect(readdirSync(office.folder)).toEqual(["sheet.csv"]);
});

test.each([
  ["a.csv b.csv", "Give one file"],
  ["a.csv", "There is no file at"],
  ["a.xls", "Save the sheet as .xlsx"],
  ["a.csv --out a.csv", "--out must name a .json file"],
  ["a.json --out b.json", "only checked"],
  ["a.csv --year 27", "is not a year"],
  ["a.csv --month 13", "is not a month"],
  ["a.csv --column G", "is not FIELD=COLUMN"],
  ["a.csv --at 51.5,0", "--at and --zone together"],
  ["a.csv --at 95,0 --zone UTC", "is not a latitude"],
  ["a.csv --at 51.5,0 --zone London", "is not a time zone"],
])("the arguments %s are refused", async (args, cause) => {
  await expect(openOffice().run(...args.split(" "))).rejects.toThrow(cause);
});

test.each([
  ["10 MB", csvOf(WEEK).padEnd(10 * 1024 * 1024 + 1)],
  ["10000 rows", "a,b\n".repeat(10_001)],
  ["200 columns", "a,".repeat(201)],
])("a sheet past %s is refused", async (limit, sheet) => {
  expect(await refusalOf(sheet)).toContain(limit);
});
