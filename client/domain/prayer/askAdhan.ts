import { Coordinates, PrayerTimes, type CalculationParameters } from "adhan";
import { addMinutes } from "date-fns/addMinutes";
import { millisecondsInMinute } from "date-fns/constants";
import type { Place } from "@/types/place";
import { TIMES_OF_DAY, type Times } from "@/types/prayer";
import type { CivilDate } from "@/types/time";
import { addDays, dateParts, daysBetween } from "../civilDate";
import { recordOf } from "../records";
import { dateIn } from "../zonedTime";

/** Nearer the equator, the sun passes well below every method's twilight angle. */
const GRAZING_LATITUDE = 45;
const NUDGE_DEGREES = 0.05;
/** More than the nudge itself can move a time. */
const NUDGE_MINUTES = 3;

function ask({ coordinates }: Place, date: CivilDate, parameters: CalculationParameters): Times {
  // adhan reads the local year, month and day of its Date.
  const { year, month, day } = dateParts(date);
  const localNoon = new Date(year, month - 1, day, 12);
  const times = new PrayerTimes(
    new Coordinates(coordinates.latitude, coordinates.longitude),
    localNoon,
    parameters,
  );
  // Stray milliseconds can survive adhan's rounding.
  return recordOf(TIMES_OF_DAY, (name) => {
    const minutes = Math.floor(times[name].getTime() / millisecondsInMinute);
    return new Date(minutes * millisecondsInMinute);
  });
}

/** The adhan library's times for a day, with its known faults put right. */
export function askAdhan(
  place: Place,
  date: CivilDate,
  createParameters: () => CalculationParameters,
): Times {
  // By the date line, as in Samoa, it answers for a neighbouring day.
  const answer = ask(place, date, createParameters());
  const daysOut = daysBetween(date, dateIn(answer.dhuhr, place.timeZone));
  const dateToAsk = addDays(date, -daysOut);
  const times = daysOut === 0 ? answer : ask(place, dateToAsk, createParameters());

  // On a night when the sun only just reaches the twilight angle, it divides by almost zero and
  // can be hours out. Asking for a slightly deeper angle shows that up, and gives the right time.
  if (Math.abs(place.coordinates.latitude) > GRAZING_LATITUDE) {
    const deeper = createParameters();
    deeper.fajrAngle += NUDGE_DEGREES;
    deeper.ishaAngle += NUDGE_DEGREES;
    const { fajr, isha } = ask(place, dateToAsk, deeper);
    if (times.fajr > addMinutes(fajr, NUDGE_MINUTES)) times.fajr = fajr;
    if (times.isha < addMinutes(isha, -NUDGE_MINUTES)) times.isha = isha;
  }

  // On a short night, the late Maghrib of the Tehran method can round to the same minute as Isha.
  if (times.isha.getTime() === times.maghrib.getTime()) times.isha = addMinutes(times.isha, 1);
  return times;
}
