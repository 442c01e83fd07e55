import type { Coordinates } from "@/types/place";
import { distanceKm } from "../distance";
import { KAABA, qiblaBearing } from "./bearing";
import { earthFieldAt } from "./earthField";
import type { Surroundings } from "./reading";

export interface Qibla extends Surroundings {
  bearing: number;
  distanceKm: number;
  /** So close that the error of a location fix could swing the bearing anywhere. */
  isAtKaaba: boolean;
  /** Around a magnetic pole the field points almost straight down, and no compass works. */
  isNearMagneticPole: boolean;
}

const AT_KAABA_KM = 0.2;
/** The World Magnetic Model's "blackout zone", in microtesla. */
const WEAKEST_USABLE_HORIZONTAL_FIELD = 2;

/** The qibla from the phone's location or, without one, from the mosque. */
export function findQibla(location: Coordinates | null, mosque: Coordinates, now: Date): Qibla {
  const from = location ?? mosque;
  const field = earthFieldAt(from, now);
  const distance = distanceKm(from, KAABA);
  return {
    bearing: qiblaBearing(from),
    distanceKm: distance,
    isAtKaaba: distance <= AT_KAABA_KM,
    isNearMagneticPole: field.horizontalStrength < WEAKEST_USABLE_HORIZONTAL_FIELD,
    declination: field.declination,
    expectedField: location ? field : null,
  };
}
