/** In the phone's own axes: x towards its right edge, y towards its top, z out of the screen. */
export interface Vector {
  x: number;
  y: number;
  z: number;
}

export interface CompassSample {
  /** The magnetic field, in microtesla. */
  field: Vector;
  /** Points away from the ground. Its length doesn't matter. */
  up: Vector;
  /** On the sensor's own clock, so only differences mean anything. */
  seconds: number;
}

export interface Compass {
  isAvailable(): Promise<boolean>;
  /** Runs the sensors until the returned function is called. */
  watch(onSample: (sample: CompassSample) => void): () => void;
}
