import { shortestTurn, wholeDegrees } from "./angles";
import type { Reading } from "./reading";

export type Advice = "turnLeft" | "turnRight" | "aligned" | "holdFlat" | "calibrate";

export interface Guidance {
  advice: Advice;
  /** Whole degrees from true north, once the sensors have found north. */
  heading: number | null;
  /** Whole degrees still to turn. */
  degreesOff: number;
  /** True from aligning until the phone has clearly turned away. Each arrival earns one pulse. */
  hasArrived: boolean;
}

const ALIGNED_WITHIN = 3;
const STAYS_ALIGNED_WITHIN = 4;
const CLEARLY_AWAY = 8;

export function nextGuidance(
  previous: Guidance | null,
  reading: Reading,
  bearing: number,
): Guidance {
  if (reading.heading === null) {
    return { advice: "calibrate", heading: null, degreesOff: 0, hasArrived: false };
  }
  const turn = shortestTurn(reading.heading, bearing);
  const advice = adviceFor(reading, turn, previous?.advice === "aligned");
  // A needle pulled aside by a magnet is no sign that the phone has turned.
  const hasLeft = reading.isAccurate && Math.abs(turn) > CLEARLY_AWAY;
  return {
    advice,
    heading: wholeDegrees(reading.heading),
    degreesOff: Math.round(Math.abs(turn)),
    hasArrived: advice === "aligned" || (previous?.hasArrived === true && !hasLeft),
  };
}

function adviceFor(reading: Reading, turn: number, wasAligned: boolean): Advice {
  if (!reading.isAccurate) return "calibrate";
  if (!reading.isFlat) return "holdFlat";
  if (Math.abs(turn) <= (wasAligned ? STAYS_ALIGNED_WITHIN : ALIGNED_WITHIN)) return "aligned";
  return turn > 0 ? "turnRight" : "turnLeft";
}
