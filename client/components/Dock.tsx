import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { SIZE, SPACING } from "@/constants/theme";

interface DockProps {
  /** Lets what lies beneath scroll clear. */
  onHeight?(height: number): void;
  children: ReactNode;
}

/** Floats its content over the bottom of the screen, above the home bar. */
export function Dock({ onHeight, children }: DockProps): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return (
    <View
      onLayout={({ nativeEvent }) => onHeight?.(nativeEvent.layout.height)}
      style={[styles.dock, { paddingBottom: Math.max(bottom, SPACING.md) }]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  dock: {
    position: "absolute",
    bottom: 0,
    width: "100%",
    gap: SPACING.sm,
    paddingHorizontal: SIZE.gutter,
    pointerEvents: "box-none",
  },
});
