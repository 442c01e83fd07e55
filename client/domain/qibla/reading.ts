import type { CompassSample } from "@/types/compass";
import { shortestTurn } from "./angles";
import { distortionOf } from "./distortion";
import type { EarthField } from "./earthField";
import { measure } from "./measurement";

export interface Surroundings {
  declination: number;
  /** Null when it isn't known where the phone is. */
  expectedField: EarthField | null;
}

/** What the samples so far say, with the shake of a hand smoothed away. */
export interface Reading {
  /** From true north and unwrapped: turning on past 359 gives 361, so a dial never spins back. */
  heading: number | null;
  tilt: number;
  distortion: number;
  isFlat: boolean;
  isAccurate: boolean;
  seconds: number;
}

const SMOOTHING_SECONDS = 0.15;

// A warning clears at a lower value than it appears at, so that it doesn't flicker at the edge.
const TILT_LIMIT = { warn: 45, clear: 38 };
const DISTORTION_LIMIT = { warn: 1, clear: 0.8 };

export function nextReading(
  previous: Reading | null,
  sample: CompassSample,
  { declination, expectedField }: Surroundings,
): Reading {
  const measured = measure(sample);
  const sampleDistortion = distortionOf(measured, expectedField);
  // Weighing by time makes a slow sensor feel the same as a fast one.
  const elapsed = previous ? Math.abs(sample.seconds - previous.seconds) : Infinity;
  const weight = 1 - Math.exp(-elapsed / SMOOTHING_SECONDS);
  const smooth = (from: number, to: number): number => from + weight * (to - from);

  const tilt = smooth(previous?.tilt ?? 0, measured.tilt);
  const distortion = smooth(previous?.distortion ?? 0, sampleDistortion);
  const isFlat = isWithin(TILT_LIMIT, tilt, previous?.isFlat);
  const isAccurate = isWithin(DISTORTION_LIMIT, distortion, previous?.isAccurate);

  // A heading that passes for accurate must owe nothing to distorted samples, or a magnet could
  // sweep it over the qibla. So they are skipped until the warning shows, and dropped as it clears.
  const isSkipped = isAccurate && sampleDistortion > DISTORTION_LIMIT.warn;
  const hasRecovered = isAccurate && !previous?.isAccurate;
  let heading = previous?.heading ?? null;
  if (measured.magneticHeading !== null && !isSkipped) {
    const trueHeading = measured.magneticHeading + declination;
    heading ??= trueHeading;
    heading += (hasRecovered ? 1 : weight) * shortestTurn(heading, trueHeading);
  }

  return { heading, tilt, distortion, isFlat, isAccurate, seconds: sample.seconds };
}

function isWithin(limit: typeof TILT_LIMIT, value: number, wasWithin: boolean = true): boolean {
  return value <= (wasWithin ? limit.warn : limit.clear);
}
