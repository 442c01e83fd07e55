declare module "magvar" {
  export const MODEL_EPOCH: number;
  export const MODEL_VALID_UNTIL: number;

  /** Angles are in degrees. `f` is the whole field and `h` its horizontal part, in nanotesla. */
  export function magneticField(
    latitude: number,
    longitude: number,
    altitudeKm: number,
    when: Date,
  ): { declination: number; inclination: number; f: number; h: number };
}
