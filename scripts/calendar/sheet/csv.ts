import Papa from "papaparse";
import { refuseIfAny } from "../refusal";
import { holdsADay } from "./timeText";

const SEPARATORS = [";", "\t", ","];
const BARE_DITTO = /(?<=[,;\t] ?)"(?= ?([,;\t]|$))/gm;
const QUOTED_DITTO = '""""';

/** Two stray quotation marks make valid CSV, with the days between them inside one cell. */
function swallowsDays(cell: string): boolean {
  return (
    cell.includes("\n") && holdsADay(cell.split(/[,;\t]/).filter((part) => /^ ?\d/.test(part)))
  );
}

/** Papa Parse would judge by the first ten lines, which titles can fill. */
function commonestSeparator(text: string): string {
  return SEPARATORS.reduce((best, other) =>
    text.split(other).length > text.split(best).length ? other : best,
  );
}

export function readCsv(bytes: Buffer): string[][] {
  const text = bytes.toString("utf8").replace(/\r\n?/g, "\n").replace(BARE_DITTO, QUOTED_DITTO);
  const { data, errors } = Papa.parse<string[]>(text, { delimiter: commonestSeparator(text) });

  const brokenRows = [
    ...errors.flatMap(({ type, row = 0 }) => (type === "Quotes" ? [row] : [])),
    ...data.flatMap((cells, row) => (cells.some(swallowsDays) ? [row] : [])),
  ];
  refuseIfAny(brokenRows.map((row) => `Row ${row + 1}: a quotation mark is not closed.`));
  return data;
}
