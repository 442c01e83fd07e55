import { useStore } from "zustand";
import { useRuntime } from "@/contexts/RuntimeContext";
import { isAwayFrom } from "@/domain/prayer/timetable";
import type { Source } from "@/types/prayer";
import { useSetting } from "./useSetting";
import { useTimetable } from "./useTimetable";

interface SourceChoice {
  /** The source in effect, which while away may not be the saved one. */
  source: Source;
  isAway: boolean;
  choose(source: Source): void;
}

export function useSource(): SourceChoice {
  const { mosque, place, settings } = useRuntime();
  const saved = useSetting("source");
  const { followsPhone } = useTimetable();
  const isAway = useStore(place, ({ location }) => isAwayFrom(mosque, location));

  // A choice made while away lasts for the journey. The saved one is back in effect on return.
  function choose(source: Source): void {
    void settings.update(isAway ? { keepMosqueTimes: source === "official" } : { source });
  }

  const whileAway = followsPhone ? "calculated" : "official";
  return { source: isAway ? whileAway : saved, isAway, choose };
}
