import type { ReactElement } from "react";
import { AppText } from "./AppText";
import { Directed } from "./Directed";

interface RecitedTextProps {
  text: string;
  fontFamily: string;
  fontSize?: number;
  centered?: boolean;
}

/** Full width, plain and with tall lines: weight, spacing or selection would break its marks. */
export function RecitedText({
  text,
  fontFamily,
  fontSize = 28,
  centered,
}: RecitedTextProps): ReactElement {
  return (
    <Directed direction="rtl">
      <AppText
        accessibilityLanguage="ar"
        centered={centered}
        maxFontSizeMultiplier={1.5}
        style={{ fontFamily, fontSize, lineHeight: fontSize * 2 }}
      >
        {text}
      </AppText>
    </Directed>
  );
}
