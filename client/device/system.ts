import { setStringAsync } from "expo-clipboard";
import { impactAsync, ImpactFeedbackStyle } from "expo-haptics";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { openSettings, openURL } from "expo-linking";
import { Appearance } from "react-native";
import type { System } from "@/types/device";

const IMPACTS = { light: ImpactFeedbackStyle.Light, firm: ImpactFeedbackStyle.Heavy };

/** For comforts that fail with no vibrator, or with no activity on screen. */
function ignoreFailure(): void {}

export function createSystem(): System {
  let wakeLocks = 0;

  return {
    openSettings,
    openUrl: async (url) => void (await openURL(url)),
    setColorScheme: (scheme) => Appearance.setColorScheme(scheme === "system" ? "auto" : scheme),
    copyText: async (text) => void (await setStringAsync(text)),
    pulse: (strength) => void impactAsync(IMPACTS[strength]).catch(ignoreFailure),
    keepAwake() {
      // A tag each, so that a closing screen doesn't release the lock of the one replacing it.
      const tag = `screen-${++wakeLocks}`;
      activateKeepAwakeAsync(tag).catch(ignoreFailure);
      return () => void deactivateKeepAwake(tag).catch(ignoreFailure);
    },
  };
}
