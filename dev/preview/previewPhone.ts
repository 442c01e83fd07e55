import { setStringAsync } from "expo-clipboard";
import { createStore, type StoreApi } from "zustand/vanilla";
import { MOSQUE } from "@/constants/mosque";
import { createAssets } from "@/device/assets";
import { openQueue, prepareAudio } from "@/device/audio";
import { http } from "@/device/http";
import { DATABASE_NAME, openSqlite } from "@/device/sqlite";
import { earthFieldAt } from "@/domain/qibla/earthField";
import type { Device } from "@/types/device";
import { createFakeCompass, type FakeCompass } from "../../test/fakes/fakeCompass";
import { createFakeScheduler, type FakeScheduler } from "../../test/fakes/fakeScheduler";
import { sense, type World } from "../../test/fakes/fakeWorld";
import { createMemoryFolder, fetchOverHttp } from "../../test/fakes/memoryFolder";
import type { Address } from "./address";
import { openKeptFiles } from "./keptFiles";
import { createPreviewWorld } from "./previewWorld";

/** The real adapters that work in a browser, and stand-ins for the rest. */
export interface PreviewPhone extends Device {
  world: World;
  compass: FakeCompass;
  alertScheduler: FakeScheduler;
  panel: StoreApi<{ isOpen: boolean }>;
  setClock(time: Date): void;
}

export async function createPreviewPhone(
  address: Address,
  mediaUrl: string,
): Promise<PreviewPhone> {
  const world = createPreviewWorld(address);
  const panel = createStore(() => ({ isOpen: false }));
  let clockOffset = address.now ? address.now.getTime() - Date.now() : 0;
  const now = (): Date => new Date(Date.now() + clockOffset);

  function whenOnline<Args extends unknown[], Result>(
    request: (...args: Args) => Promise<Result>,
  ): typeof request {
    return (...args) =>
      world.getState().isConnected ? request(...args) : Promise.reject(new Error("Offline"));
  }

  const [documents, cache] = await Promise.all([
    openKeptFiles("documents"),
    openKeptFiles("cache"),
  ]);
  const fetchBytes = whenOnline(fetchOverHttp);
  const compass = createFakeCompass(() =>
    earthFieldAt(world.getState().coordinates ?? MOSQUE.coordinates, now()),
  );
  compass.hasMagnetometer = address.compass ?? true;
  Object.assign(compass.pose, {
    heading: address.heading ?? 60,
    interference: address.interference ?? 0,
  });

  return {
    ...sense(world),
    world,
    panel,
    compass,
    platform: address.platform ?? "android",
    clock: { now, timeZone: () => world.getState().timeZone },
    setClock: (time) => (clockOffset = time.getTime() - Date.now()),
    http: whenOnline(http),
    alertScheduler: createFakeScheduler(world),
    audio: { prepare: prepareAudio, openQueue, soundUri: ({ file }) => `${mediaUrl}/${file}` },
    system: {
      openSettings: async () => panel.setState({ isOpen: true }),
      openUrl: async (url) => void window.open(url, "_blank", "noopener"),
      setColorScheme() {},
      copyText: async (text) => void (await setStringAsync(text)),
      pulse() {},
      keepAwake: () => () => {},
    },
    assets: createAssets(async (uri) => (await fetch(uri)).text()),
    databaseFile: {
      open: openSqlite,
      setAside: () =>
        Promise.reject(new Error(`Clear this site's data to replace ${DATABASE_NAME}`)),
    },
    documents: createMemoryFolder(fetchBytes, documents),
    cache: {
      ...createMemoryFolder(fetchBytes, cache),
      uriOf: (path) =>
        URL.createObjectURL(new Blob([cache.get(path) ?? ""], { type: "audio/mpeg" })),
    },
  };
}
