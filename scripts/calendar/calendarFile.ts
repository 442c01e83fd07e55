import { basename } from "node:path";
import { parseCalendar } from "@/domain/calendar/parseCalendar";
import type { OfficialCalendar } from "@/types/calendar";
import { messageOf } from "../runCommand";
import { findRepeatedLists, findUnknownKeys } from "./checks/strayKeys";
import type { DayProblem } from "./checks/types";
import { readInput } from "./files";
import { Refusal } from "./refusal";
import { describeDate } from "./wording";

export interface StrictReading {
  calendar: OfficialCalendar;
  /** What the app would leave out without a word. */
  problems: string[];
}

/** Node reports a position in the text, and an editor shows lines. */
function parseOrRefuse(text: string, name: string): unknown {
  try {
    return JSON.parse(text);
  } catch (error) {
    const cause = messageOf(error).replace(
      /at position (\d+).*/,
      (_, position: string) => `at line ${text.slice(0, Number(position)).split("\n").length}`,
    );
    throw new Refusal(`${name} is not JSON: ${cause.replace(/\s+/g, " ")}.`);
  }
}

/** Refuses a file that the app would reject. */
export function parseStrictly(text: string, path: string): StrictReading {
  const name = basename(path);
  const strayKeys = [...findUnknownKeys(parseOrRefuse(text, name)), ...findRepeatedLists(text)];
  const result = parseCalendar(text);
  const problems = [...(result.ok ? result.dropped : result.problems), ...strayKeys].map(
    (problem) => `${name}, ${problem.path}: ${problem.message}.`,
  );
  if (!result.ok) throw new Refusal(problems);
  return { calendar: result.calendar, problems };
}

export async function readCalendarFile(path: string): Promise<StrictReading> {
  return parseStrictly(new TextDecoder().decode(await readInput(path)), path);
}

export function describeInFile({ date, field, message }: DayProblem, path: string): string {
  return `${[basename(path), describeDate(date), field].filter(Boolean).join(", ")}: ${message}.`;
}

/** What the office edits comes first. A day takes one line, so ten years fit the app's limit. */
export function formatCalendar({ days, ...rest }: OfficialCalendar): string {
  const head = JSON.stringify(rest, null, 2).replace(/\n}$/, "");
  const lines = days.map((day) => `    ${JSON.stringify(day)}`);
  return `${head},\n  "days": [\n${lines.join(",\n")}\n  ]\n}\n`;
}
