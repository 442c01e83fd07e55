import type { ReactElement } from "react";
import { StyleSheet, Text, type TextProps } from "react-native";
import { TYPOGRAPHY, type Tone } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";

interface AppTextProps extends TextProps {
  variant?: keyof typeof TYPOGRAPHY;
  tone?: Tone;
  centered?: boolean;
  /** Figures of equal width, for times and counts. */
  tabular?: boolean;
}

export function AppText({
  variant = "body",
  tone = "text",
  centered,
  tabular,
  style,
  ...props
}: AppTextProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={2}
      style={[
        TYPOGRAPHY[variant],
        // Left unsaid, iOS aligns left-to-right text by the phone's language, which may be Arabic.
        { color: colors[tone], textAlign: centered ? "center" : "start" },
        tabular && styles.tabular,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  tabular: { fontVariant: ["tabular-nums"] },
});
