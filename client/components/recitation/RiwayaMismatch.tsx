import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useQuranChoice } from "@/hooks/useQuranChoice";
import { AppText } from "../AppText";

/** Says so when what is heard will differ in places from what is read. */
export function RiwayaMismatch(): ReactElement | null {
  const { t } = useTranslation();
  const shown = useQuranChoice("riwaya");
  const recited = useQuranChoice("reciter").riwaya;
  if (recited === shown) return null;
  return (
    <AppText variant="caption" tone="warning" maxFontSizeMultiplier={1.4}>
      {t("recitation.otherRiwaya", {
        recited: t(`quran.riwayat.${recited}`),
        shown: t(`quran.riwayat.${shown}`),
      })}
    </AppText>
  );
}
