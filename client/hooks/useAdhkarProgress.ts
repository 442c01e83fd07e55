import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { useRuntime } from "@/contexts/RuntimeContext";
import { countFinished } from "@/domain/adhkar/progress";
import type { Dhikr } from "@/types/adhkar";

/** How much of a set is finished today. It changes only on a tap that finishes a dhikr. */
export function useAdhkarProgress(adhkar: readonly Dhikr[]): { fraction: number; text: string } {
  const { t } = useTranslation();
  const finished = useStore(useRuntime().adhkar, ({ counts }) => countFinished(adhkar, counts));
  const total = adhkar.length;
  return { fraction: finished / total, text: t("adhkar.progress", { finished, total }) };
}
