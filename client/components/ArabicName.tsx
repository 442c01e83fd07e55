import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { ARABIC_FONT, type Tone } from "@/constants/theme";
import { useSetting } from "@/hooks/useSetting";
import { AppText } from "./AppText";

/** The Arabic beside a name in Latin letters. In Arabic it would only repeat the name. */
export function ArabicName({ text, tone }: { text: string; tone?: Tone }): ReactElement | null {
  if (useSetting("language") === "ar") return null;
  return (
    <AppText aria-hidden tone={tone} maxFontSizeMultiplier={1.2} style={styles.name}>
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  name: { fontFamily: ARABIC_FONT, fontSize: 22, lineHeight: 40 },
});
