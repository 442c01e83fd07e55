import { MOSQUE } from "@/constants/mosque";
import { earthFieldAt } from "@/domain/qibla/earthField";
import type { Device, System } from "@/types/device";
import { createDiskAssets } from "./diskAssets";
import { createFakeAudio } from "./fakeAudio";
import { createFakeCompass } from "./fakeCompass";
import { createFakeScheduler } from "./fakeScheduler";
import { createFakeServer } from "./fakeServer";
import { createWorld, sense, type Circumstances } from "./fakeWorld";
import { createMemoryFolder } from "./memoryFolder";
import { createSqliteFile } from "./sqliteFile";

function createFakeSystem() {
  const log = {
    settingsOpened: 0,
    urls: [] as string[],
    clipboard: "",
    pulses: [] as string[],
    wakeLocks: 0,
  };
  const system: System = {
    openSettings: async () => void log.settingsOpened++,
    openUrl: async (url) => void log.urls.push(url),
    setColorScheme() {},
    copyText: async (text) => void (log.clipboard = text),
    pulse: (strength) => log.pulses.push(strength),
    keepAwake() {
      log.wakeLocks++;
      return () => log.wakeLocks--;
    },
  };
  return { ...system, log };
}

/** A whole device that outlives the app, as a phone does. Its clock is the test runner's. */
export function createFakePhone(
  circumstances: Partial<Circumstances> = {},
  platform: Device["platform"] = "android",
) {
  const world = createWorld({
    ...circumstances,
    ...(platform === "ios" && { exactAlarms: true, batteryExempt: true }),
  });
  const server = createFakeServer(world);
  const canLoad = (uri: string): boolean =>
    uri.startsWith("file:") || (world.getState().isConnected && server.has(uri));

  const device = {
    ...sense(world),
    platform,
    clock: { now: () => new Date(), timeZone: () => world.getState().timeZone },
    http: server.http,
    compass: createFakeCompass(() =>
      earthFieldAt(world.getState().coordinates ?? MOSQUE.coordinates, new Date()),
    ),
    alertScheduler: createFakeScheduler(world),
    audio: createFakeAudio(platform, canLoad),
    system: createFakeSystem(),
    assets: createDiskAssets(),
    databaseFile: createSqliteFile(),
    documents: createMemoryFolder(server.fetchBytes),
    cache: createMemoryFolder(server.fetchBytes),
  } satisfies Device;
  return { ...device, world, server };
}

export type FakePhone = ReturnType<typeof createFakePhone>;
