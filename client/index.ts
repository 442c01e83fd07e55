import { registerRootComponent } from "expo";
import { hide as hideSplash, preventAutoHideAsync } from "expo-splash-screen";
import { createElement } from "react";
import { App } from "./App";
import { MOSQUE } from "./constants/mosque";
import { runTwiceADay } from "./device/backgroundTask";
import { createDevice } from "./device/createDevice";
import { keepFirstSuccess } from "./services/queue";
import { startRuntime } from "./stores/runtime";

void preventAutoHideAsync();

const device = createDevice();
const config = { mosque: MOSQUE, mediaUrl: process.env.EXPO_PUBLIC_MEDIA_URL };
// One runtime serves the screens and the background task, so there is one rescheduling queue.
const start = keepFirstSuccess(() => startRuntime(device, config));

runTwiceADay(async () => (await start()).refreshInBackground());
registerRootComponent(() => createElement(App, { start, onShown: hideSplash }));
