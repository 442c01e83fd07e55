import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useRuntime } from "@/contexts/RuntimeContext";
import type { Listening } from "@/stores/playerStore";
import type { Repeat } from "@/types/recitation";
import { ChoiceRow } from "../ChoiceRow";
import { Sheet } from "../Sheet";
import { RangeForm } from "./RangeForm";

const MODES = ["off", "ayah", "surah", "range"] as const;
const SUGGESTED_RANGE_LENGTH = 5;

export function RepeatSheet({
  listening,
  onClose,
}: {
  listening: Listening;
  onClose(): void;
}): ReactElement {
  const { t } = useTranslation();
  const { player, quran } = useRuntime();
  const { surah, riwaya, ayahs, repeat } = listening;
  const [chosen, setChosen] = useState(repeat.mode);
  const ayahCount = quran.library.numbering.ayahCount(surah, riwaya);
  const first = Math.max(1, ayahs.first);
  const suggested = { first, last: Math.min(ayahCount, first + SUGGESTED_RANGE_LENGTH - 1) };

  function apply(next: Repeat): void {
    onClose();
    if (next.mode === "range" || next.mode !== repeat.mode) player.setRepeat(next);
  }

  return (
    <Sheet title={t("recitation.repeat.title")} onClose={onClose}>
      {MODES.map((mode) => (
        <ChoiceRow
          key={mode}
          title={t(`recitation.repeat.${mode}`)}
          isChosen={mode === chosen}
          onChoose={() => (mode === "range" ? setChosen(mode) : apply({ mode }))}
        />
      ))}
      {chosen === "range" && (
        <RangeForm
          initial={repeat.mode === "range" ? repeat.range : suggested}
          ayahCount={ayahCount}
          onSubmit={(range) => apply({ mode: "range", range })}
        />
      )}
    </Sheet>
  );
}
