import { Accelerometer, Magnetometer, MagnetometerUncalibrated } from "expo-sensors";
import { Platform } from "react-native";
import type { Compass, Vector } from "@/types/compass";

const SAMPLE_INTERVAL_MS = 40;

/** Built on the raw sensors, because the system's own heading needs the location permission. */
export function createCompass(): Compass {
  const isIos = Platform.OS === "ios";
  // At rest iOS reports the pull of gravity, and Android the push that resists it.
  const upSign = isIos ? -1 : 1;

  return {
    async isAvailable() {
      // On iOS, Magnetometer answers for motion sensing as a whole, even with no magnetometer.
      const magnetometerHardware = isIos ? MagnetometerUncalibrated : Magnetometer;
      return (await magnetometerHardware.isAvailableAsync()) && Accelerometer.isAvailableAsync();
    },

    watch(onSample) {
      let up: Vector | undefined;
      Accelerometer.setUpdateInterval(SAMPLE_INTERVAL_MS);
      Magnetometer.setUpdateInterval(SAMPLE_INTERVAL_MS);
      const subscriptions = [
        Accelerometer.addListener(({ x, y, z }) => {
          up = { x: upSign * x, y: upSign * y, z: upSign * z };
        }),
        Magnetometer.addListener(({ x, y, z, timestamp }) => {
          if (up) onSample({ field: { x, y, z }, up, seconds: timestamp });
        }),
      ];
      return () => subscriptions.forEach((subscription) => subscription.remove());
    },
  };
}
