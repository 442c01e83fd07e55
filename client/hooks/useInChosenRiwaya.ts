import { useCallback } from "react";
import { useRuntime } from "@/contexts/RuntimeContext";
import type { QuranPlace } from "@/types/quran";
import { useQuranChoice } from "./useQuranChoice";

/** Finds a saved place's words in the riwaya that the user reads now. */
export function useInChosenRiwaya(): (place: QuranPlace) => QuranPlace {
  const { numbering } = useRuntime().quran.library;
  const riwaya = useQuranChoice("riwaya");
  return useCallback((place) => numbering.convert(place, riwaya), [numbering, riwaya]);
}
