import { useStore } from "zustand";
import { useRuntime } from "@/contexts/RuntimeContext";
import type { Timetable } from "@/domain/prayer/timetable";
import type { CivilDate } from "@/types/time";

export function useTimetable(): Timetable {
  return useStore(useRuntime().timetable);
}

/** Today in the timetable's zone. */
export function useToday(): CivilDate {
  return useStore(useRuntime().today, (today) => today.date);
}
