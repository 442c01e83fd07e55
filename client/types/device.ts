import type { AlertPermissions, AlertScheduler } from "./alerts";
import type { BundledAssets } from "./assets";
import type { Audio } from "./audio";
import type { Compass } from "./compass";
import type { Http } from "./http";
import type { Coordinates } from "./place";
import type { CacheFolder, DatabaseFile, Folder } from "./storage";

export type Unsubscribe = () => void;

/** "askable" means that the system would still show its prompt. */
export type Permission = "granted" | "askable" | "denied";

export interface Clock {
  now(): Date;
  timeZone(): string;
}

export interface Lifecycle {
  isInFront(): boolean;
  onChange(listener: (isInFront: boolean) => void): Unsubscribe;
}

export interface Network {
  /** Also called soon after subscribing, with the current state. */
  onChange(listener: (isConnected: boolean) => void): Unsubscribe;
}

export interface Locator {
  permission(): Promise<Permission>;
  requestPermission(): Promise<Permission>;
  /** Null when the phone has no fix. */
  locate(): Promise<Coordinates | null>;
}

export interface System {
  openSettings(): Promise<void>;
  openUrl(url: string): Promise<void>;
  /** Themes what the system draws for the app: keyboard, dialogs and bars. */
  setColorScheme(scheme: "light" | "dark" | "system"): void;
  copyText(text: string): Promise<void>;
  pulse(strength: "light" | "firm"): void;
  keepAwake(): Unsubscribe;
}

/** Everything that the app asks of the phone. Entry points build one and hand it in. */
export interface Device {
  platform: "ios" | "android";
  clock: Clock;
  lifecycle: Lifecycle;
  network: Network;
  http: Http;
  locator: Locator;
  compass: Compass;
  alertScheduler: AlertScheduler;
  alertPermissions: AlertPermissions;
  audio: Audio;
  system: System;
  assets: BundledAssets;
  databaseFile: DatabaseFile;
  documents: Folder;
  /** Out of backups. The system may clear it. */
  cache: CacheFolder;
}
