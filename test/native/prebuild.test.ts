import { cpSync, readdirSync, readFileSync, symlinkSync } from "node:fs";
import { basename, join, resolve } from "node:path";
import { afterAll, beforeAll, expect, test } from "vitest";
import { CATALOG } from "@/data/catalog";
import { createScratchFolder, runExpo } from "../../scripts/expo";

const project = createScratchFolder();
const read = (path: string) => readFileSync(join(project.path, path), "utf8");
const soundsIn = (path: string) =>
  readdirSync(join(project.path, path)).filter((name) => /\.(mp3|wav)$/.test(name));
const namesOf = (paths: string[]) => [...new Set(paths.map((path) => basename(path)))].sort();
const ANDROID = "android/app/src/main";
const IOS = "ios/Almadena";

function androidPermissions({ removed }: { removed: boolean }) {
  return [
    ...read(`${ANDROID}/AndroidManifest.xml`).matchAll(
      /<uses-permission android:name="android.permission.(\w+)"(.*)/g,
    ),
  ]
    .filter(([, , rest]) => rest.includes('tools:node="remove"') === removed)
    .map(([, name]) => name);
}

beforeAll(() => {
  for (const name of [
    "app.config.ts",
    "package.json",
    "tsconfig.json",
    "assets",
    "client",
    "plugins",
  ]) {
    cpSync(name, join(project.path, name), { recursive: true });
  }
  symlinkSync(resolve("node_modules"), join(project.path, "node_modules"));
  runExpo(["prebuild", "--no-install"], project.path);
});
afterAll(project.remove);

test("Android asks for these permissions and no others", () => {
  expect(androidPermissions({ removed: false })).toEqual([
    "ACCESS_COARSE_LOCATION",
    "ACCESS_FINE_LOCATION",
    "FOREGROUND_SERVICE",
    "FOREGROUND_SERVICE_MEDIA_PLAYBACK",
    "HIGH_SAMPLING_RATE_SENSORS",
    "INTERNET",
    "MODIFY_AUDIO_SETTINGS",
    "SCHEDULE_EXACT_ALARM",
    "VIBRATE",
  ]);
});

test("Android strips the permissions that libraries would merge in", () => {
  expect(androidPermissions({ removed: true })).toEqual([
    "ACTIVITY_RECOGNITION",
    "READ_EXTERNAL_STORAGE",
    "RECORD_AUDIO",
    "SYSTEM_ALERT_WINDOW",
    "WRITE_EXTERNAL_STORAGE",
  ]);
});

test("Android has each whole sound, and no clip", () => {
  expect(soundsIn(`${ANDROID}/res/raw`)).toEqual(namesOf(CATALOG.sounds.map(({ file }) => file)));
});

test("Android has a notification icon", () => {
  expect(read(`${ANDROID}/AndroidManifest.xml`)).toContain("@drawable/notification_icon");
});

test.each(["backup_rules", "data_extraction_rules"])(
  "Android's %s take only the database",
  (rules) => {
    expect(read(`${ANDROID}/AndroidManifest.xml`)).toContain(`@xml/${rules}`);
    expect(new Set(read(`${ANDROID}/res/xml/${rules}.xml`).match(/<include.*?>/g))).toEqual(
      new Set(['<include domain="file" path="SQLite" />']),
    );
  },
);

test("iOS is entitled to time-sensitive alerts, and not to push", () => {
  expect(read(`${IOS}/Almadena.entitlements`).match(/(?<=<key>)[^<]+/g)).toEqual([
    "com.apple.developer.usernotifications.time-sensitive",
  ]);
});

test("iOS prompts only for location while in use", () => {
  expect(read(`${IOS}/Info.plist`).match(/NS\w+UsageDescription\w*/g)).toEqual([
    "NSLocationWhenInUseUsageDescription",
  ]);
});

test("iOS runs audio and the refresh task in the background", () => {
  const [modes] = read(`${IOS}/Info.plist`).match(/UIBackgroundModes.*?<\/array>/s)!;
  expect(modes.match(/(?<=<string>)\w+/g)?.sort()).toEqual(["audio", "fetch", "processing"]);
});

test("iOS bundles each sound and its clip", () => {
  const wanted = namesOf(CATALOG.sounds.flatMap(({ file, clipFile }) => [file, clipFile]));
  expect(soundsIn(IOS)).toEqual(wanted);
  for (const name of wanted)
    expect(read(`${IOS}.xcodeproj/project.pbxproj`)).toContain(`${name} in Resources`);
});

test("the iOS prompt is translated", () => {
  expect(read(`${IOS}/Supporting/en.lproj/InfoPlist.strings`)).toContain(
    "It never leaves your phone",
  );
});
