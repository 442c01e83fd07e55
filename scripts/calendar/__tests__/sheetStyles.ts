import fc from "fast-check";
import Papa from "papaparse";
import { addDays, daysBetween, noonUtc } from "@/domain/civilDate";
import { toMinutes } from "@/domain/clockMinutes";
import { daysFrom, HEADER, timesOf } from "./office";

const twelveHour = (time: string) => `${Number(time.slice(0, 2)) % 12 || 12}${time.slice(2)}`;
const inLocale = (locale: string, dateStyle: "full" | "medium" | "short") => (date: string) =>
  noonUtc(date).toLocaleDateString(locale, { dateStyle, timeZone: "UTC" });

const DATE_STYLES = [
  (date: string) => date,
  (date: string) => String(daysBetween("1899-12-30", date)),
  ...["pt-PT", "en-GB", "fr"].flatMap((locale) =>
    (["full", "medium", "short"] as const).map((style) => inLocale(locale, style)),
  ),
];

const TIME_STYLES = [
  (time: string) => time,
  (time: string) => time.replace(":", "h"),
  (time: string) => `${time}:00`,
  (time: string) => String(toMinutes(time) / 1440),
  (time: string) => `${twelveHour(time)} ${time < "12:00" ? "am" : "pm"}`,
  twelveHour,
];

/** A few true days, and their cells as one office or another would write them. */
export const styledSheets = fc
  .record({
    start: fc.integer({ min: 0, max: 3650 }),
    length: fc.integer({ min: 3, max: 12 }),
    header: fc.constantFrom(HEADER, "DATA,FAJR,NASCER DO SOL,ZUHR,ASSR,MAGRIB,ISHÁ"),
    titles: fc.subarray(["Mesquita, Lisboa", "", "Horário das orações"]),
    order: fc.shuffledSubarray([0, 1, 2, 3, 4, 5, 6], { minLength: 7 }),
    delimiter: fc.constantFrom(",", ";", "\t"),
    writeDate: fc.constantFrom(...DATE_STYLES),
    writeTime: fc.constantFrom(...TIME_STYLES),
  })
  .map(({ start, length, header, titles, order, delimiter, writeDate, writeTime }) => {
    const days = daysFrom(addDays("2027-01-01", start), length);
    const rows = days.map((day) => [writeDate(day.date), ...timesOf(day).map(writeTime)]);
    const toCsv = (body: string[][]) => {
      const table = [header.split(","), ...body].map((row) => order.map((index) => row[index]));
      return Papa.unparse([...titles.map((title) => [title]), ...table], { delimiter });
    };
    return { days, rows, writeTime, toCsv };
  });
