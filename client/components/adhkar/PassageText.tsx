import { Fragment, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { plainTranslation, withOrnament } from "@/domain/quran/ayahText";
import { useReadingAid } from "@/hooks/useReadingAid";
import type { AyahRow, Passage } from "@/types/quran";
import { AppText } from "../AppText";
import { Button } from "../Button";
import { Directed } from "../Directed";
import { Divider } from "../Divider";
import { RecitedText } from "../RecitedText";

/** Enough to keep each of the last three surahs whole. */
const AYAHS_PER_PARAGRAPH = 6;

function toParagraphs(ayahs: AyahRow[]): AyahRow[][] {
  return Array.from({ length: Math.ceil(ayahs.length / AYAHS_PER_PARAGRAPH) }, (_, index) =>
    ayahs.slice(index * AYAHS_PER_PARAGRAPH, (index + 1) * AYAHS_PER_PARAGRAPH),
  );
}

/** A long passage starts folded to its first paragraph, so that it is easy to scroll past. */
export function PassageText({ passage }: { passage: Passage }): ReactElement {
  const { t } = useTranslation();
  const [isUnfolded, setIsUnfolded] = useState(false);
  const { basmala, fontFamily } = passage;
  const translation = useReadingAid("translation") ? passage.translation : null;
  const paragraphs = toParagraphs(passage.ayahs);
  const shown = isUnfolded ? paragraphs : paragraphs.slice(0, 1);

  return (
    <>
      {basmala && <RecitedText centered text={basmala.text} fontFamily={fontFamily} />}
      {shown.map((ayahs, index) => (
        <Fragment key={index}>
          <RecitedText centered text={ayahs.map(withOrnament).join(" ")} fontFamily={fontFamily} />
          {translation && (
            <>
              <Divider />
              <Directed direction={translation.direction}>
                <AppText>{plainTranslation(ayahs.flatMap((ayah) => ayah.translation))}</AppText>
              </Directed>
            </>
          )}
        </Fragment>
      ))}
      {translation && (
        <AppText variant="caption" tone="textSecondary">
          {translation.translator}
        </AppText>
      )}
      {shown.length < paragraphs.length && (
        <Button
          label={t("adhkar.readAll")}
          icon="chevron-down"
          look="tinted"
          compact
          onPress={() => setIsUnfolded(true)}
        />
      )}
    </>
  );
}
