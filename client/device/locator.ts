import * as Location from "expo-location";
import type { Locator } from "@/types/device";
import { toPermission } from "./permission";

const FIX_TIMEOUT_MS = 20_000;
/** An older position may be from before a flight. */
const MAX_POSITION_AGE_MS = 30 * 60_000;

async function currentPosition(): Promise<Location.LocationObject | null> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<null>((resolve) => {
    timer = setTimeout(() => resolve(null), FIX_TIMEOUT_MS);
  });
  const fix = Location.getCurrentPositionAsync({
    accuracy: Location.Accuracy.Balanced,
    // Android would otherwise ask to turn location on at every foreground.
    mayShowUserSettingsDialog: false,
  });
  return Promise.race([fix, timeout]).finally(() => clearTimeout(timer));
}

export const locator: Locator = {
  permission: async () => toPermission(await Location.getForegroundPermissionsAsync()),
  requestPermission: async () => toPermission(await Location.requestForegroundPermissionsAsync()),

  async locate() {
    // Both reject when location is switched off for the whole phone.
    const position =
      (await currentPosition().catch(() => null)) ??
      (await Location.getLastKnownPositionAsync({ maxAge: MAX_POSITION_AGE_MS }).catch(() => null));
    return position && { latitude: position.coords.latitude, longitude: position.coords.longitude };
  },
};
