import { describeInFile, readCalendarFile } from "./calendarFile";
import { checkDays } from "./checks/checkDays";
import { convertSheet } from "./convert";
import { extensionOf } from "./files";
import { readOptions, USAGE, type Options } from "./options";
import { Refusal, refuseIfAny } from "./refusal";
import { summarise } from "./summary";

async function checkCalendar({ input, out, place }: Options): Promise<string[]> {
  if (out) throw new Refusal("A .json file is only checked, so leave out --out.");
  const { calendar, problems } = await readCalendarFile(input);
  const dayProblems = checkDays(calendar.days, place);
  refuseIfAny([...problems, ...dayProblems.map((problem) => describeInFile(problem, input))]);
  return [`${input} is ready to publish, version ${calendar.version}.`, ...summarise(calendar)];
}

/** Returns what the command prints, or throws a Refusal with nothing written. */
export async function runCalendar(args: string[], folder: string, now: Date): Promise<string> {
  const options = readOptions(args, folder);
  if (!options) return USAGE;
  const isCalendar = extensionOf(options.input) === ".json";
  const lines = await (isCalendar ? checkCalendar(options) : convertSheet(options, now));
  return lines.join("\n");
}
