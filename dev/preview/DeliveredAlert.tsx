import { useEffect, useState, type ReactElement } from "react";
import { useStore } from "zustand";
import type { ScheduledAlert } from "@/types/alerts";
import type { PreviewPhone } from "./previewPhone";

/** Shows and sounds each alert at its time, as the phone's system would. */
export function DeliveredAlert({ phone }: { phone: PreviewPhone }): ReactElement | null {
  const { alertScheduler, audio, clock } = phone;
  const [next] = useStore(alertScheduler.list);
  const [alert, setAlert] = useState<ScheduledAlert>();

  useEffect(() => {
    if (!next) return;
    const deliver = (): void => setAlert(alertScheduler.fireUpTo(next.fireAt).at(-1));
    const timer = setTimeout(deliver, next.fireAt.getTime() - clock.now().getTime());
    return () => clearTimeout(timer);
  }, [alertScheduler, clock, next]);

  function open(): void {
    setAlert(undefined);
    alertScheduler.tap();
  }

  if (!alert) return null;
  return (
    <button className="delivered" onClick={open}>
      <strong>{alert.title}</strong>
      <br />
      {alert.body}
      {typeof alert.sound === "object" && <audio autoPlay src={audio.soundUri(alert.sound)} />}
    </button>
  );
}
