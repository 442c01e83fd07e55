import { addDays, dateParts } from "@/domain/civilDate";
import { fold } from "@/domain/quran/fold";
import type { Row } from "./types";
import { monthNamed, weekdayNamed } from "./vocabulary";

const YEAR = /^20\d\d$/;

const LONGEST_DATE = 50;
const EXCEL_DAY_ZERO = "1899-12-30";
const EXCEL_SERIAL = /^[4-6]\d{4}$/;
const MIDNIGHT = /[ T]0?0:00(:00(\.0+)?)?Z?$/;
/** The rest of "1st", "1er", "1.º de" and "sexta-feira". */
const FILLERS = new Set(["", "st", "nd", "rd", "th", "er", "o", "de", "of", "le", "feira"]);

/** As much of a date as a cell gives. The numbers may be out of range. */
export interface WrittenDate {
  year?: number;
  month?: number;
  day?: number;
  weekday?: number;
}

function parseWords(text: string, numberCount: number): WrittenDate | undefined {
  const words = fold(text)
    .split(" ")
    .filter((word) => !FILLERS.has(word));

  // A leading "mar" is as likely mardi as March, except in "Mar 5, 2027".
  const isMarch = words.length === 1 && /\bmar\W+\d+\w*,? 20\d\d$/i.test(text);
  if (/^mar\b/i.test(text) && numberCount > 0 && !isMarch) words.shift();

  const date: WrittenDate = {};
  for (const word of words) {
    const month = numberCount > 0 ? monthNamed(word) : undefined;
    const part = month === undefined ? "weekday" : "month";
    const value = month ?? weekdayNamed(word);
    if (value === undefined || part in date) return undefined;
    date[part] = value;
  }
  return date;
}

/** Reads year-first and day-first dates, whole or in part, with or without a weekday. */
export function parseDate(cell: string): WrittenDate | undefined {
  if (EXCEL_SERIAL.test(cell)) return dateParts(addDays(EXCEL_DAY_ZERO, Number(cell)));
  const text = cell.replace(MIDNIGHT, "");
  if (text.length > LONGEST_DATE || /[:+]/.test(text)) return undefined;

  const numbers: string[] = text.match(/\d+/g) ?? [];
  const named = parseWords(text, numbers.length);
  if (!named || numbers.length === 0) return named;

  if (YEAR.test(numbers[0] ?? "")) numbers.reverse();
  if (named.month) numbers.splice(1, 0, String(named.month));
  const [day = "", month, shortOrFullYear, ...surplus] = numbers;
  const year = shortOrFullYear?.length === 2 ? `20${shortOrFullYear}` : shortOrFullYear;
  if (day.length > 2 || (month && month.length > 2) || surplus.length > 0) return undefined;
  if (year && !YEAR.test(year)) return undefined;
  return {
    ...named,
    day: Number(day),
    ...(month && { month: Number(month) }),
    ...(year && { year: Number(year) }),
  };
}

/** Reads "Março", "mar." and "March 2027". */
export function parseMonthName(text: string): WrittenDate | undefined {
  const [, name = "", year] = /^(\p{L}+)\.?(?:(?: de |[ ,/-]+)(20\d\d))?$/iu.exec(text) ?? [];
  const month = monthNamed(fold(name));
  return month ? { month, ...(year && { year: Number(year) }) } : undefined;
}

/** A month's name or number, or a whole date that Excel shows as its month. */
export function parseMonth(text: string): WrittenDate | undefined {
  if (/^\d\d?$/.test(text)) return { month: Number(text) };
  const date = parseDate(text);
  return date?.year ? { year: date.year, month: date.month } : parseMonthName(text);
}

export function parseYear(text: string): WrittenDate | undefined {
  return YEAR.test(text) ? { year: Number(text) } : undefined;
}

/** A row that holds only a month's name gives the month of the days under it. */
export function parseMonthTitle(row: Row): WrittenDate | undefined {
  return parseMonthName(row.cells.filter(Boolean).join(" "));
}
