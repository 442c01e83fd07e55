import type { Coordinates } from "@/types/place";
import { toRadians } from "./qibla/angles";

const MEAN_EARTH_RADIUS_KM = 6371.0088;

/** The great-circle distance, by the haversine formula. */
export function distanceKm(from: Coordinates, to: Coordinates): number {
  const haversine =
    Math.sin(toRadians(to.latitude - from.latitude) / 2) ** 2 +
    Math.cos(toRadians(from.latitude)) *
      Math.cos(toRadians(to.latitude)) *
      Math.sin(toRadians(to.longitude - from.longitude) / 2) ** 2;
  return 2 * MEAN_EARTH_RADIUS_KM * Math.asin(Math.sqrt(Math.min(1, haversine)));
}
