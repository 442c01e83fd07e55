import { useStore } from "zustand";
import { useRuntime } from "@/contexts/RuntimeContext";
import type { Settings } from "@/domain/settings";

export function useSetting<Key extends keyof Settings>(key: Key): Settings[Key] {
  return useStore(useRuntime().settings, (settings) => settings[key]);
}
