/** "bad" has a Maghrib before its Asr, and "missing" is a 404. */
export const CALENDAR_KINDS = ["good", "bad", "missing"] as const;
export type CalendarKind = (typeof CALENDAR_KINDS)[number];
