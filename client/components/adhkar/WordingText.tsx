import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { ARABIC_FONT, SPACING } from "@/constants/theme";
import { translationOf } from "@/domain/adhkar/readingAids";
import { useReadingAid } from "@/hooks/useReadingAid";
import { useSetting } from "@/hooks/useSetting";
import type { Wording } from "@/types/adhkar";
import { AppText } from "../AppText";
import { Directed } from "../Directed";
import { Divider } from "../Divider";
import { RecitedText } from "../RecitedText";

export function WordingText({ wording }: { wording: Wording }): ReactElement {
  const language = useSetting("language");
  const showsTransliteration = useReadingAid("transliteration");
  const showsTranslation = useReadingAid("translation");

  return (
    <>
      <RecitedText centered text={wording.arabic} fontFamily={ARABIC_FONT} />
      {(showsTransliteration || showsTranslation) && (
        <Directed direction="ltr" style={styles.aids}>
          <Divider />
          {showsTransliteration && (
            <AppText tone="textSecondary" style={styles.transliteration}>
              {wording.transliteration}
            </AppText>
          )}
          {showsTranslation && <AppText>{translationOf(wording, language)}</AppText>}
        </Directed>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  aids: { gap: SPACING.md },
  transliteration: { fontStyle: "italic" },
});
