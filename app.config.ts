// Lets this file import other TypeScript files.
import "tsx/cjs";
import type { ExpoConfig } from "expo/config";
import { APP_NAME, BUILD_NUMBER, VERSION } from "./client/constants/release";
import { PALETTES } from "./client/constants/theme";
import { CATALOG } from "./client/data/catalog";
import { STRINGS } from "./client/i18n/locales";
import { withDatabaseBackup } from "./plugins/withDatabaseBackup";
import { withIosClips } from "./plugins/withIosClips";

/** `npm run release:check` refuses the placeholder. */
const appId = process.env.APP_ID ?? "org.example.almadena";

const generated = (path: string): string => `./assets/generated/${path}`;
const sounds = CATALOG.sounds.map(({ file }) => generated(file));
const clips = CATALOG.sounds
  .map(({ clipFile }) => generated(clipFile))
  .filter((clip) => !sounds.includes(clip));

const config: ExpoConfig = {
  name: APP_NAME,
  slug: "almadena",
  scheme: "almadena",
  version: VERSION,
  platforms: ["android", "ios"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/icons/icon.png",
  locales: Object.fromEntries(
    Object.entries(STRINGS).map(([language, { onboarding }]) => [
      language,
      { ios: { NSLocationWhenInUseUsageDescription: onboarding.location.text } },
    ]),
  ),
  ios: {
    bundleIdentifier: appId,
    buildNumber: String(BUILD_NUMBER),
    config: { usesNonExemptEncryption: false },
    entitlements: { "com.apple.developer.usernotifications.time-sensitive": true },
  },
  android: {
    package: appId,
    versionCode: BUILD_NUMBER,
    adaptiveIcon: {
      foregroundImage: "./assets/icons/adaptive-foreground.png",
      monochromeImage: "./assets/icons/adaptive-monochrome.png",
      backgroundColor: PALETTES.light.primary,
    },
    permissions: ["SCHEDULE_EXACT_ALARM", "HIGH_SAMPLING_RATE_SENSORS"],
    // Libraries and the template ask for these unbidden.
    blockedPermissions: [
      "RECORD_AUDIO",
      "ACTIVITY_RECOGNITION",
      "SYSTEM_ALERT_WINDOW",
      "READ_EXTERNAL_STORAGE",
      "WRITE_EXTERNAL_STORAGE",
    ],
  },
  plugins: [
    [
      "expo-notifications",
      {
        icon: "./assets/icons/notification.png",
        color: PALETTES.light.primary,
        sounds,
        enableRemoteNotifications: false,
      },
    ],
    [
      "expo-location",
      {
        locationWhenInUsePermission: STRINGS.pt.onboarding.location.text,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        locationFullAccuracyPermission: false,
        motionUsagePermission: false,
      },
    ],
    ["expo-sensors", { motionPermission: false }],
    ["expo-audio", { microphonePermission: false, recordAudioAndroid: false }],
    ["expo-localization", { supportedLocales: Object.keys(STRINGS) }],
    [
      "expo-splash-screen",
      {
        image: "./assets/icons/splash.png",
        imageWidth: 180,
        backgroundColor: PALETTES.light.screen,
        dark: { backgroundColor: PALETTES.dark.screen },
      },
    ],
    "expo-background-task",
  ],
};

export default withDatabaseBackup(withIosClips(config, clips));
