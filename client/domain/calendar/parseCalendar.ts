import { z } from "zod";
import type { CalendarDay, CalendarProblem, OfficialCalendar } from "@/types/calendar";
import { parseJson } from "../json";
import { readAnnouncedMonths, readNotices } from "./announcements";
import { readDay } from "./day";

export const MAX_CALENDAR_BYTES = 2 * 1024 * 1024;

export type CalendarResult =
  /** `dropped` lists the malformed optional fields that were left out. */
  | { ok: true; calendar: OfficialCalendar; dropped: CalendarProblem[] }
  | { ok: false; problems: CalendarProblem[] };

const envelopeSchema = z.object({
  version: z.number().int(),
  year: z.number().int(),
  publishedAt: z.union([z.string().datetime({ offset: true, local: true }), z.string().date()]),
  // The days are read without zod, which is too slow for years of them at start-up.
  days: z.custom<unknown[]>((days) => Array.isArray(days) && days.length > 0, "has no days"),
  hijriMonths: z.unknown(),
  notices: z.unknown(),
});

function rejected(message: string): CalendarResult {
  return { ok: false, problems: [{ path: "file", message }] };
}

export function validateCalendar(value: unknown): CalendarResult {
  const envelope = envelopeSchema.safeParse(value);
  if (!envelope.success) {
    const problems = envelope.error.issues.map(({ path, message }) => ({
      path: path.join(".") || "file",
      message,
    }));
    return { ok: false, problems };
  }

  const { version, year, publishedAt, hijriMonths, notices } = envelope.data;
  const problems: CalendarProblem[] = [];
  const dropped: CalendarProblem[] = [];
  const days = new Map<string, CalendarDay>();
  envelope.data.days.forEach((row, index) => {
    const path = `days[${index}]`;
    const day = readDay(row, path, problems, dropped);
    if (!day) return;
    if (days.has(day.date)) problems.push({ path: `${path}.date`, message: `repeats ${day.date}` });
    days.set(day.date, day);
  });
  if (problems.length > 0) return { ok: false, problems };

  const calendar: OfficialCalendar = { version, year, publishedAt, days: [...days.values()] };
  if (hijriMonths !== undefined) calendar.hijriMonths = readAnnouncedMonths(hijriMonths, dropped);
  if (notices !== undefined) calendar.notices = readNotices(notices, dropped);
  return { ok: true, calendar, dropped };
}

export function parseCalendar(text: string): CalendarResult {
  const isTooLarge =
    text.length > MAX_CALENDAR_BYTES || new TextEncoder().encode(text).length > MAX_CALENDAR_BYTES;
  if (isTooLarge) return rejected("is larger than 2 MB");

  const value = parseJson(text.replace(/^\uFEFF/, ""));
  return value === undefined ? rejected("is not JSON") : validateCalendar(value);
}
