import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { RADIUS, type Tone } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  track?: Tone;
}

/** Decorative: the text beside it gives the figures. */
export function ProgressBar({ fraction, track = "inset" }: ProgressBarProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[styles.track, { backgroundColor: colors[track] }]}>
      <View
        style={[styles.fill, { width: `${fraction * 100}%`, backgroundColor: colors.primary }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: "row",
    alignSelf: "stretch",
    height: 6,
    borderRadius: RADIUS.full,
    overflow: "hidden",
  },
  fill: { borderRadius: RADIUS.full },
});
