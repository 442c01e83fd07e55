import type { TFunction } from "i18next";
import { minutesUntil } from "@/domain/countdown";
import { clockTimeIn, dateIn } from "@/domain/zonedTime";
import { formatShortDate } from "@/i18n/format";
import type { PlannedAlert, ScheduledAlert } from "@/types/alerts";

/** Every text gives the prayer's own time, because the system may show an alert late. */
export function withText(
  t: TFunction,
  alert: PlannedAlert,
  { place, timeZone }: { place: string; timeZone: string },
): ScheduledAlert {
  const values = {
    name: t(`prayer.names.${alert.prayer}`),
    time: clockTimeIn(alert.prayerAt, timeZone),
    minutes: minutesUntil(alert.prayerAt, alert.fireAt),
    date: alert.kind === "closing" ? formatShortDate(t, dateIn(alert.prayerAt, timeZone)) : "",
    place,
  };
  return {
    ...alert,
    title: t(`alerts.texts.${alert.kind}.title`, values),
    body: t(`alerts.texts.${alert.kind}.body`, values),
  };
}
