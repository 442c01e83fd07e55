import { addMinutes } from "date-fns/addMinutes";
import { minutesInDay } from "date-fns/constants";
import type { PlannedAlert } from "@/types/alerts";
import type { Sound } from "@/types/catalog";
import { PRAYERS } from "@/types/prayer";
import { addDays } from "../civilDate";
import { nextPrayer } from "../prayer/nextPrayer";
import type { Timetable } from "../prayer/timetable";
import { clockTimeIn, dateIn, instantAt } from "../zonedTime";
import { chosenSound, type AlertPreferences } from "./preferences";

/** iOS keeps only 64. */
const MAX_PENDING_ALERTS = 63;
const GUARANTEED_DAYS = 7;
/** Moved by more than this, as after a flight west, an adhan is worth hearing again. */
export const SAME_ADHAN_MINUTES = 30;
const CLOSING_NOTICE_LEAD_MINUTES = 30;
const DAYTIME = { from: "09:00", until: "18:00" };

export interface AlertInputs {
  timetable: Timetable;
  preferences: AlertPreferences;
  sounds: readonly Sound[];
  now: Date;
  phoneTimeZone: string;
  /** When recent adhans sounded, by id, in epoch milliseconds. */
  sounded?: Record<string, number>;
  /** When the user wants a test alert. */
  testAt?: Date;
}

export function soonestFirst(one: { fireAt: Date }, other: { fireAt: Date }): number {
  return one.fireAt.getTime() - other.fireAt.getTime();
}

function comingAdhans({ timetable, preferences, sounds, now }: AlertInputs): PlannedAlert[] {
  const enabled = PRAYERS.filter((prayer) => preferences[prayer].enabled);
  const adhans: PlannedAlert[] = [];
  // Yesterday's Isha may fall after midnight.
  let date = addDays(dateIn(now, timetable.timeZone), -1);
  while (enabled.length > 0 && adhans.length < MAX_PENDING_ALERTS) {
    for (const prayer of enabled) {
      const at = timetable.day(date).times[prayer];
      if (at <= now) continue;
      const sound = preferences[prayer].audio ? chosenSound(prayer, preferences, sounds) : "silent";
      adhans.push({
        id: `${date}-${prayer}-adhan`,
        kind: "adhan",
        prayer,
        prayerAt: at,
        fireAt: at,
        sound,
      });
    }
    date = addDays(date, 1);
  }
  return adhans.sort(soonestFirst);
}

/** A new fix, calendar or offset can move an adhan that has just sounded a little later. */
function hasSounded({ id, fireAt }: PlannedAlert, { sounded }: AlertInputs): boolean {
  const soundedAt = sounded?.[id];
  return soundedAt !== undefined && fireAt <= addMinutes(soundedAt, SAME_ADHAN_MINUTES);
}

function reminderFor(adhan: PlannedAlert, minutes: number): PlannedAlert {
  return {
    ...adhan,
    id: adhan.id.replace(/adhan$/, "reminder"),
    kind: "reminder",
    fireAt: addMinutes(adhan.fireAt, -minutes),
    // Never the adhan, which in Ramadan could end a fast early.
    sound: adhan.sound === "silent" ? "silent" : "plain",
  };
}

function latestDaytimeUpTo(instant: Date, timeZone: string): Date {
  const date = dateIn(instant, timeZone);
  const time = clockTimeIn(instant, timeZone);
  if (time < DAYTIME.from) return instantAt(addDays(date, -1), DAYTIME.until, timeZone);
  return time > DAYTIME.until ? instantAt(date, DAYTIME.until, timeZone) : instant;
}

function closingNotice(lastAdhan: PlannedAlert, timeZone: string): PlannedAlert {
  const latest = addMinutes(lastAdhan.fireAt, -CLOSING_NOTICE_LEAD_MINUTES);
  return {
    ...lastAdhan,
    id: "closing",
    kind: "closing",
    fireAt: latestDaytimeUpTo(latest, timeZone),
    sound: "plain",
  };
}

function testAlerts({ timetable, preferences, sounds, now, testAt }: AlertInputs): PlannedAlert[] {
  if (!testAt || testAt <= now) return [];
  const { prayer, at } = nextPrayer(timetable, now);
  const sound = chosenSound(prayer, preferences, sounds);
  return [{ id: "test", kind: "test", prayer, prayerAt: at, fireAt: testAt, sound }];
}

/** What should be pending now. Room goes to a week of adhans, their reminders, then later adhans. */
export function planAlerts(inputs: AlertInputs): PlannedAlert[] {
  const { preferences, now, phoneTimeZone } = inputs;
  const adhans = comingAdhans(inputs).filter((adhan) => !hasSounded(adhan, inputs));
  // The extra hour keeps the seventh day whole as times drift and clocks change.
  const endOfWeek = addMinutes(now, GUARANTEED_DAYS * minutesInDay + 60);
  const thisWeek = adhans.filter(({ fireAt }) => fireAt <= endOfWeek);
  const reminders = (preferences.reminderMinutes > 0 ? thisWeek : [])
    .map((adhan) => reminderFor(adhan, preferences.reminderMinutes))
    .filter(({ fireAt }) => fireAt > now);

  const byPriority = [
    ...testAlerts(inputs),
    ...thisWeek,
    ...reminders,
    ...adhans.slice(thisWeek.length),
  ];
  const alerts = byPriority.slice(0, MAX_PENDING_ALERTS - 1);
  const lastAdhan = alerts.filter(({ kind }) => kind === "adhan").at(-1);
  if (lastAdhan) alerts.push(closingNotice(lastAdhan, phoneTimeZone));
  return alerts.sort(soonestFirst);
}
