import { StyleSheet, type ViewStyle } from "react-native";
import type { Tone } from "@/constants/theme";
import { useTheme } from "./useTheme";

/** A raised surface: a soft shadow in light, a hairline border in dark. */
export function useCardSurface(fill: Tone = "card"): ViewStyle {
  const { colors } = useTheme();
  const backgroundColor = colors[fill];
  return colors.isDark
    ? { backgroundColor, borderWidth: StyleSheet.hairlineWidth, borderColor: colors.border }
    : { backgroundColor, boxShadow: `0 2px 8px ${colors.shadow}` };
}

/** A card that floats over other cards, and so needs a deeper shadow. */
export function useFloatingSurface(): ViewStyle {
  const { shadow } = useTheme().colors;
  return { ...useCardSurface(), boxShadow: `0 2px 8px ${shadow}, 0 6px 24px ${shadow}` };
}
