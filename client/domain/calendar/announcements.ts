import { z } from "zod";
import type { AnnouncedMonth, CalendarProblem, Notice } from "@/types/calendar";
import { daysBetween, isCivilDate } from "../civilDate";
import { withinReach } from "../hijri/hijriCalendar";
import { monthIndex, ummAlQuraStart } from "../hijri/ummAlQura";

/** No sighting differs from Umm al-Qura by more, so a larger gap is a typing mistake. */
const MAX_DAYS_FROM_UMM_AL_QURA = 2;
const MAX_NOTICE_LENGTH = 1000;

const dateSchema = z.string().refine(isCivilDate, "is not a real YYYY-MM-DD date");
const textSchema = z.string().trim().max(MAX_NOTICE_LENGTH);

const monthSchema = z.object({
  // The years for which Umm al-Qura is tabulated.
  year: z.number().int().min(1300).max(1600),
  month: z.number().int().min(1).max(12),
  start: dateSchema,
});

const noticeSchema = z.object({
  id: z.string().min(1).max(100),
  from: dateSchema,
  until: dateSchema,
  text: z.object({
    pt: textSchema.min(1),
    en: textSchema.optional(),
    ar: textSchema.optional(),
    fr: textSchema.optional(),
  }),
});

interface ListRules<Item> {
  field: string;
  schema: z.ZodType<Item>;
  /** What is wrong with a well-formed item, given those kept before it. */
  faultOf(item: Item, kept: readonly Item[]): string | undefined;
}

function readList<Item>(
  value: unknown,
  rules: ListRules<Item>,
  dropped: CalendarProblem[],
): Item[] {
  if (!Array.isArray(value)) {
    dropped.push({ path: rules.field, message: "is not a list" });
    return [];
  }
  const kept: Item[] = [];
  value.forEach((entry, index) => {
    const path = `${rules.field}[${index}]`;
    const item = rules.schema.safeParse(entry);
    if (!item.success) {
      for (const issue of item.error.issues) {
        dropped.push({ path: [path, ...issue.path].join("."), message: issue.message });
      }
      return;
    }
    const message = rules.faultOf(item.data, kept);
    if (message) dropped.push({ path, message });
    else kept.push(item.data);
  });
  return kept;
}

function faultOfMonth(month: AnnouncedMonth, kept: readonly AnnouncedMonth[]): string | undefined {
  const index = monthIndex(month);
  const expected = ummAlQuraStart(index);
  if (Math.abs(daysBetween(expected, month.start)) > MAX_DAYS_FROM_UMM_AL_QURA) {
    return `${month.start} is more than ${MAX_DAYS_FROM_UMM_AL_QURA} days from Umm al-Qura's ${expected}`;
  }
  const rival = kept.find((other) => withinReach(month.start, index, other) !== month.start);
  return (
    rival && `months of 29 or 30 days can't join ${month.start} to the start on ${rival.start}`
  );
}

function faultOfNotice(notice: Notice, kept: readonly Notice[]): string | undefined {
  if (notice.until < notice.from) return "ends before it begins";
  return kept.some(({ id }) => id === notice.id) ? `repeats the id "${notice.id}"` : undefined;
}

export function readAnnouncedMonths(value: unknown, dropped: CalendarProblem[]): AnnouncedMonth[] {
  return readList(
    value,
    { field: "hijriMonths", schema: monthSchema, faultOf: faultOfMonth },
    dropped,
  );
}

export function readNotices(value: unknown, dropped: CalendarProblem[]): Notice[] {
  return readList(
    value,
    { field: "notices", schema: noticeSchema, faultOf: faultOfNotice },
    dropped,
  );
}
