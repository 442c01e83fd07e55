import { File, Paths } from "expo-file-system";
import { getCalendars } from "expo-localization";
import { Platform } from "react-native";
import type { Device } from "@/types/device";
import { createAssets } from "./assets";
import { databaseFile } from "./databaseFile";
import { createFolder } from "./folder";
import { http } from "./http";
import { lifecycle } from "./lifecycle";
import { locator } from "./locator";
import { createNetwork } from "./network";
import { createSystem } from "./system";

export function createDevice(): Device {
  return {
    platform: Platform.OS === "ios" ? "ios" : "android",
    // Intl would give the zone that the app started in, even after a flight.
    clock: { now: () => new Date(), timeZone: () => getCalendars()[0].timeZone ?? "UTC" },
    lifecycle,
    network: createNetwork(),
    http,
    locator,
    system: createSystem(),
    assets: createAssets((uri) => new File(uri).text()),
    databaseFile,
    documents: createFolder(Paths.document),
    cache: createFolder(Paths.cache),
  };
}
