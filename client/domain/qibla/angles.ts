export function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

export function toDegrees(radians: number): number {
  return (radians * 180) / Math.PI;
}

/** The same direction, from 0 up to but not including 360. */
export function wrapDegrees(degrees: number): number {
  return ((degrees % 360) + 360) % 360;
}

/** A direction as it is shown: 359.6 reads 0, never 360. */
export function wholeDegrees(degrees: number): number {
  return wrapDegrees(Math.round(degrees));
}

/** The short way round from one direction to another. Clockwise is positive. */
export function shortestTurn(from: number, to: number): number {
  return wrapDegrees(to - from + 180) - 180;
}
