import { registerRootComponent } from "expo";
import { hide as hideSplash, preventAutoHideAsync } from "expo-splash-screen";
import { createElement } from "react";
import { App } from "./App";
import { MOSQUE } from "./constants/mosque";
import { runTwiceADay } from "./device/backgroundTask";
import { createDevice } from "./device/createDevice";
import { keepFirstSuccess } from "./services/queue";
import { startRuntime } from "./stores/runtime";

/** Builds the real device and hands it to the app. */
export function launchOnPhone(mediaUrl: string | undefined): void {
  void preventAutoHideAsync();
  const device = createDevice();
  // One runtime serves the screens and the background task, so there is one rescheduling queue.
  const start = keepFirstSuccess(() => startRuntime(device, { mosque: MOSQUE, mediaUrl }));

  runTwiceADay(async () => (await start()).refreshInBackground());
  registerRootComponent(() => createElement(App, { start, onShown: hideSplash }));
}
