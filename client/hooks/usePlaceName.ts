import { useTranslation } from "react-i18next";
import { useRuntime } from "@/contexts/RuntimeContext";
import { formatPlace } from "@/i18n/format";
import { useSetting } from "./useSetting";
import { useTimetable } from "./useTimetable";

/** The place that the times shown are for. */
export function usePlaceName(): string {
  const { t } = useTranslation();
  const city = useRuntime().mosque.city[useSetting("language")];
  return formatPlace(t, useTimetable(), city);
}
