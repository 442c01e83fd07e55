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

  function choose(source: Source): void {
    if (!isAway) void settings.update({ source });
    else if (source === "official") void settings.update({ source, keepMosqueTimes: true });
    // The saved source stays, so that it is back in effect on return.
    else void settings.update({ keepMosqueTimes: false });
  }

  return { source: followsPhone ? "calculated" : saved, isAway, choose };
}
