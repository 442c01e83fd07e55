import { useCallback, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useRuntime } from "@/contexts/RuntimeContext";
import { plainTranslation, withOrnament } from "@/domain/quran/ayahText";
import { FONT_SIZE } from "@/domain/quran/preferences";
import { useLoaded } from "@/hooks/useLoaded";
import { useEdition, useQuranChoice } from "@/hooks/useQuranChoice";
import { AppText } from "../AppText";
import { Card } from "../Card";
import { Divider } from "../Divider";
import { NotLoaded } from "../NotLoaded";
import { RecitedText } from "../RecitedText";
import { Row } from "../Row";
import { Stepper } from "../Stepper";

/** Verses of al-Fatiha that the riwayat read differently. */
const SAMPLE = { first: 2, last: 4 };

export function TextSizeCard(): ReactElement {
  const { t } = useTranslation();
  const { quran } = useRuntime();
  const edition = useEdition();
  const fontSize = useQuranChoice("fontSize");
  const sample = useLoaded(
    useCallback(() => quran.library.openPassage(1, SAMPLE, edition), [edition, quran]),
  );
  const title = t("quran.settings.size");

  return (
    <Card>
      <Row gap="xs" spread>
        <AppText variant="bodyStrong">{title}</AppText>
        <Stepper
          name={title}
          value={fontSize}
          valueText={String(fontSize)}
          min={FONT_SIZE.min}
          max={FONT_SIZE.max}
          step={2}
          onChange={(size) => quran.choose({ fontSize: size })}
        />
      </Row>
      <Divider />
      {sample.status === "ready" ? (
        <>
          <RecitedText
            centered
            text={sample.value.ayahs.map(withOrnament).join(" ")}
            fontFamily={sample.value.fontFamily}
            fontSize={fontSize}
          />
          {sample.value.translation && (
            <AppText variant="small" tone="textSecondary" centered numberOfLines={3}>
              {plainTranslation(sample.value.ayahs.flatMap((ayah) => ayah.translation))}
            </AppText>
          )}
        </>
      ) : (
        <NotLoaded subject="quran" loaded={sample} />
      )}
    </Card>
  );
}
