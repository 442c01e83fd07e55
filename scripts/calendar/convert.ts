import { existsSync } from "node:fs";
import type { OfficialCalendar } from "@/types/calendar";
import { describeInFile, formatCalendar, parseStrictly, readCalendarFile } from "./calendarFile";
import { checkDays } from "./checks/checkDays";
import type { DayProblem } from "./checks/types";
import { writeAtomically } from "../writeAtomically";
import { mergeCalendar } from "./merge";
import type { Options } from "./options";
import { refuseIfAny } from "./refusal";
import { columnFor, describePosition, textAt } from "./sheet/cells";
import { openSheet } from "./sheet/openSheet";
import { readTimetable } from "./sheet/readTimetable";
import type { SheetDay } from "./sheet/types";
import { describeCoverage, summarise } from "./summary";
import { describeDate } from "./wording";

const rowOrder = new Intl.Collator("en", { numeric: true });

/** Points at the cell that a time came from, or at the output file if it was there already. */
function locate(problem: DayProblem, source: SheetDay | undefined, out: string): string {
  if (!source) return describeInFile(problem, out);
  const { row, table } = source;
  const column = columnFor(table, problem.field ?? "date");
  return column && textAt(row, column.index)
    ? `${describePosition(row, column)}, ${describeDate(problem.date)}: ${problem.message}.`
    : `${describeInFile(problem, out)} Give a new time, or a dash, in row ${row.number}.`;
}

/** The last word is the app's own, on the very text that phones will download. */
function toAcceptedText(calendar: OfficialCalendar, out: string): string {
  const text = formatCalendar(calendar);
  refuseIfAny(parseStrictly(text, out).problems);
  return text;
}

/** Returns the summary. Without `options.out` it does everything but write. */
export async function convertSheet(options: Options, now: Date): Promise<string[]> {
  const { input, out, place } = options;
  const outName = out ?? "calendar.json";
  const timetable = readTimetable(await openSheet(input, options.sheet), options);
  const held = out && existsSync(out) ? await readCalendarFile(out) : undefined;

  const days = timetable.days.map(({ day }) => day);
  const calendar = mergeCalendar(held?.calendar, days, now);
  const sources = new Map(timetable.days.map((source) => [source.day.date, source]));
  const dayProblems = checkDays(calendar.days, place).map((problem) =>
    locate(problem, sources.get(problem.date), outName),
  );
  const problems = [...timetable.problems, ...dayProblems, ...(held?.problems ?? [])];
  refuseIfAny(problems.sort(rowOrder.compare));

  const text = toAcceptedText(calendar, outName);
  if (out) await writeAtomically(out, text);
  return [
    `Read ${describeCoverage(days)}.`,
    ...timetable.ignored.map((part) => `Ignored ${part}.`),
    out ? `Wrote ${out}, version ${calendar.version}.` : "To write it, add --out calendar.json.",
    ...summarise(calendar),
  ];
}
