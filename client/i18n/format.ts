import type { TFunction } from "i18next";
import { dateParts, weekdayOf } from "@/domain/civilDate";
import type { Timetable } from "@/domain/prayer/timetable";
import type { HijriDate, HijriMonth } from "@/types/hijri";
import type { CivilDate } from "@/types/time";

// Dates are spelled from our own strings, since a phone's Arabic locale may be on another calendar.

type NameList = "months" | "shortMonths" | "weekdays" | "shortWeekdays" | "hijriMonths";

export function nameIn(t: TFunction, list: NameList, index: number): string {
  return t(`dates.${list}.${index}`, { defaultValue: "" });
}

function dayOfMonth(t: TFunction, day: number): string {
  return day === 1 ? t("dates.firstDay") : String(day);
}

export function formatDate(t: TFunction, date: CivilDate): string {
  const { year, month, day } = dateParts(date);
  return t("dates.long", { day: dayOfMonth(t, day), month: nameIn(t, "months", month - 1), year });
}

export function formatDateWithWeekday(t: TFunction, date: CivilDate): string {
  const weekday = nameIn(t, "weekdays", weekdayOf(date));
  return t("dates.withWeekday", { weekday, date: formatDate(t, date) });
}

export function formatDayAndMonth(t: TFunction, date: CivilDate): string {
  const { month, day } = dateParts(date);
  return `${dayOfMonth(t, day)} ${nameIn(t, "shortMonths", month - 1)}`;
}

export function formatShortDate(t: TFunction, date: CivilDate): string {
  const weekday = nameIn(t, "shortWeekdays", weekdayOf(date));
  return t("dates.withWeekday", { weekday, date: formatDayAndMonth(t, date) });
}

export function formatMonth(t: TFunction, date: CivilDate): string {
  const { year, month } = dateParts(date);
  const text = t("dates.monthAndYear", { month: nameIn(t, "months", month - 1), year });
  return text.charAt(0).toUpperCase() + text.slice(1);
}

export function formatHijriMonth(t: TFunction, { year, month }: HijriMonth): string {
  return `${nameIn(t, "hijriMonths", month - 1)} ${year}`;
}

export function formatHijriDate(t: TFunction, date: HijriDate): string {
  return `${date.day} ${formatHijriMonth(t, date)}`;
}

export function formatDuration(t: TFunction, totalMinutes: number): string {
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  return hours > 0
    ? t("dates.hoursAndMinutes", { hours, minutes })
    : t("dates.minutes", { minutes });
}

export function formatSigned(value: number): string {
  if (value === 0) return "0";
  // The left-to-right mark keeps the sign before its digits in Arabic.
  return value > 0 ? `\u200E+${value}` : `\u200E−${-value}`;
}

/** The place that a timetable's times are for. */
export function formatPlace(t: TFunction, { followsPhone }: Timetable, city: string): string {
  return followsPhone ? t("prayer.yourLocation") : city;
}

/** With Western digits in every language, like the times. iOS ignores Intl's `numberingSystem`. */
export function formatNumber(t: TFunction, value: number, decimals: number = 0): string {
  const [whole = "", fraction] = value.toFixed(decimals).split(".");
  const grouped = whole.replace(/\B(?=(\d{3})+$)/g, t("common.numbers.group"));
  return fraction ? grouped + t("common.numbers.decimal") + fraction : grouped;
}

export function formatBytes(t: TFunction, bytes: number): string {
  return bytes >= 1e9
    ? t("common.numbers.gigabytes", { value: formatNumber(t, bytes / 1e9, 2) })
    : t("common.numbers.megabytes", { value: formatNumber(t, Math.ceil(bytes / 1e5) / 10, 1) });
}
