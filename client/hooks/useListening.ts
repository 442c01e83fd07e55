import { useStore } from "zustand";
import { useRuntime } from "@/contexts/RuntimeContext";
import { includesAyah } from "@/domain/recitation/tracks";
import type { Listening } from "@/stores/playerStore";

export function useListening<Value>(select: (listening: Listening | null) => Value): Value {
  return useStore(useRuntime().player, ({ listening }) => select(listening));
}

/** Each row asks for itself, so the next ayah renders only the two rows that change. */
export function useIsRecited(surah: number, ayah: number): boolean {
  return useListening(
    (listening) => listening?.surah === surah && includesAyah(listening.ayahs, ayah),
  );
}
