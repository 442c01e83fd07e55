import { minutesInDay, minutesInHour } from "date-fns/constants";

export const NOON = 12 * minutesInHour;

const LEADING_DATE = /^\d{4}-\d\d-\d\d[ t]/;
const CLOCK = /^(\d{1,2})(?:[:h.](\d\d)(?::00)?(?:h|m|min)?|h|(?=[ap]))(?:([ap])\.?m?\.?)?$/;
/** Excel's form for a time whose format was lost. 0.05 to 0.15 are left to mean after midnight. */
const DAY_FRACTION = /^0[.,](\d{3,}|[2-9]\d?)$/;
/** What a fraction cut to four decimals can be off by. */
const FRACTION_ERROR_MINUTES = 0.075;
const TIME_IN_TEXT = /(?<![\d.:])\d{1,2} ?[:h.] ?\d\d(?![\d.])|\b0[.,]\d{3}/gi;

export interface WrittenTime {
  /** Since midnight. */
  minutes: number;
  hasAmPm: boolean;
}

function parseDayFraction(text: string): WrittenTime | undefined {
  const exact = Number(text.replace(",", ".")) * minutesInDay;
  const minutes = Math.round(exact);
  const isWholeMinute = Math.abs(exact - minutes) < FRACTION_ERROR_MINUTES;
  return isWholeMinute ? { minutes, hasAmPm: false } : undefined;
}

/** Times with seconds are not read: which way to round them is the mosque's decision. */
export function parseTime(text: string): WrittenTime | undefined {
  if (DAY_FRACTION.test(text)) return parseDayFraction(text);

  const match = CLOCK.exec(text.toLowerCase().replace(LEADING_DATE, "").replaceAll(" ", ""));
  if (!match) return undefined;
  const [hour, minute, amPm] = [Number(match[1]), Number(match[2] ?? 0), match[3]];
  if (hour > (amPm === "a" ? 12 : 23) || minute >= minutesInHour) return undefined;

  const minutes = hour * minutesInHour + minute;
  if (!amPm) return { minutes, hasAmPm: false };
  return { minutes: (minutes % NOON) + (amPm === "p" ? NOON : 0), hasAmPm: true };
}

/** Counts whatever resembles a time, readable or not. */
export function countTimes(texts: readonly string[]): number {
  return texts.join("|").match(TIME_IN_TEXT)?.length ?? 0;
}

/** A note may mention two or three times. More than that is a day, however damaged. */
export function holdsADay(texts: readonly string[]): boolean {
  return countTimes(texts) > 3;
}
