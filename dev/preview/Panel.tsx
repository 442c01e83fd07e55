import { useEffect, useState, type ReactElement } from "react";
import { useStore } from "zustand";
import type { Runtime } from "@/stores/runtime";
import type { Circumstances } from "../../test/fakes/fakeWorld";
import { CALENDAR_KINDS, type CalendarKind } from "../media/calendarKinds";
import { coordinatesSchema } from "./address";
import { Field, Menu, Slider, Toggle } from "./controls";
import type { PreviewPhone } from "./previewPhone";

const PERMISSIONS = ["granted", "askable", "denied"] as const;

export function Panel({ phone, runtime }: { phone: PreviewPhone; runtime: Runtime }): ReactElement {
  const { compass, panel, world } = phone;
  const { isOpen } = useStore(panel);
  const state = useStore(world);
  const alerts = useStore(phone.alertScheduler.list);
  const [calendarKind, setCalendarKind] = useState<CalendarKind>("good");

  useEffect(() => {
    function toggleOnF2({ key }: KeyboardEvent): void {
      if (key === "F2") panel.setState((current) => ({ isOpen: !current.isOpen }));
    }
    addEventListener("keydown", toggleOnF2);
    return () => removeEventListener("keydown", toggleOnF2);
  }, [panel]);

  /** On a phone these change while the app is behind, and it finds out on its return. */
  function change(circumstances: Partial<Circumstances>): void {
    world.setState({ ...circumstances, isInFront: false });
    setTimeout(() => world.setState({ isInFront: true }), 50);
  }

  function setClock(text: string): void {
    // While a year is being typed it passes through 0002, 0020 and 0202.
    if (!/^20\d\d-/.test(text)) return;
    phone.setClock(new Date(`${text}Z`));
    change({});
  }

  function setPlace(text: string): void {
    const { data: coordinates } = coordinatesSchema.safeParse(text);
    if (coordinates) change({ coordinates });
  }

  async function publish(kind: CalendarKind): Promise<void> {
    setCalendarKind(kind);
    await fetch(`${runtime.mediaUrl}/publish/${kind}`, { method: "POST" });
    change({});
  }

  if (!isOpen) {
    return (
      <button
        className="panel-handle"
        aria-label="Open the dev panel"
        onClick={() => panel.setState({ isOpen: true })}
      >
        dev
      </button>
    );
  }
  return (
    <aside className="panel">
      <header>
        <strong>Dev panel</strong>
        <button onClick={() => panel.setState({ isOpen: false })}>Close (F2)</button>
      </header>
      <Field
        label="Clock (UTC)"
        type="datetime-local"
        value={phone.clock.now().toISOString().slice(0, 16)}
        onChange={setClock}
      />
      <Field
        label="Place"
        value={Object.values(state.coordinates ?? {}).join()}
        onChange={setPlace}
      />
      <Menu
        label="Zone"
        options={[...new Set([state.timeZone, ...Intl.supportedValuesOf("timeZone")])]}
        value={state.timeZone}
        onChange={(timeZone) => change({ timeZone })}
      />
      <Toggle
        label="Connected"
        value={state.isConnected}
        onChange={(isConnected) => change({ isConnected })}
      />
      <Menu
        label="Published calendar"
        options={CALENDAR_KINDS}
        value={calendarKind}
        onChange={publish}
      />
      <Menu
        label="Answer to prompts"
        options={["granted", "denied"]}
        value={state.answer}
        onChange={(answer) => change({ answer })}
      />
      <Menu
        label="Location"
        options={PERMISSIONS}
        value={state.location}
        onChange={(location) => change({ location })}
      />
      <Menu
        label="Notifications"
        options={PERMISSIONS}
        value={state.notifications}
        onChange={(notifications) => change({ notifications })}
      />
      <Toggle
        label="Exact alarms"
        value={state.exactAlarms}
        onChange={(exactAlarms) => change({ exactAlarms })}
      />
      <Toggle
        label="Battery exemption"
        value={state.batteryExempt}
        onChange={(batteryExempt) => change({ batteryExempt })}
      />
      <Toggle
        label="Magnetometer"
        value={compass.hasMagnetometer}
        onChange={(isFitted) => {
          Object.assign(compass, { hasMagnetometer: isFitted });
          change({});
        }}
      />
      <Slider
        label="Heading"
        max={359}
        value={compass.pose.heading}
        onChange={(heading) => compass.hold({ heading })}
      />
      <Slider
        label="Tilt"
        max={80}
        value={compass.pose.tilt}
        onChange={(tilt) => compass.hold({ tilt })}
      />
      <Slider
        label="Interference"
        max={80}
        value={compass.pose.interference}
        onChange={(interference) => compass.hold({ interference })}
      />
      <button onClick={runtime.refreshInBackground}>Run the background task</button>
      <details>
        <summary>{alerts.length} pending alerts</summary>
        <ol>
          {alerts.map(({ id, fireAt, title, sound }) => (
            <li
              key={id}
            >{`${fireAt.toISOString().slice(0, 16)}Z · ${title} · ${typeof sound === "string" ? sound : sound.id}`}</li>
          ))}
        </ol>
      </details>
    </aside>
  );
}
