import { addDays } from "@/domain/civilDate";
import type { CalendarDay, OfficialCalendar } from "@/types/calendar";
import { PRAYERS } from "@/types/prayer";
import type { CivilDate } from "@/types/time";
import { count, describeDates, TIME_NAMES } from "./wording";

function sortedDates(days: readonly CalendarDay[]): CivilDate[] {
  return days.map(({ date }) => date).sort();
}

export function describeCoverage(days: readonly CalendarDay[]): string {
  const [first, ...later] = sortedDates(days);
  if (!first) return "no days";
  return `${count(days.length, "day")}, ${describeDates(first, later.at(-1) ?? first)}`;
}

function listGaps(days: readonly CalendarDay[]): string[] {
  return sortedDates(days).flatMap((date, index, dates) => {
    const [dayAfter, next] = [addDays(date, 1), dates[index + 1]];
    return next && next !== dayAfter ? [describeDates(dayAfter, addDays(next, -1))] : [];
  });
}

export function summarise({ days, notices = [], hijriMonths = [] }: OfficialCalendar): string[] {
  const iqamas = PRAYERS.map(
    (prayer) => `${TIME_NAMES[prayer]} ${days.filter((day) => day.iqama?.[prayer]).length}`,
  );
  const fridays = days.filter((day) => day.jumuah?.length).length;
  return [
    `Covers ${describeCoverage(days)}.`,
    `Gaps: ${listGaps(days).join("; ") || "none"}.`,
    `Days with iqama: ${iqamas.join(", ")}. Jumu'ah on ${count(fridays, "Friday")}.`,
    `${count(notices.length, "notice")}, ${count(hijriMonths.length, "announced month start")}.`,
  ];
}
