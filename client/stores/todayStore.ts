import { createStore } from "zustand/vanilla";
import { addDays } from "@/domain/civilDate";
import type { Timetable } from "@/domain/prayer/timetable";
import { dateIn, instantAt } from "@/domain/zonedTime";
import type { Clock } from "@/types/device";
import type { CivilDate } from "@/types/time";
import type { PhoneStore } from "./phoneStore";
import type { Store } from "./store";

export interface Today {
  /** In the zone of the times shown. */
  date: CivilDate;
  /** In the phone's own zone. */
  localDate: CivilDate;
}

function nextMidnight(now: Date, timeZone: string): number {
  return instantAt(addDays(dateIn(now, timeZone), 1), "00:00", timeZone).getTime();
}

/** Turns over at midnight with one long timeout, which is dropped while the app is behind. */
export function createTodayStore(
  clock: Clock,
  phone: PhoneStore,
  timetable: Store<Timetable>,
): Store<Today> {
  const read = (now: Date): Today => ({
    date: dateIn(now, timetable.getState().timeZone),
    localDate: dateIn(now, phone.getState().timeZone),
  });
  const store = createStore<Today>(() => read(clock.now()));
  let timer: ReturnType<typeof setTimeout> | undefined;

  function update(): void {
    clearTimeout(timer);
    const now = clock.now();
    if (phone.getState().isInFront) {
      const zones = [timetable.getState().timeZone, phone.getState().timeZone];
      const midnight = Math.min(...zones.map((zone) => nextMidnight(now, zone)));
      timer = setTimeout(update, midnight - now.getTime());
    }
    store.setState(read(now));
  }

  phone.subscribe(update);
  timetable.subscribe(update);
  update();
  return store;
}
