import { useFocusEffect } from "@react-navigation/native";
import { useCallback } from "react";
import { useStore } from "zustand";
import { useRuntime } from "@/contexts/RuntimeContext";

/** Runs a memoised effect only while its screen is focused and the app is in front. */
export function useWhileVisible(effect: () => (() => void) | undefined): void {
  const isInFront = useStore(useRuntime().phone, (phone) => phone.isInFront);
  useFocusEffect(useCallback(() => (isInFront ? effect() : undefined), [effect, isInFront]));
}
