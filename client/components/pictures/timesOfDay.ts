import { PICTURE_COLORS } from "@/constants/pictureColors";
import { anglesAround, circle, line, moon, rays, type Shape, solid, sparkle } from "./shapes";

const { night, pine, emerald, jade, mint, gold, sun, amber, sand, cream } = PICTURE_COLORS;

const WINDOW = "M12 61Q8 61 8 57V30C8 15 22 10 32 3C42 10 56 15 56 30V57Q56 61 52 61Z";
const DOWN_TO_SILL = "V57Q56 61 52 61H12Q8 61 8 57Z";
const FAR_HILL = `M8 51C22 51 36 42 56 44${DOWN_TO_SILL}`;
const NEAR_HILL = `M8 45C24 43 36 55 56 54${DOWN_TO_SILL}`;
const LEVEL_GROUND = `M8 44H56${DOWN_TO_SILL}`;

/** Each time of day is the sky seen through the same mosque window. */
function throughWindow(sky: string, ...view: Shape[]): Shape[] {
  return [solid(sky, WINDOW), ...view, line(gold, 2.5, WINDOW)];
}

export const TIMES_OF_DAY = {
  fajr: throughWindow(
    pine,
    solid(emerald, "M8 38C18 25 46 25 56 38V54H8Z"),
    solid(sand, "M9 48C17 33 47 33 55 48V54H9Z"),
    solid(cream, sparkle(32, 18.5, 6.5)),
    solid(pine, FAR_HILL),
    solid(night, NEAR_HILL),
  ),
  sunrise: throughWindow(
    cream,
    solid(amber, circle(32, 44, 11)),
    line(amber, 2.5, rays(32, 44, 15.5, 20.5, [-60, -30, 0, 30, 60])),
    solid(jade, FAR_HILL),
    solid(emerald, NEAR_HILL),
  ),
  dhuhr: throughWindow(
    mint,
    solid(amber, circle(32, 26, 7.5)),
    line(amber, 2.5, rays(32, 26, 11.5, 14, anglesAround(8))),
    solid(jade, FAR_HILL),
    solid(emerald, NEAR_HILL),
  ),
  asr: throughWindow(
    sand,
    solid(amber, circle(42, 30, 7.5)),
    solid(jade, LEVEL_GROUND),
    solid(emerald, "M21 50H28C26 56 18 59 10 59C12 55 16 52 21 50Z"),
    solid(pine, "M24 22C28 29 30 37 30 44Q30 51 24 51Q18 51 18 44C18 37 20 29 24 22Z"),
  ),
  maghrib: throughWindow(
    amber,
    solid(sun, "M13 45A19 19 0 0 1 51 45Z"),
    solid(cream, circle(32, 46, 11.5)),
    solid(pine, LEVEL_GROUND),
    line(sun, 2.25, "M23 49H41M28 54.5H36"),
  ),
  isha: throughWindow(
    night,
    solid(sun, moon(30, 29, 11.5)),
    solid(cream, sparkle(39, 23, 4.5), circle(47.5, 34, 1.2), circle(14.5, 37, 1)),
    solid(emerald, FAR_HILL),
    solid(pine, NEAR_HILL),
  ),
};
