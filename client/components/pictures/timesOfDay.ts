import { PICTURE_COLORS } from "@/constants/pictureColors";
import { anglesAround, circle, line, moon, rays, type Shape, solid, sparkle } from "./shapes";

const { night, pine, emerald, jade, mint, gold, sun, amber, sand, cream } = PICTURE_COLORS;

export const WINDOW = "M12 61Q8 61 8 57V30C8 15 22 10 32 3C42 10 56 15 56 30V57Q56 61 52 61Z";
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
    solid(emerald, "M8 29H56V54H8Z"),
    solid(jade, "M8 34.5H56V54H8Z"),
    solid(sand, "M8 39.5H56V54H8Z"),
    solid(cream, sparkle(32, 18, 6.5)),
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
    solid(amber, circle(21, 28, 7)),
    solid(jade, LEVEL_GROUND),
    solid(emerald, "M35 50Q39 48.5 44 50Q51 52.5 55 58Q47 57.5 41 55Q36.5 53 35 50Z"),
    solid(pine, "M35.5 22C39 28 41 34 41 40Q41 46.5 35.5 46.5Q30 46.5 30 40C30 34 32 28 35.5 22Z"),
    line(pine, 2, "M35.5 46V50"),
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
