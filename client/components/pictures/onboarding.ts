import { PICTURE_COLORS } from "@/constants/pictureColors";
import { anglesAround, circle, line, litAndShaded, rays, solid, sparkle } from "./shapes";

const { pine, emerald, jade, gold, sun, amber, cream } = PICTURE_COLORS;

export const ONBOARDING = {
  bell: [
    line(gold, 2.5, circle(32, 8, 3.5)),
    ...litAndShaded(jade, emerald, "M32 47A6.5 6.5 0 0 0 32 60Z"),
    ...litAndShaded(
      sun,
      gold,
      "M32 11.5C22 11.5 16.5 19 16.5 29C16.5 39 14 43 10.5 47Q8 51 13 51H32Z",
    ),
    line(cream, 2, "M20 43.5H44"),
    line(jade, 3, "M14 10Q7 16 6.5 26M50 10Q57 16 57.5 26"),
  ],
  clock: [
    ...litAndShaded(jade, emerald, "M32 4.5A27.5 27.5 0 0 0 32 59.5Z"),
    solid(cream, circle(32, 32, 21.5)),
    line(gold, 2, rays(32, 32, 16.5, 18, anglesAround(12))),
    line(pine, 3, "M32 19.5V32L40 37"),
    solid(amber, circle(32, 32, 3)),
  ],
  place: [
    ...litAndShaded(sun, gold, "M32 50A18 5.5 0 0 0 32 61Z"),
    ...litAndShaded(jade, emerald, "M32 3.5A20 20 0 0 0 12 23.5C12 36 24 47 32 55.5Z"),
    solid(cream, circle(32, 23.5, 11.5)),
    solid(amber, sparkle(32, 23.5, 8.5)),
  ],
  privacy: [
    ...litAndShaded(sun, gold, "M32 3.5Q22 11 8.5 12V30C8.5 45 19 55 32 61Z"),
    ...litAndShaded(jade, emerald, "M32 9Q23 14.5 13 16V30C13 42 21 50.5 32 56Z"),
    line(cream, 2.75, "M26.75 30V26A5.25 5.25 0 0 1 37.25 26V30"),
    solid(cream, "M25 29H39Q42 29 42 32V40Q42 43 39 43H25Q22 43 22 40V32Q22 29 25 29Z"),
    line(pine, 3, "M32 34.5V37.5"),
  ],
};
