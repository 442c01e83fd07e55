import { dateParts, noonUtc, weekdayOf } from "@/domain/civilDate";
import { fold } from "@/domain/quran/fold";
import type { CivilDate } from "@/types/time";
import { describeDate } from "../wording";
import type { WrittenDate } from "./dateText";
import type { Row } from "./types";
import { monthNamed } from "./vocabulary";

const weekdayName = new Intl.DateTimeFormat("en", { weekday: "long", timeZone: "UTC" });

/** Prayer times barely differ from year to year, so only the weekday shows a wrong --year. */
export function doubtWeekday(date: CivilDate, written: WrittenDate): string | undefined {
  if (written.weekday === undefined || written.weekday === weekdayOf(date)) return undefined;
  const weekday = weekdayName.format(noonUtc(date));
  return `is read as ${describeDate(date)}, a ${weekday}, but the row gives another weekday`;
}

/** Why a month or year taken from the day above may be wrong. `titles` stand between the two. */
export function doubtCarryOver(
  date: CivilDate,
  written: WrittenDate,
  previous: CivilDate,
  titles: readonly Row[],
): string | undefined {
  if (date < previous && written.year === undefined) {
    return `goes back from ${describeDate(previous)} above it; write the whole date`;
  }
  if (written.month !== undefined || written.day !== 1) return undefined;

  const words = titles.flatMap(({ cells }) => fold(cells.join(" ")).split(" "));
  const months = words.flatMap((word) => monthNamed(word) ?? []);
  if (months.length === 0 || months.includes(dateParts(date).month)) return undefined;
  return `is read as ${describeDate(date)}, but its title names another month; write the whole date`;
}
