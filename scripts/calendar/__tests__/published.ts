import type { OfficialCalendar } from "@/types/calendar";
import { WEEK } from "./office";

/** A calendar with every optional field. */
export const PUBLISHED: OfficialCalendar = {
  version: 7,
  year: 2027,
  publishedAt: "2026-12-01T09:00:00Z",
  hijriMonths: [{ year: 1448, month: 9, start: "2027-02-09" }],
  notices: [{ id: "eid", from: "2027-03-05", until: "2027-03-10", text: { pt: "Eid", ar: "عيد" } }],
  days: WEEK.with(4, { ...WEEK[4]!, iqama: { fajr: "07:00", isha: "19:00" }, jumuah: ["13:50"] }),
};
