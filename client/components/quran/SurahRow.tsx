import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useRuntime } from "@/contexts/RuntimeContext";
import { citeAyah, surahName } from "@/domain/quran/names";
import { useQuranChoice } from "@/hooks/useQuranChoice";
import { useSetting } from "@/hooks/useSetting";
import type { Surah } from "@/types/quran";
import { PlaceRow } from "./PlaceRow";

export function SurahRow({
  surah: { number, meaning, revelation },
  ayah,
}: {
  surah: Surah;
  ayah?: number;
}): ReactElement {
  const { t } = useTranslation();
  const language = useSetting("language");
  const count = useRuntime().quran.library.numbering.ayahCount(number, useQuranChoice("riwaya"));
  const about = language === "ar" ? t(`quran.revelation.${revelation}`) : meaning[language];
  return (
    <PlaceRow
      number={number}
      title={ayah ? citeAyah({ surah: number, ayah }, language) : surahName(number, language)}
      subtitle={`${about} · ${t("quran.ayahs", { count })}`}
      opens={{ surah: number, ayah }}
    />
  );
}
