import { EMBLEMS } from "./emblems";
import { MINARET } from "./minaret";
import { OCCASIONS } from "./occasions";
import { ONBOARDING } from "./onboarding";
import { TIMES_OF_DAY } from "./timesOfDay";

export const DRAWINGS = {
  ...TIMES_OF_DAY,
  ...EMBLEMS,
  ...OCCASIONS,
  ...ONBOARDING,
  minaret: MINARET,
};
