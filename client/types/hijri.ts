import type { CivilDate } from "./time";

export interface HijriMonth {
  year: number;
  /** 1 is Muharram. */
  month: number;
}

export interface HijriDate extends HijriMonth {
  day: number;
}

export interface HijriCalendar {
  dateOf(date: CivilDate): HijriDate;
  startOf(month: HijriMonth): CivilDate;
  lengthOf(month: HijriMonth): number;
}
