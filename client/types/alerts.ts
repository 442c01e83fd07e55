import type { Sound } from "./catalog";
import type { Permission, Unsubscribe } from "./device";
import type { Prayer } from "./prayer";

/** "closing" asks the user to open the app before the scheduled alerts run out. */
export const ALERT_KINDS = ["adhan", "reminder", "closing", "test"] as const;
export type AlertKind = (typeof ALERT_KINDS)[number];

/** "plain" is the phone's own notification tone. */
export type AlertSound = Sound | "plain" | "silent";

export interface PendingAlert {
  id: string;
  kind: AlertKind;
  prayer: Prayer;
  fireAt: Date;
}

export interface PlannedAlert extends PendingAlert {
  prayerAt: Date;
  sound: AlertSound;
}

export interface ScheduledAlert extends PlannedAlert {
  title: string;
  body: string;
}

/** "incomplete" means that the system refused some of the alerts. */
export type ScheduleOutcome = "scheduled" | "incomplete" | "denied";

export interface AlertScheduler {
  /** Android has one channel a sound, listed by name in its settings. */
  nameChannels(channels: { sound: AlertSound; name: string }[]): Promise<void>;
  /** Makes these, soonest first, the pending alerts. */
  scheduleAll(alerts: ScheduledAlert[]): Promise<ScheduleOutcome>;
  cancelAll(): Promise<void>;
  pending(): Promise<PendingAlert[]>;
  onTap(listener: () => void): Unsubscribe;
}

/** What the system lets alerts do. iOS restricts only the first. */
export interface Allowances {
  notifications: Permission;
  exactAlarms: boolean;
  batteryExempt: boolean;
}

export interface AlertPermissions {
  read(): Promise<Allowances>;
  requestNotifications(): Promise<void>;
  requestExactAlarms(): Promise<void>;
  openBatterySettings(): Promise<void>;
}
