import { useMemo } from "react";
import { useStore } from "zustand";
import { useRuntime } from "@/contexts/RuntimeContext";
import type { QuranChoices } from "@/domain/quran/preferences";
import type { Edition } from "@/types/quran";

export function useQuranChoice<Key extends keyof QuranChoices>(key: Key): QuranChoices[Key] {
  return useStore(useRuntime().quran, (choices) => choices[key]);
}

export function useEdition(): Edition {
  const riwaya = useQuranChoice("riwaya");
  const translationId = useQuranChoice("translationId");
  return useMemo(() => ({ riwaya, translationId }), [riwaya, translationId]);
}
