import type { CivilDate } from "@/types/time";
import type { TimeField } from "../fields";

export interface DayProblem {
  /** The first day, where the problem runs over several. */
  date: CivilDate;
  field?: TimeField;
  message: string;
}
