import type { CalendarDay } from "@/types/calendar";
import type { TimeField } from "../fields";

export interface Row {
  /** As the spreadsheet numbers it, from 1. */
  number: number;
  cells: string[];
}

export interface Sheet {
  name: string;
  /** Without the empty ones. */
  rows: Row[];
}

/** What a column holds. "date" is also a day of the month. */
export type Role = TimeField | "date" | "month" | "year" | "weekday" | "ignore";

export interface Column {
  index: number;
  heading: string;
  /** "iqama" is an iqama whose heading doesn't say of which prayer. */
  role?: Role | "iqama";
}

/** A header and the rows down to the next header. */
export interface Table {
  headerRow: number;
  columns: Column[];
  rows: Row[];
}

export interface Cell {
  row: Row;
  column: Column;
  text: string;
}

export interface ColumnPick {
  role: Role;
  /** A column's letter or heading. */
  column: string;
}

export interface SheetOptions {
  sheet?: string;
  picks: ColumnPick[];
  /** Of the first day. */
  year?: number;
  month?: number;
}

export interface SheetDay {
  /** An iqama that is present but undefined, or an empty Jumu'ah, is a dash: there is none. */
  day: CalendarDay;
  row: Row;
  table: Table;
}
