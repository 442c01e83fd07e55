import { MOSQUE } from "@/constants/mosque";
import { startRuntime, type Runtime } from "@/stores/runtime";
import type { Device } from "@/types/device";
import { ANALYTICS_URL, MEDIA_URL } from "../fakes/fakeServer";

/** A Friday morning. */
export const NOW = new Date("2027-01-15T10:00:00Z");

/** Starts the app without its screens. Starting again on the same phone is a restart. */
export function startOn(phone: Device, mediaUrl = MEDIA_URL): Promise<Runtime> {
  return startRuntime(phone, { mosque: { ...MOSQUE, analyticsUrl: ANALYTICS_URL }, mediaUrl });
}

export async function startInEnglish(phone: Device, mediaUrl = MEDIA_URL): Promise<Runtime> {
  const runtime = await startOn(phone, mediaUrl);
  await runtime.settings.update({ onboarded: true, language: "en" });
  return runtime;
}

export function lastMessage({ messages }: Runtime): string | undefined {
  return messages.getState().latest?.text;
}
