import type { EarthField } from "./earthField";
import type { Measurement } from "./measurement";

const STRENGTH_TOLERANCE = 0.2;
const DIP_TOLERANCE = 10;
const WEAKEST_ON_EARTH = 22;
const STRONGEST_ON_EARTH = 67;

/**
 * The sensors report no accuracy, so it is inferred from how unlike the Earth's the measured field
 * is. Up to 1 is tolerable. Where the phone's place is unknown, any strength found on Earth passes.
 */
export function distortionOf({ strength, dip }: Measurement, expected: EarthField | null): number {
  if (!expected) {
    const excess = Math.max(1 - strength / WEAKEST_ON_EARTH, strength / STRONGEST_ON_EARTH - 1);
    return excess > 0 ? 1 + excess / STRENGTH_TOLERANCE : 0;
  }
  return Math.max(
    Math.abs(strength / expected.strength - 1) / STRENGTH_TOLERANCE,
    Math.abs(dip - expected.dip) / DIP_TOLERANCE,
  );
}
