import { quote } from "../wording";
import type { Cell, Column, Role, Row, Table } from "./types";

const ALPHABET = "ABCDEFGHIJKLMNOPQRSTUVWXYZ";
const DITTO = /^(["“”„″〃«»]+|['‘’]{1,2}|,,|-\s?"\s?-|idem|id\.?|ditto)$/i;
const DASH = /^([-–—]+|n\/a)$/i;

export function letterOf(index: number): string {
  const leading = Math.floor(index / ALPHABET.length);
  return (leading > 0 ? letterOf(leading - 1) : "") + ALPHABET.charAt(index % ALPHABET.length);
}

export function describeColumn({ index, heading }: Column): string {
  return heading ? `${letterOf(index)} ${quote(heading)}` : letterOf(index);
}

export function describePosition(row: Row, column?: Column): string {
  return column ? `Row ${row.number}, column ${describeColumn(column)}` : `Row ${row.number}`;
}

/** `cause` continues a sentence that begins with the cell's text. */
export function cellProblem({ row, column, text }: Cell, cause: string): string {
  return `${describePosition(row, column)}: ${text ? quote(text) : "an empty cell"} ${cause}.`;
}

export function columnFor(table: Table, role: Role): Column | undefined {
  return table.columns.find((column) => column.role === role);
}

export function textAt(row: Row | undefined, index: number): string {
  return row?.cells[index] ?? "";
}

export function textsAt(rows: readonly Row[], index: number): string[] {
  return rows.map((row) => textAt(row, index));
}

/** A ditto mark stands for the last value above it. */
export function cellsOf(rows: readonly Row[], column: Column | undefined): Cell[] {
  if (!column) return [];
  let above = "";
  return rows.map((row) => {
    const typed = textAt(row, column.index);
    const text = above && DITTO.test(typed) ? above : typed;
    if (text) above = text;
    return { row, column, text };
  });
}

export function isDash(text: string): boolean {
  return DASH.test(text);
}
