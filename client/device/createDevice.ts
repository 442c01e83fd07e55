import { File, Paths } from "expo-file-system";
import { getCalendars } from "expo-localization";
import { Platform } from "react-native";
import type { Clock, Device } from "@/types/device";
import { alertPermissions } from "./alertPermissions";
import { createAlertScheduler } from "./alertScheduler";
import { createAssets } from "./assets";
import { openQueue, prepareAudio } from "./audio";
import { createCacheFolder } from "./cacheFolder";
import { createCompass } from "./compass";
import { databaseFile } from "./databaseFile";
import { createFolder } from "./folder";
import { http } from "./http";
import { lifecycle } from "./lifecycle";
import { locator } from "./locator";
import { createNetwork } from "./network";
import { soundUri } from "./soundFiles";
import { createSystem } from "./system";

const clock: Clock = {
  now: () => new Date(),
  // Intl would give the zone that the app started in, even after a flight.
  timeZone: () => getCalendars()[0].timeZone ?? "UTC",
};

export function createDevice(): Device {
  return {
    platform: Platform.OS === "ios" ? "ios" : "android",
    clock,
    lifecycle,
    network: createNetwork(),
    http,
    locator,
    compass: createCompass(),
    alertScheduler: createAlertScheduler(clock),
    alertPermissions,
    audio: { prepare: prepareAudio, openQueue, soundUri },
    system: createSystem(),
    assets: createAssets((uri) => new File(uri).text()),
    databaseFile,
    documents: createFolder(Paths.document),
    cache: createCacheFolder(),
  };
}
