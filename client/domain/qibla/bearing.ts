import type { Coordinates } from "@/types/place";
import { toDegrees, toRadians, wrapDegrees } from "./angles";

export const KAABA: Coordinates = { latitude: 21.4225, longitude: 39.8262 };

/** Where the great circle to the Kaaba sets out, in degrees clockwise from true north. */
export function qiblaBearing(from: Coordinates): number {
  const latitude = toRadians(from.latitude);
  const kaabaLatitude = toRadians(KAABA.latitude);
  const longitudeGap = toRadians(KAABA.longitude - from.longitude);
  const east = Math.sin(longitudeGap) * Math.cos(kaabaLatitude);
  const north =
    Math.cos(latitude) * Math.sin(kaabaLatitude) -
    Math.sin(latitude) * Math.cos(kaabaLatitude) * Math.cos(longitudeGap);
  return wrapDegrees(toDegrees(Math.atan2(east, north)));
}
