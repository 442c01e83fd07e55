import { useStore } from "zustand";
import { useRuntime } from "@/contexts/RuntimeContext";
import { isAidShown, type ReadingAid } from "@/domain/adhkar/readingAids";
import { useSetting } from "./useSetting";

/** Whether the adhkar show their transliteration, or their translation. */
export function useReadingAid(aid: ReadingAid): boolean {
  const chosen = useStore(useRuntime().adhkar.readingAids, (choices) => choices[aid]);
  return isAidShown(chosen, useSetting("language"));
}
