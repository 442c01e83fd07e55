import { createStore } from "zustand/vanilla";
import { type Guidance, nextGuidance } from "@/domain/qibla/guidance";
import type { Qibla } from "@/domain/qibla/qibla";
import { nextReading, type Reading } from "@/domain/qibla/reading";
import type { Compass, CompassSample } from "@/types/compass";
import type { Unsubscribe } from "@/types/device";
import type { Store } from "./store";

interface CompassState {
  isAvailable: boolean;
  /** Null until the first sample. */
  guidance: Guidance | null;
}

export interface CompassStore extends Store<CompassState> {
  /** Runs the sensors until the returned function is called. */
  follow(qibla: Qibla): Unsubscribe;
  /** Drops guidance that would be stale by the time the sensors run again. */
  forget(): void;
}

interface CompassListeners {
  /** Called for every sample with the unwrapped heading, which is kept out of the state. */
  onHeading(degrees: number): void;
  onArrival(): void;
}

/** Figures that changed with every sample would be unreadable, and would each cost a render. */
const FIGURES_EVERY_SECONDS = 0.2;
/** Some phones list a magnetometer that never reports. */
const FIRST_SAMPLE_TIMEOUT_MS = 3000;

export function createCompassStore(compass: Compass, listeners: CompassListeners): CompassStore {
  const store = createStore<CompassState>(() => ({ isAvailable: true, guidance: null }));
  let reading: Reading | null = null;
  let guidance: Guidance | null = null;
  let shownAt = 0;

  function take(sample: CompassSample, qibla: Qibla): void {
    const hadArrived = guidance?.hasArrived;
    reading = nextReading(reading, sample, qibla);
    guidance = nextGuidance(guidance, reading, qibla.bearing);
    if (reading.heading !== null) listeners.onHeading(reading.heading);
    if (guidance.hasArrived && !hadArrived) listeners.onArrival();
    show(guidance, sample.seconds);
  }

  function show(next: Guidance, seconds: number): void {
    const shown = store.getState().guidance;
    const hasNewFigures = next.heading !== shown?.heading || next.degreesOff !== shown.degreesOff;
    const areFiguresDue = Math.abs(seconds - shownAt) >= FIGURES_EVERY_SECONDS;
    if (next.advice !== shown?.advice || (hasNewFigures && areFiguresDue)) {
      shownAt = seconds;
      store.setState({ isAvailable: true, guidance: next });
    }
  }

  function markUnavailable(): void {
    store.setState({ isAvailable: false, guidance: null });
  }

  return {
    ...store,

    follow(qibla) {
      let isFollowing = true;
      let stopSensors: Unsubscribe | undefined;
      const silence = setTimeout(markUnavailable, FIRST_SAMPLE_TIMEOUT_MS);

      async function start(): Promise<void> {
        if (!(await compass.isAvailable())) return markUnavailable();
        if (!isFollowing) return;
        stopSensors = compass.watch((sample) => {
          clearTimeout(silence);
          take(sample, qibla);
        });
      }
      start().catch(markUnavailable);

      return () => {
        isFollowing = false;
        clearTimeout(silence);
        stopSensors?.();
      };
    },

    forget() {
      guidance = null;
      store.setState({ guidance });
    },
  };
}
