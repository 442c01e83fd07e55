import type { CompassSample, Vector } from "@/types/compass";
import { toDegrees, wrapDegrees } from "./angles";

export interface Measurement {
  /** Where the phone's top points, from magnetic north. Null when the sample shows no north. */
  magneticHeading: number | null;
  /** Degrees from lying face up. */
  tilt: number;
  /** The field's angle below the horizontal. */
  dip: number;
  strength: number;
}

/** Finds east and north in the phone's axes first, so that tilting leaves the heading alone. */
export function measure({ field, up }: CompassSample): Measurement {
  const east = cross(field, up);
  const north = cross(up, east);
  // An iPhone reports a field of zero until it has been calibrated.
  const showsNorth = length(east) > 0;
  return {
    magneticHeading: showsNorth
      ? wrapDegrees(toDegrees(Math.atan2(east.y / length(east), north.y / length(north))))
      : null,
    tilt: toDegrees(Math.atan2(Math.hypot(up.x, up.y), up.z)),
    dip: toDegrees(Math.atan2(-dot(field, up), length(east))),
    strength: length(field),
  };
}

function cross(a: Vector, b: Vector): Vector {
  return { x: a.y * b.z - a.z * b.y, y: a.z * b.x - a.x * b.z, z: a.x * b.y - a.y * b.x };
}

function dot(a: Vector, b: Vector): number {
  return a.x * b.x + a.y * b.y + a.z * b.z;
}

function length({ x, y, z }: Vector): number {
  return Math.hypot(x, y, z);
}
