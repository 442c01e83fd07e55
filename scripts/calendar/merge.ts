import { dateParts } from "@/domain/civilDate";
import type { CalendarDay, OfficialCalendar } from "@/types/calendar";
import { sortByDate } from "./sortByDate";

/** An iqama or Jumu'ah stays until the sheet gives another, or a dash. */
function mergeDay(held: CalendarDay | undefined, incoming: CalendarDay): CalendarDay {
  const iqama = { ...held?.iqama, ...incoming.iqama };
  const jumuah = incoming.jumuah ?? held?.jumuah;
  return {
    ...incoming,
    iqama: Object.values(iqama).some(Boolean) ? iqama : undefined,
    jumuah: jumuah?.length ? jumuah : undefined,
  };
}

export function mergeCalendar(
  held: OfficialCalendar | undefined,
  incoming: readonly CalendarDay[],
  now: Date,
): OfficialCalendar {
  const days = new Map(held?.days.map((day) => [day.date, day]));
  for (const day of incoming) days.set(day.date, mergeDay(days.get(day.date), day));
  const firstYear = Math.min(...incoming.map(({ date }) => dateParts(date).year));

  return {
    version: (held?.version ?? 0) + 1,
    year: Math.max(held?.year ?? 0, firstYear),
    publishedAt: now.toISOString(),
    hijriMonths: held?.hijriMonths ?? [],
    notices: held?.notices ?? [],
    days: sortByDate([...days.values()]),
  };
}
