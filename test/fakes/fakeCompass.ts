import { toRadians } from "@/domain/qibla/angles";
import type { EarthField } from "@/domain/qibla/earthField";
import type { Compass, CompassSample, Vector } from "@/types/compass";

export interface Pose {
  /** Degrees clockwise from true north. */
  heading: number;
  /** Degrees by which the top edge is raised. */
  tilt: number;
  /** Degrees by which the right edge is raised. */
  roll: number;
  /** Microtesla added by a magnet beside the phone. */
  interference: number;
}

type Field = Pick<EarthField, "declination" | "dip" | "strength">;

export interface FakeCompass extends Compass {
  hasMagnetometer: boolean;
  readonly pose: Pose;
  /** Sends one sample, taken `seconds` after the last. By default smoothing has time to settle. */
  hold(change: Partial<Pose>, seconds?: number): void;
  listenerCount(): number;
}

const AT_REST: Pose = { heading: 0, tilt: 0, roll: 0, interference: 0 };

/** What the sensors of a phone held this way would report. */
export function sensorVectors(pose: Partial<Pose>, earth: Field): Omit<CompassSample, "seconds"> {
  const { heading, tilt, roll, interference } = { ...AT_REST, ...pose };
  const inPhoneAxes = (magneticNorth: number, up: number): Vector => {
    const [right, ahead] = turnAxes(0, magneticNorth, earth.declination - heading);
    const [y, outward] = turnAxes(ahead, up, tilt);
    const [x, z] = turnAxes(right, outward, roll);
    return { x, y, z };
  };
  const field = inPhoneAxes(...turnAxes(earth.strength, 0, earth.dip));
  return { field: { ...field, x: field.x + interference }, up: inPhoneAxes(0, 1) };
}

/** A point's coordinates after turning the first axis towards the second. */
function turnAxes(first: number, second: number, degrees: number): [number, number] {
  const [cos, sin] = [Math.cos(toRadians(degrees)), Math.sin(toRadians(degrees))];
  return [first * cos + second * sin, second * cos - first * sin];
}

/** `earthField` gives the field wherever the pretend phone is at that moment. */
export function createFakeCompass(earthField: () => Field): FakeCompass {
  const listeners = new Set<(sample: CompassSample) => void>();
  const pose = { ...AT_REST };
  let clock = 0;

  const compass: FakeCompass = {
    hasMagnetometer: true,
    pose,
    isAvailable: async () => compass.hasMagnetometer,
    watch(onSample) {
      listeners.add(onSample);
      compass.hold({});
      return () => listeners.delete(onSample);
    },
    hold(change, seconds = 5) {
      Object.assign(pose, change);
      clock += seconds;
      const sample = { ...sensorVectors(pose, earthField()), seconds: clock };
      listeners.forEach((listener) => listener(sample));
    },
    listenerCount: () => listeners.size,
  };
  return compass;
}
