import { addMinutes } from "date-fns/addMinutes";
import { MOSQUE } from "@/constants/mosque";
import { civilDate, datesFrom, daysBetween, FRIDAY, weekdayOf } from "@/domain/civilDate";
import { createHijriCalendar } from "@/domain/hijri/hijriCalendar";
import { calculateTimes, type Calculation } from "@/domain/prayer/calculateTimes";
import { recordOf } from "@/domain/records";
import { clockTimeIn } from "@/domain/zonedTime";
import type { CalendarDay, OfficialCalendar } from "@/types/calendar";
import { PRAYERS, TIMES_OF_DAY } from "@/types/prayer";
import type { CivilDate, ClockTime } from "@/types/time";

const CALCULATION: Calculation = {
  place: MOSQUE,
  method: "mosque",
  madhab: "shafi",
  mosqueCalculation: MOSQUE.calculation,
  hijri: createHijriCalendar(0),
};
const MINUTES_TO_IQAMA = { fajr: 20, dhuhr: 15, asr: 15, maghrib: 5, isha: 10 };

const SAMPLE_NOTICE = {
  pt: "Aviso de exemplo: a aula de Alcorão é aos sábados, depois do Asr.",
  en: "Sample notice: the Quran class is on Saturdays, after Asr.",
  ar: "إعلان تجريبي: درس القرآن كل سبت بعد صلاة العصر.",
  fr: "Exemple d’avis : le cours de Coran a lieu le samedi, après le Asr.",
};

/** At least so many minutes later, on a round five. */
function after(time: Date, minutes: number): ClockTime {
  const rounding = (5 - ((time.getUTCMinutes() + minutes) % 5)) % 5;
  return clockTimeIn(addMinutes(time, minutes + rounding), MOSQUE.timeZone);
}

function sampleDay(date: CivilDate): CalendarDay {
  const { times } = calculateTimes(date, CALCULATION);
  return {
    date,
    ...recordOf(TIMES_OF_DAY, (name) => clockTimeIn(times[name], MOSQUE.timeZone)),
    iqama: recordOf(PRAYERS, (prayer) => after(times[prayer], MINUTES_TO_IQAMA[prayer])),
    ...(weekdayOf(date) === FRIDAY && { jumuah: [after(times.dhuhr, 30)] }),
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
