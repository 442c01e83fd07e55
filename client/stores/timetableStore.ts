import { createStore } from "zustand/vanilla";
import { shallow } from "zustand/vanilla/shallow";
import {
  createTimetable,
  isAwayFrom,
  type Timetable,
  type TimetableInputs,
} from "@/domain/prayer/timetable";
import type { Settings } from "@/domain/settings";
import type { Mosque } from "@/types/mosque";
import type { CalendarStore } from "./calendarStore";
import type { PhoneStore } from "./phoneStore";
import type { PlaceStore } from "./placeStore";
import type { PreferenceStore } from "./preferenceStore";
import type { Store } from "./store";

interface Dependencies {
  mosque: Mosque;
  settings: PreferenceStore<Settings>;
  calendar: CalendarStore;
  place: PlaceStore;
  phone: PhoneStore;
}

/** Holds a new timetable whenever something that it depends on changes. */
export function createTimetableStore(dependencies: Dependencies): Store<Timetable> {
  const { mosque, settings, calendar, place, phone } = dependencies;

  function readInputs(): TimetableInputs {
    const { source, method, madhab, offsets, hijriAdjust, keepMosqueTimes } = settings.getState();
    const { location } = place.getState();
    return {
      source,
      method,
      madhab,
      offsets,
      hijriAdjust,
      keepMosqueTimes,
      mosque,
      calendar: calendar.getState().cached?.calendar ?? null,
      // Moving about the mosque's city changes no time.
      phoneLocation: isAwayFrom(mosque, location) ? location : null,
      phoneTimeZone: phone.getState().timeZone,
    };
  }

  let inputs = readInputs();
  const store = createStore<Timetable>(() => createTimetable(inputs));

  for (const input of [settings, calendar, place, phone]) {
    input.subscribe(() => {
      const latest = readInputs();
      if (shallow(latest, inputs)) return;
      inputs = latest;
      store.setState(createTimetable(inputs), true);
    });
  }

  // Keeping the mosque's times lasts for one trip, so that the next one is noticed again.
  place.subscribe(({ location }) => {
    const isHome = location !== null && !isAwayFrom(mosque, location);
    if (isHome && settings.getState().keepMosqueTimes) {
      void settings.update({ keepMosqueTimes: false });
    }
  });

  return store;
}
