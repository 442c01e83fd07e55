import { PICTURE_COLORS } from "@/constants/pictureColors";
import { arch, line, litAndShaded, moon, type Shape, solid, sparkle } from "./shapes";
import { WINDOW } from "./timesOfDay";

const { night, gold, sun, sand, cream } = PICTURE_COLORS;

/** The app's mark. Its one-colour icons leave out whatever is drawn in the colour of the night. */
export const MINARET: Shape[] = [
  solid(night, WINDOW),
  ...litAndShaded(cream, sand, "M32 23H28.2V33H32ZM32 37H27.2L26.6 60.5H32Z"),
  line(sun, 0.9, "M32 9.5V14"),
  ...litAndShaded(sun, gold, "M32 13C31 16.4 27.4 17.6 27.4 21.6V22.4H26.8V23.6H32Z"),
  ...litAndShaded(sun, gold, "M32 31.4H23.6V36H25V37.6H26.3V39.2H32Z"),
  ...litAndShaded(sun, gold, "M32 53.6H26.2V54.8H32Z"),
  solid(night, arch(32, 25.6, 3.2, 31.1), arch(32, 42.6, 3.2, 50)),
  solid(night, ...[26, 29, 32, 35, 38].map((x) => arch(x, 32.5, 1.5, 35))),
  solid(sun, moon(45.5, 25.5, 4.2)),
  solid(cream, sparkle(18, 27.5, 2.8)),
  line(gold, 2.5, WINDOW),
];
