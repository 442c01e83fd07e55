import { lifecycle } from "@/device/lifecycle";
import {
  ALL_GRANTED,
  createWorld,
  NOTHING_ASKED_YET,
  type World,
} from "../../test/fakes/fakeWorld";
import { withoutBlanks, type Address } from "./address";

const STORAGE_KEY = "permissions";

/** Starts at the mosque, follows the tab and its connection, and remembers permission answers. */
export function createPreviewWorld(address: Address): World {
  const browserZone = Intl.DateTimeFormat().resolvedOptions().timeZone;
  const world = createWorld({
    ...NOTHING_ASKED_YET,
    ...JSON.parse(localStorage.getItem(STORAGE_KEY) ?? "{}"),
    ...(address.onboarded && ALL_GRANTED),
    ...withoutBlanks({
      isConnected: address.online,
      coordinates: address.at,
      timeZone: address.zone ?? (address.at && browserZone),
      location: address.location ?? (address.at && "granted"),
      notifications: address.notifications,
      exactAlarms: address.platform === "ios" || undefined,
    }),
  });

  world.subscribe(({ location, notifications, exactAlarms, batteryExempt }) =>
    localStorage.setItem(
      STORAGE_KEY,
      JSON.stringify({ location, notifications, exactAlarms, batteryExempt }),
    ),
  );
  lifecycle.onChange((isInFront) => world.setState({ isInFront }));
  addEventListener("online", () => world.setState({ isConnected: true }));
  addEventListener("offline", () => world.setState({ isConnected: false }));
  return world;
}
