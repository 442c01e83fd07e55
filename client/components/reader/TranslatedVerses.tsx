import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { SPACING } from "@/constants/theme";
import type { Direction } from "@/types/language";
import type { Footnote, TranslatedVerse } from "@/types/quran";
import { AppText } from "../AppText";
import { Chip } from "../Chip";
import { Directed } from "../Directed";
import { Sheet } from "../Sheet";
import { Touchable } from "../Touchable";

const MARKER = /(\[\d+\])/;

interface TranslatedVersesProps {
  verses: TranslatedVerse[];
  direction: Direction;
}

export function TranslatedVerses({ verses, direction }: TranslatedVersesProps): ReactElement {
  const { t } = useTranslation();
  const [opened, setOpened] = useState<Footnote[]>();
  const footnotes = verses.flatMap((verse) => verse.footnotes);

  function renderPart(part: string, index: number): ReactElement | string {
    if (!footnotes.some(({ marker }) => marker === part)) return part;
    return (
      <AppText
        key={index}
        role="link"
        variant="smallStrong"
        tone="primary"
        onPress={() => setOpened(footnotes)}
      >
        {part}
      </AppText>
    );
  }

  return (
    <View>
      <Directed direction={direction} style={styles.paragraphs}>
        {verses.map(({ hafs, text }) => (
          <AppText key={hafs.last} tone="textSecondary" style={direction === "rtl" && styles.tall}>
            {text.split(MARKER).map(renderPart)}
          </AppText>
        ))}
      </Directed>
      {verses.some(({ incomplete }) => incomplete) && (
        <Chip icon="alert-triangle" text={t("quran.incomplete")} fill="warningTint" ink="warning" />
      )}
      {/* The markers are too small for a thumb or a screen reader. */}
      {footnotes.length > 0 && (
        <Touchable
          aria-label={t("quran.footnotes")}
          onPress={() => setOpened(footnotes)}
          style={styles.notes}
        >
          <Chip icon="file-text" text={t("quran.footnotes")} fill="inset" ink="textSecondary" />
        </Touchable>
      )}
      {opened && (
        <Sheet title={t("quran.footnotes")} onClose={() => setOpened(undefined)}>
          <Directed direction={direction} style={[styles.paragraphs, styles.sheet]}>
            {opened.map(({ marker, text }, index) => (
              <AppText key={index}>{`${marker} ${text}`}</AppText>
            ))}
          </Directed>
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  paragraphs: { gap: SPACING.sm },
  tall: { lineHeight: 28 },
  notes: { alignSelf: "flex-start", justifyContent: "center", marginBottom: -SPACING.sm },
  sheet: { paddingHorizontal: SPACING.xs },
});
