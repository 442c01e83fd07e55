import { basename } from "node:path";
import { extensionOf, readInput } from "../files";
import { Refusal } from "../refusal";
import { quote } from "../wording";
import { readCsv } from "./csv";
import { holdsADay } from "./timeText";
import type { Sheet } from "./types";
import { readXlsx } from "./xlsx";

const MAX_ROWS = 10_000;
const MAX_COLUMNS = 200;

function tidy(text: string): string {
  return text
    .normalize()
    .replace(/\p{Cf}/gu, "")
    .replace(/\s+/g, " ")
    .trim();
}

function toSheet(name: string, grid: readonly string[][]): Sheet {
  const sheet: Sheet = { name, rows: [] };
  for (const [index, cells] of grid.entries()) {
    const width = cells.findLastIndex((cell) => cell.trim() !== "") + 1;
    if (width === 0) continue;
    if (width > MAX_COLUMNS || sheet.rows.length === MAX_ROWS) {
      throw new Refusal(`${quote(name)} has more than ${MAX_ROWS} rows or ${MAX_COLUMNS} columns.`);
    }
    sheet.rows.push({ number: index + 1, cells: cells.slice(0, width).map(tidy) });
  }
  return sheet;
}

function listChoices(sheets: readonly Sheet[]): string {
  return sheets.map(({ name }) => `--sheet ${quote(name)}`).join(" or ");
}

function findSheet(sheets: readonly Sheet[], nameOrNumber: string): Sheet {
  const sheet =
    sheets.find(({ name }) => tidy(name).toLowerCase() === tidy(nameOrNumber).toLowerCase()) ??
    sheets[Number(nameOrNumber) - 1];
  if (sheet) return sheet;
  throw new Refusal(`There is no sheet ${quote(nameOrNumber)}. Use ${listChoices(sheets)}.`);
}

function onlyTimetable(sheets: readonly Sheet[]): Sheet {
  const timetables = sheets.filter(({ rows }) => rows.some(({ cells }) => holdsADay(cells)));
  if (timetables.length > 1) {
    throw new Refusal(`Several sheets hold times. Pick one with ${listChoices(timetables)}.`);
  }
  const sheet = timetables[0] ?? sheets[0];
  if (!sheet) throw new Refusal("The workbook has no sheets.");
  return sheet;
}

export async function openSheet(path: string, wanted: string | undefined): Promise<Sheet> {
  const bytes = await readInput(path);
  const sheets =
    extensionOf(path) === ".xlsx"
      ? (await readXlsx(bytes)).map(({ name, grid }) => toSheet(name, grid))
      : [toSheet(basename(path), readCsv(bytes))];
  return wanted === undefined ? onlyTimetable(sheets) : findSheet(sheets, wanted);
}
