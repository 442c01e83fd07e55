import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { AppText } from "../AppText";
import { Directed } from "../Directed";

interface RecitedTextProps {
  text: string;
  fontFamily: string;
}

export function RecitedText({ text, fontFamily }: RecitedTextProps): ReactElement {
  return (
    <Directed direction="rtl">
      <AppText accessibilityLanguage="ar" centered style={[styles.arabic, { fontFamily }]}>
        {text}
      </AppText>
    </Directed>
  );
}

const styles = StyleSheet.create({ arabic: { fontSize: 28, lineHeight: 56 } });
