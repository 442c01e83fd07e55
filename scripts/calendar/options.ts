import { resolve } from "node:path";
import { parseArgs } from "node:util";
import { MOSQUE } from "@/constants/mosque";
import type { Place } from "@/types/place";
import { extensionOf } from "./files";
import { Refusal } from "./refusal";
import { DATA_ROLES } from "./sheet/columns";
import { parseMonth, parseYear } from "./sheet/dateText";
import type { ColumnPick, Role, SheetOptions } from "./sheet/types";

const INPUT_EXTENSIONS = [".xlsx", ".csv", ".json"];
const PICKABLE_ROLES: readonly Role[] = [...DATA_ROLES, "ignore"];

export const USAGE = `Convert: npm run calendar -- timetable.xlsx --out calendar.json
Check:   npm run calendar -- calendar.json

--out FILE        the calendar to write, or to merge into
--sheet NAME      the sheet to read, by name or number
--column asr=G    the column to read for a field, by letter or heading; may be repeated
--year 2027       the first day's year, where the sheet doesn't give it
--month 1         the first day's month, where the sheet doesn't give it
--at LAT,LON      compare with the sun at another place than the mosque
--zone ZONE       that place's time zone, such as Europe/London`;

const FLAGS = {
  out: { type: "string" },
  sheet: { type: "string" },
  column: { type: "string", multiple: true },
  year: { type: "string" },
  month: { type: "string" },
  at: { type: "string" },
  zone: { type: "string" },
  help: { type: "boolean", short: "h" },
} as const;

export interface Options extends SheetOptions {
  input: string;
  out?: string;
  place: Place;
}

function readTimeZone(timeZone: string): string {
  try {
    return new Intl.DateTimeFormat("en", { timeZone }).resolvedOptions().timeZone;
  } catch {
    throw new Refusal(`--zone ${timeZone} is not a time zone such as Europe/London.`);
  }
}

function readPlace(at: string | undefined, zone: string | undefined): Place {
  if (at === undefined && zone === undefined) return MOSQUE;
  if (at === undefined || zone === undefined) throw new Refusal("Give --at and --zone together.");
  const match = /^([-+]?[\d.]+), ?([-+]?[\d.]+)$/.exec(at);
  const [latitude, longitude] = [Number(match?.[1]), Number(match?.[2])];
  const isOnEarth = Math.abs(latitude) <= 90 && Math.abs(longitude) <= 180;
  if (!isOnEarth)
    throw new Refusal(`--at ${at} is not a latitude and longitude such as 51.5,-0.12.`);
  return { coordinates: { latitude, longitude }, timeZone: readTimeZone(zone) };
}

function readPick(text: string): ColumnPick {
  const [, name = "", column] = /^(.+?)=(.+)$/.exec(text) ?? [];
  const role = PICKABLE_ROLES.find((known) => known === name.toLowerCase());
  if (role && column) return { role, column };
  throw new Refusal(`--column ${text} is not FIELD=COLUMN. Fields: ${PICKABLE_ROLES.join(", ")}.`);
}

function readYear(text: string): number {
  const year = parseYear(text)?.year;
  if (!year) throw new Refusal(`--year ${text} is not a year from 2000 to 2099.`);
  return year;
}

function readMonth(text: string): number {
  const month = parseMonth(text)?.month;
  if (!month || month > 12) throw new Refusal(`--month ${text} is not a month from 1 to 12.`);
  return month;
}

/** Undefined when help is asked for. Paths are taken from `folder`. */
export function readOptions(args: string[], folder: string): Options | undefined {
  const { values, positionals } = parseArgs({ args, options: FLAGS, allowPositionals: true });
  if (values.help) return undefined;

  const { out, sheet, column = [], year, month, at, zone } = values;
  const [input, ...surplus] = positionals;
  if (!input || surplus.length > 0) throw new Refusal(`Give one file to read.\n\n${USAGE}`);
  if (!INPUT_EXTENSIONS.includes(extensionOf(input))) {
    throw new Refusal(`${input} is not an .xlsx, .csv or .json file. Save the sheet as .xlsx.`);
  }
  if (out !== undefined && extensionOf(out) !== ".json") {
    throw new Refusal("--out must name a .json file.");
  }
  return {
    input: resolve(folder, input),
    out: out && resolve(folder, out),
    sheet,
    picks: column.map(readPick),
    year: year === undefined ? undefined : readYear(year),
    month: month === undefined ? undefined : readMonth(month),
    place: readPlace(at, zone),
  };
}
