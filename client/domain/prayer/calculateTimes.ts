import { HighLatitudeRule, type CalculationParameters } from "adhan";
import type { HijriCalendar } from "@/types/hijri";
import type { MosqueCalculation } from "@/types/mosque";
import type { Place } from "@/types/place";
import type { Madhab, Method, Times } from "@/types/prayer";
import type { CivilDate } from "@/types/time";
import { addDays } from "../civilDate";
import { RAMADAN } from "../hijri/hijriCalendar";
import { askAdhan } from "./askAdhan";
import { parametersOf } from "./methods";

/** Beyond it, adhan's default rule puts summer Isha at or after the next Fajr. */
const HIGH_LATITUDE = 48;
/** Up to it, every method gives ordered times all year. */
const ESTIMATE_LATITUDE = 62;
const UMM_AL_QURA_RAMADAN_ISHA_MINUTES = 120;

export interface Calculation {
  place: Place;
  method: Method;
  madhab: Madhab;
  mosqueCalculation: MosqueCalculation;
  hijri: HijriCalendar;
}

export interface CalculatedDay {
  times: Times;
  isPolarEstimate: boolean;
}

function parametersAt(
  latitude: number,
  date: CivilDate,
  calculation: Calculation,
): CalculationParameters {
  const { method, madhab, mosqueCalculation, hijri } = calculation;
  const parameters = parametersOf(method, mosqueCalculation);
  parameters.madhab = madhab;
  if (Math.abs(latitude) > HIGH_LATITUDE) {
    parameters.highLatitudeRule = HighLatitudeRule.TwilightAngle;
  }
  if (method === "ummAlQura" && hijri.dateOf(date).month === RAMADAN) {
    parameters.ishaInterval = UMM_AL_QURA_RAMADAN_ISHA_MINUTES;
  }
  return parameters;
}

function timesAt(latitude: number, date: CivilDate, calculation: Calculation): Times {
  const { coordinates, timeZone } = calculation.place;
  const place = { coordinates: { ...coordinates, latitude }, timeZone };
  return askAdhan(place, date, () => parametersAt(latitude, date, calculation));
}

/** False too when a time is an Invalid Date. */
function isOrdered({ fajr, sunrise, dhuhr, asr, maghrib, isha }: Times): boolean {
  return fajr < sunrise && sunrise < dhuhr && dhuhr < asr && asr < maghrib && maghrib < isha;
}

export function calculateTimes(date: CivilDate, calculation: Calculation): CalculatedDay {
  const { latitude } = calculation.place.coordinates;
  const times = timesAt(latitude, date, calculation);
  if (Math.abs(latitude) <= ESTIMATE_LATITUDE) return { times, isPolarEstimate: false };

  const estimate = (daysLater: number): Times =>
    timesAt(Math.sign(latitude) * ESTIMATE_LATITUDE, addDays(date, daysLater), calculation);

  // Either neighbouring day may be an estimate, so the real times must fit beside both kinds.
  const isUsable =
    isOrdered(times) &&
    times.fajr > estimate(-1).isha &&
    times.isha < estimate(1).fajr &&
    times.isha < timesAt(latitude, addDays(date, 1), calculation).fajr;
  return isUsable
    ? { times, isPolarEstimate: false }
    : { times: estimate(0), isPolarEstimate: true };
}
