import * as Notifications from "expo-notifications";
import { Platform } from "react-native";
import type { AlertScheduler, AlertSound } from "@/types/alerts";
import { alertSoundName } from "./soundFiles";

/** Android fixes a channel's sound and importance for ever. Raise this to change them. */
const CHANNEL_VERSION = 1;

export function channelIdOf(sound: AlertSound): string {
  const name = typeof sound === "string" ? sound : `adhan-${sound.id}`;
  return `${name}-v${CHANNEL_VERSION}`;
}

/** A channel with no `sound` key has the phone's own tone. */
function soundOption(sound: AlertSound): { sound?: string | null } {
  if (sound === "plain") return {};
  return { sound: sound === "silent" ? null : alertSoundName(sound) };
}

export const nameChannels: AlertScheduler["nameChannels"] = async (channels) => {
  if (Platform.OS !== "android") return;
  for (const { sound, name } of channels) {
    await Notifications.setNotificationChannelAsync(channelIdOf(sound), {
      name,
      importance: Notifications.AndroidImportance.HIGH,
      // Alarm usage would sound through silent mode, in the middle of the mosque.
      audioAttributes: { usage: Notifications.AndroidAudioUsage.NOTIFICATION },
      enableVibrate: true,
      showBadge: false,
      ...soundOption(sound),
    });
  }
};
