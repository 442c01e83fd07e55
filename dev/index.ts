import Constants from "expo-constants";
import { Platform } from "react-native";
import { launchOnPhone } from "@/launch";
import { launchPreview } from "./preview/launch";

/** The local media server runs on the machine that serves the app. */
function mediaUrlOn(host: string): string {
  const port = process.env.EXPO_PUBLIC_MEDIA_PORT;
  return `http://${port ? host.replace(/(:\d+)?$/, `:${port}`) : host}`;
}

if (Platform.OS === "web") launchPreview(mediaUrlOn(location.host));
else launchOnPhone(mediaUrlOn(Constants.expoConfig?.hostUri ?? "localhost"));
