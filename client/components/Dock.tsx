import { useId, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Svg, { Defs, LinearGradient, Rect, Stop } from "react-native-svg";
import { SIZE, SPACING, type Tone } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";

interface DockProps {
  /** The screen's background, into which whatever scrolls beneath fades. */
  fill: Tone;
  /** Lets what lies beneath scroll clear. */
  onHeight?(height: number): void;
  children: ReactNode;
}

/** Floats its content over the bottom of the screen, above the home bar. */
export function Dock({ fill, onHeight, children }: DockProps): ReactElement {
  const color = useTheme().colors[fill];
  const { bottom } = useSafeAreaInsets();
  const id = useId();
  return (
    <View
      onLayout={({ nativeEvent }) => onHeight?.(nativeEvent.layout.height)}
      style={[styles.dock, { paddingBottom: Math.max(bottom, SPACING.md) }]}
    >
      <View aria-hidden style={styles.fade}>
        <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
          <Defs>
            <LinearGradient id={id} x2="0" y2="1">
              <Stop offset={0} stopColor={color} stopOpacity={0} />
              <Stop offset={0.4} stopColor={color} />
            </LinearGradient>
          </Defs>
          <Rect width={100} height={100} fill={`url(#${id})`} />
        </Svg>
      </View>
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
  fade: { position: "absolute", inset: 0, pointerEvents: "none" },
});
