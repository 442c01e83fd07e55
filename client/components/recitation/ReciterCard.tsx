import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useRuntime } from "@/contexts/RuntimeContext";
import { reciterName } from "@/domain/quran/names";
import { useQuranChoice } from "@/hooks/useQuranChoice";
import { useSetting } from "@/hooks/useSetting";
import { ChoiceCard } from "../ChoiceCard";
import { RiwayaMismatch } from "./RiwayaMismatch";

export function ReciterCard(): ReactElement {
  const { t } = useTranslation();
  const { mosque, quran } = useRuntime();
  const language = useSetting("language");
  return (
    <ChoiceCard
      icon="mic"
      title={t("recitation.reciter")}
      options={mosque.reciters}
      value={useQuranChoice("reciter")}
      labelOf={(reciter) => reciterName(reciter, language)}
      detailOf={({ riwaya }) => t(`quran.riwayat.${riwaya}`)}
      onChange={({ id }) => quran.choose({ reciterId: id })}
    >
      <RiwayaMismatch />
    </ChoiceCard>
  );
}
