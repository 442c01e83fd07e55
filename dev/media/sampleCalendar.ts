import { MOSQUE } from "@/constants/mosque";
import { civilDate, datesFrom, daysBetween, FRIDAY, weekdayOf } from "@/domain/civilDate";
import { toClockTime, toMinutes } from "@/domain/clockMinutes";
import { recordOf } from "@/domain/records";
import type { CalendarDay, OfficialCalendar } from "@/types/calendar";
import { PRAYERS } from "@/types/prayer";
import type { CivilDate, ClockTime } from "@/types/time";
import { calculatedDay } from "../../scripts/calendar/checks/sun";

const MINUTES_TO_IQAMA = { fajr: 20, dhuhr: 15, asr: 15, maghrib: 5, isha: 10 };

const SAMPLE_NOTICE = {
  pt: "Aviso de exemplo: a aula de Alcorão é aos sábados, depois do Asr.",
  en: "Sample notice: the Quran class is on Saturdays, after Asr.",
  ar: "إعلان تجريبي: درس القرآن كل سبت بعد صلاة العصر.",
  fr: "Exemple d’avis : le cours de Coran a lieu le samedi, après le Asr.",
};

/** At least so many minutes later, on a round five. */
function after(time: ClockTime, minutes: number): ClockTime {
  return toClockTime(Math.ceil((toMinutes(time) + minutes) / 5) * 5);
}

function sampleDay(date: CivilDate): CalendarDay {
  const day = calculatedDay(date, MOSQUE);
  return {
    ...day,
    iqama: recordOf(PRAYERS, (prayer) => after(day[prayer], MINUTES_TO_IQAMA[prayer])),
    ...(weekdayOf(date) === FRIDAY && { jumuah: [after(day.dhuhr, 30)] }),
  };
}

/** Calculated for the mosque, with made-up iqama times and a notice. */
export function sampleCalendar(year: number, years: number = 2): OfficialCalendar {
  const from = civilDate(year, 1, 1);
  const until = civilDate(year + years - 1, 12, 31);
  return {
    version: 1,
    year,
    publishedAt: `${from}T00:00:00Z`,
    days: datesFrom(from, daysBetween(from, until) + 1).map(sampleDay),
    notices: [{ id: "sample", from, until, text: SAMPLE_NOTICE }],
  };
}
