import type { Language } from "./language";

/** Every event there is. None may carry an identifier, a place or what was read. */
export type AnalyticsEvent =
  { name: "app_open"; language: Language } | { name: "screen_view"; screen: string };

export interface Analytics {
  track(event: AnalyticsEvent): void;
  setConsent(consent: boolean): void;
}
