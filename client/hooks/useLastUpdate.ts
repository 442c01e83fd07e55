import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { useRuntime } from "@/contexts/RuntimeContext";
import { dateIn } from "@/domain/zonedTime";
import { formatDate } from "@/i18n/format";
import { useSource } from "./useSource";

/** When the official calendar was last confirmed. Null while it isn't the source. */
export function useLastUpdate(): { text: string; isStale: boolean } | null {
  const { t } = useTranslation();
  const { calendar, mosque, phone } = useRuntime();
  const { cached, refreshFailed } = useStore(calendar);
  const isConnected = useStore(phone, (state) => state.isConnected);
  const { source } = useSource();
  if (!cached || source !== "official") return null;

  const date = formatDate(t, dateIn(cached.checkedAt, mosque.timeZone));
  return { text: t("prayer.lastUpdated", { date }), isStale: refreshFailed || !isConnected };
}
