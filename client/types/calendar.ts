import type { Language } from "./language";
import type { Prayer, TimeOfDay } from "./prayer";
import type { CivilDate, ClockTime } from "./time";

/** Times are on the mosque's wall clock. */
export interface CalendarDay extends Record<TimeOfDay, ClockTime> {
  date: CivilDate;
  iqama?: Partial<Record<Prayer, ClockTime>>;
  jumuah?: ClockTime[];
}

export interface AnnouncedMonth {
  year: number;
  month: number;
  start: CivilDate;
}

export interface Notice {
  id: string;
  /** The first and last day on which it shows. */
  from: CivilDate;
  until: CivilDate;
  text: { pt: string } & Partial<Record<Language, string>>;
}

export interface OfficialCalendar {
  version: number;
  year: number;
  publishedAt: string;
  days: CalendarDay[];
  hijriMonths?: AnnouncedMonth[];
  notices?: Notice[];
}

export interface CalendarProblem {
  /** Where in the file, such as "days[3].fajr". */
  path: string;
  message: string;
}
