import { addMinutes } from "date-fns/addMinutes";
import { z } from "zod";
import { shallow } from "zustand/vanilla/shallow";
import { SAME_ADHAN_MINUTES } from "@/domain/alerts/planAlerts";
import type { PendingAlert } from "@/types/alerts";
import type { Core } from "./core";
import { createPreferenceStore } from "./preferenceStore";

const schema = z.object({ times: z.record(z.number()).catch({}) });

interface AdhanLog {
  justSounded(now: Date): Record<string, number>;
  record(pending: PendingAlert[], now: Date): Promise<void>;
}

/** Remembers what was armed, because the system forgets an alert once it has fired. */
export function createAdhanLog(core: Core): AdhanLog {
  const armed = createPreferenceStore("armed", schema, core);

  function justSounded(now: Date): Record<string, number> {
    const isRecent = (time: number): boolean =>
      time <= now.getTime() && now <= addMinutes(time, SAME_ADHAN_MINUTES);
    return Object.fromEntries(
      Object.entries(armed.getState().times).filter(([, time]) => isRecent(time)),
    );
  }

  async function record(pending: PendingAlert[], now: Date): Promise<void> {
    const times = justSounded(now);
    for (const { id, kind, fireAt } of pending) if (kind === "adhan") times[id] = fireAt.getTime();
    if (!shallow(times, armed.getState().times)) await armed.update({ times });
  }

  return { justSounded, record };
}
