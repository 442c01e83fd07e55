import { PICTURE_COLORS } from "@/constants/pictureColors";
import { arch, circle, line, litAndShaded, moon, solid, sparkle } from "./shapes";

const { emerald, jade, bronze, gold, sun, amber, cream } = PICTURE_COLORS;
const { kiswah, kiswahShade, kiswahTop } = PICTURE_COLORS;

const KAABA_OUTLINE = "M32 6L56 15V48L32 58L8 48V15Z";

export const EMBLEMS = {
  kaaba: [
    solid(kiswah, KAABA_OUTLINE),
    solid(kiswahShade, "M32 24L56 15V48L32 58Z"),
    solid(kiswahTop, "M32 6L56 15L32 24L8 15Z"),
    solid(sun, "M8 21L32 30.2V35.2L8 26Z"),
    solid(gold, "M56 21L32 30.2V35.2L56 26Z", "M42 38.6L50 35.4V47.5L42 50.8Z"),
    line(sun, 1.4, "M12 31.5L18 33.8M22 35.4L28 37.7"),
    // The black cloth would vanish on a dark card without this edge.
    line(gold, 1.5, KAABA_OUTLINE),
  ],
  lantern: [
    line(gold, 2, circle(32, 6.5, 3.5)),
    ...litAndShaded(jade, emerald, "M32 24H16L20.5 51H32Z"),
    solid(cream, arch(32, 28, 14, 51)),
    solid(amber, "M32 36C34 39 35.6 41 35.6 43.6A3.6 3.6 0 0 1 28.4 43.6C28.4 41 30 39 32 36Z"),
    ...litAndShaded(sun, gold, "M32 9.5C29 14 20 15 19 22H15.5A1.7 1.7 0 0 0 15.5 25.4H32Z"),
    ...litAndShaded(sun, gold, "M32 50.5H19.5A1.6 1.6 0 0 0 19.5 53.7H25L21 61H32Z"),
    solid(bronze, circle(26, 20.5, 1.1), circle(32, 19, 1.3), circle(38, 20.5, 1.1)),
  ],
  crescent: [
    solid(gold, moon(31, 33, 26)),
    solid(sun, "M29.2 7.1A23.2 23.2 0 1 0 56.2 39.3A21.3 21.3 0 1 1 29.2 7.1Z"),
    solid(jade, sparkle(42, 24, 10.5), sparkle(54, 11, 5)),
  ],
};
