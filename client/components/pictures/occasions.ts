import { PICTURE_COLORS } from "@/constants/pictureColors";
import { arch, circle, line, litAndShaded, moon, pointAt, rays, solid, sparkle } from "./shapes";

const { pine, emerald, jade, gold, sun, amber, cream } = PICTURE_COLORS;

const BEADS = [-150, -120, -90, -60, -30, 0, 30, 60, 90, 120, 150].map((angle) =>
  pointAt(32, 24, 17.5, angle),
);

/** One picture for each category of adhkar. */
export const OCCASIONS = {
  morning: [
    line(gold, 3, rays(32, 35, 20.5, 27, [-80, -53, -27, 0, 27, 53, 80])),
    ...litAndShaded(sun, gold, "M32 20A15 15 0 0 0 32 50Z"),
    solid(emerald, "M22 56C28 46 36 41 44 41C52 41 58 47 60.5 53Q61.5 56 58 56Z"),
    solid(jade, "M6 56Q2.5 56 3.5 53C6 46 12 39 20 39C30 39 38 48 44 56Z"),
  ],
  evening: [
    ...litAndShaded(sun, gold, "M32 19A20 20 0 0 0 12 39H32Z"),
    line(jade, 4, "M5 41H59M24 57H40"),
    line(emerald, 4, "M13 49H51"),
    solid(jade, sparkle(53, 13, 7)),
    solid(gold, sparkle(12, 15, 4.5)),
  ],
  afterPrayer: [
    line(gold, 1.5, circle(32, 24, 17.5), "M32 42V52"),
    solid(emerald, ...BEADS.map(([x, y]) => circle(x, y, 4.1))),
    solid(jade, ...BEADS.map(([x, y]) => `M${x} ${y - 4.1}a4.1 4.1 0 0 0 0 8.2Z`)),
    ...litAndShaded(
      sun,
      gold,
      "M32 37.5A4.4 4.8 0 0 0 32 47.1ZM32 49C28 49 27 56 25.5 61Q29 62 32 62Z",
    ),
  ],
  travel: [
    line(gold, 3.5, "M24 18V13Q24 9 28 9H36Q40 9 40 13V18"),
    ...litAndShaded(jade, emerald, "M32 18H12Q5 18 5 25V48Q5 55 12 55H32Z"),
    ...litAndShaded(sun, gold, "M14 17.5H18.5V55.5H14Z"),
    solid(cream, sparkle(32, 36.5, 9)),
  ],
  sleep: [
    solid(gold, moon(36, 27, 21)),
    solid(sun, "M34.5 6.1A18.7 18.7 0 1 0 56.4 32.1A17.2 17.2 0 1 1 34.5 6.1Z"),
    solid(gold, sparkle(47, 17, 7.5)),
    solid(emerald, "M30 57V46A8 8 0 0 1 43 47A5 5 0 0 1 44 57Z"),
    solid(jade, "M12 57A8 8 0 0 1 11 41.1A10.5 10.5 0 0 1 31.5 43A7 7 0 0 1 31 57Z"),
  ],
  everyday: [
    ...litAndShaded(jade, emerald, "M32 11L11 28V54Q11 58 15 58H32Z"),
    ...litAndShaded(sun, gold, "M32 5.5Q30.5 5.5 29.3 6.5L4.8 27A2.8 2.8 0 0 0 8.4 31.3L32 12.5Z"),
    solid(cream, arch(32, 33, 16, 58.3)),
    solid(amber, arch(32, 37.5, 10, 58.3)),
    solid(pine, sparkle(32, 24, 5)),
  ],
};
