import { millisecondsInSecond } from "date-fns/constants";
import readExcelFile, { type CellValue } from "read-excel-file/node";
import { messageOf } from "../../runCommand";
import { Refusal } from "../refusal";

/** Excel keeps a bare time on its day zero, in 1899 or 1904. */
const LAST_YEAR_OF_BARE_TIMES = 1904;

function textOf(value: CellValue | null): string {
  if (!(value instanceof Date) || Number.isNaN(value.getTime())) return String(value ?? "");

  // Excel's fractions of a day can come out as 06:19:59.999.
  const seconds = Math.round(value.getTime() / millisecondsInSecond);
  const [date = "", time = ""] = new Date(seconds * millisecondsInSecond)
    .toISOString()
    .split(/[T.]/);
  if (value.getUTCFullYear() <= LAST_YEAR_OF_BARE_TIMES) return time;
  return time === "00:00:00" ? date : `${date} ${time}`;
}

/** Every cell becomes text, so that a workbook and a CSV file are read by the same rules. */
export async function readXlsx(bytes: Buffer): Promise<{ name: string; grid: string[][] }[]> {
  const sheets = await readExcelFile(bytes).catch((error: unknown) => {
    throw new Refusal(
      `The workbook can't be opened (${messageOf(error)}). Save it as .xlsx, with no password.`,
    );
  });
  return sheets.map(({ sheet, data }) => ({
    name: sheet,
    grid: data.map((cells) => cells.map(textOf)),
  }));
}
