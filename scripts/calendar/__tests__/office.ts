import { mkdtempSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { onTestFinished } from "vitest";
import { MOSQUE } from "@/constants/mosque";
import { datesFrom } from "@/domain/civilDate";
import type { CalendarDay, OfficialCalendar } from "@/types/calendar";
import type { Place } from "@/types/place";
import { TIMES_OF_DAY } from "@/types/prayer";
import { calculatedDay } from "../checks/sun";
import { Refusal } from "../refusal";
import { runCalendar } from "../run";

export const NOW = new Date("2027-01-07T09:00:00Z");
export const NAMES = "Fajr,Sunrise,Dhuhr,Asr,Maghrib,Isha";
export const HEADER = `Date,${NAMES}`;

export function daysFrom(first: string, length: number, place: Place = MOSQUE) {
  return datesFrom(first, length).map((date) => calculatedDay(date, place));
}

/** Monday 11 to Friday 15 January 2027. */
export const WEEK = daysFrom("2027-01-11", 5);

export const timesOf = (day: CalendarDay) => TIMES_OF_DAY.map((name) => day[name]);
export const lineOf = (day: CalendarDay) => `${day.date},${timesOf(day)}`;
export const csvOf = (days: CalendarDay[]) => [HEADER, ...days.map(lineOf)].join("\n");

/** The week, with more columns on its right. */
export function weekWith(headings: string, cells: string[]) {
  const lines = WEEK.map((day, index) => `${lineOf(day)},${cells[index] ?? ""}`);
  return [`${HEADER},${headings}`, ...lines].join("\n");
}

/** A scratch folder in which to run the command. */
export function openOffice() {
  const folder = mkdtempSync(join(tmpdir(), "calendar-"));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  const read = (name: string) => readFileSync(join(folder, name), "utf8");
  const save = (name: string, contents: string | Uint8Array) =>
    writeFileSync(join(folder, name), contents);
  const run = (...args: string[]) => runCalendar(args, folder, NOW);

  /** Text is saved as .csv and bytes as .xlsx. */
  async function convert(sheet: string | Uint8Array, ...args: string[]) {
    const name = typeof sheet === "string" ? "sheet.csv" : "sheet.xlsx";
    save(name, sheet);
    const summary = await run(name, "--out", "calendar.json", ...args);
    return { ...(JSON.parse(read("calendar.json")) as OfficialCalendar), summary };
  }
  return { folder, read, save, run, convert };
}

export async function convert(sheet: string | Uint8Array, ...args: string[]) {
  return (await openOffice().convert(sheet, ...args)).days;
}

/** The message of a refusal. A crash is thrown on. */
export function asRefusal(error: unknown) {
  if (error instanceof Refusal) return error.message;
  throw error;
}

export function refusalOf(sheet: string | Uint8Array, ...args: string[]) {
  return convert(sheet, ...args).then(() => "accepted", asRefusal);
}
