import { millisecondsInHour } from "date-fns/constants";
import * as Notifications from "expo-notifications";
import { z } from "zod";
import {
  ALERT_KINDS,
  type AlertScheduler,
  type AlertSound,
  type PendingAlert,
  type ScheduledAlert,
  type ScheduleOutcome,
} from "@/types/alerts";
import type { Clock } from "@/types/device";
import { PRAYERS } from "@/types/prayer";
import { channelIdOf, nameChannels } from "./alertChannels";
import { alertSoundName } from "./soundFiles";

const VIBRATION_MS = [0, 250, 250, 250];

// iOS turns a date trigger into an interval, so the time is kept in the alert's data.
const dataSchema = z.object({
  kind: z.enum(ALERT_KINDS),
  prayer: z.enum(PRAYERS),
  fireAt: z.coerce.date(),
});

function toPending(request: Notifications.NotificationRequest): PendingAlert | undefined {
  const { data } = dataSchema.safeParse(request.content.data);
  return data && { id: request.identifier, ...data };
}

function contentSound(sound: AlertSound): string | boolean {
  return typeof sound === "string" ? sound === "plain" : alertSoundName(sound);
}

function toRequest(alert: ScheduledAlert): Notifications.NotificationRequestInput {
  const { id, kind, prayer, fireAt, sound, title, body } = alert;
  const isAdhan = kind === "adhan" || kind === "test";
  return {
    identifier: id,
    content: {
      title,
      body,
      sound: contentSound(sound),
      // With neither a sound nor a pattern, Android would not even show a banner.
      vibrate: VIBRATION_MS,
      data: { kind, prayer, fireAt: fireAt.toISOString() },
      priority: Notifications.AndroidNotificationPriority.HIGH,
      interruptionLevel: kind === "closing" ? "active" : "timeSensitive",
    },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: fireAt,
      channelId: channelIdOf(sound),
      // Some makers delay even exact alarms, but not an alarm clock.
      ...(isAdhan && { delivery: "alarmClock" }),
    },
  };
}

export function createAlertScheduler(clock: Clock): AlertScheduler {
  // Without a handler, an alert that fires while the app is open is dropped.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  /** Resolves to false if the system refused it. The same id replaces the earlier request. */
  async function arm(alert: ScheduledAlert): Promise<boolean> {
    if (alert.fireAt <= clock.now()) return true;
    return Notifications.scheduleNotificationAsync(toRequest(alert)).then(
      () => true,
      () => false,
    );
  }

  /** Without exact alarms Android delivers up to an hour late, and cancelling would lose the alert. */
  function isOnItsWay(request: Notifications.NotificationRequest): boolean {
    const alert = toPending(request);
    if (!alert) return false;
    const lateness = clock.now().getTime() - alert.fireAt.getTime();
    return lateness >= 0 && lateness < millisecondsInHour;
  }

  async function cancelAllBut(alerts: ScheduledAlert[]): Promise<void> {
    const wanted = new Set(alerts.map(({ id }) => id));
    for (const request of await Notifications.getAllScheduledNotificationsAsync()) {
      if (wanted.has(request.identifier) || isOnItsWay(request)) continue;
      await Notifications.cancelScheduledNotificationAsync(request.identifier);
    }
  }

  async function scheduleAll(alerts: ScheduledAlert[]): Promise<ScheduleOutcome> {
    if (!(await Notifications.getPermissionsAsync()).granted) return "denied";

    // The soonest goes first, so that a kill never leaves none. Stale ones then make room on iOS.
    const [soonest, ...later] = alerts;
    const armed = soonest ? [await arm(soonest)] : [];
    await cancelAllBut(alerts);
    // Android goes on listing alarms that it has dropped, so those listed are armed again too.
    for (const alert of later) armed.push(await arm(alert));
    return armed.every(Boolean) ? "scheduled" : "incomplete";
  }

  return {
    nameChannels,
    scheduleAll,
    cancelAll: Notifications.cancelAllScheduledNotificationsAsync,
    async pending() {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      return requests.flatMap((request) => toPending(request) ?? []);
    },
    onTap(listener) {
      const subscription = Notifications.addNotificationResponseReceivedListener(listener);
      return () => subscription.remove();
    },
  };
}
