import { magneticField, MODEL_EPOCH, MODEL_VALID_UNTIL } from "magvar";
import type { Coordinates } from "@/types/place";

export interface EarthField {
  /** Degrees from true north to magnetic north, clockwise. */
  declination: number;
  /** Degrees below the horizontal. */
  dip: number;
  /** In microtesla. */
  strength: number;
  /** The part of the strength that turns a compass. */
  horizontalStrength: number;
}

// The field keeps drifting after the model expires, so its trend is followed for five more years.
// Beyond that it is held, so that a clock set decades wrong can't swing the compass.
const EARLIEST = Date.UTC(MODEL_EPOCH, 0);
const LATEST = Date.UTC(MODEL_VALID_UNTIL + 5, 0);

/** The field by the World Magnetic Model 2025. */
export function earthFieldAt(
  { latitude, longitude }: Coordinates,
  when: Date,
  altitudeKm: number = 0,
): EarthField {
  const modelDate = new Date(Math.min(Math.max(when.getTime(), EARLIEST), LATEST));
  const { declination, inclination, f, h } = magneticField(
    latitude,
    longitude,
    altitudeKm,
    modelDate,
  );
  return { declination, dip: inclination, strength: f / 1000, horizontalStrength: h / 1000 };
}
