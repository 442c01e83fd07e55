import { memo, type ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import Animated, {
  Easing,
  useAnimatedStyle,
  useDerivedValue,
  withTiming,
  type SharedValue,
} from "react-native-reanimated";
import Svg, { Path } from "react-native-svg";
import { RADIUS, SPACING } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";
import { Directed } from "../Directed";
import { DialFace } from "./DialFace";

/** Fills the frames between two samples. Reanimated skips it under reduced motion. */
const BETWEEN_SAMPLES = { duration: 80, easing: Easing.linear };

interface DialProps {
  heading: SharedValue<number>;
  bearing: number;
  isAligned: boolean;
  /** A dial that can't be trusted is dimmed. */
  isReliable: boolean;
}

export const Dial = memo(function Dial({
  heading,
  bearing,
  isAligned,
  isReliable,
}: DialProps): ReactElement {
  const { colors } = useTheme();
  const { width, height } = useWindowDimensions();
  const size = Math.round(Math.min(300, width - 2 * SPACING.xxxl, height * 0.38));
  const eased = useDerivedValue(() => withTiming(heading.get(), BETWEEN_SAMPLES));
  const rotation = useAnimatedStyle(() => ({ transform: [{ rotate: `${-eased.get()}deg` }] }));
  const boxShadow = isAligned
    ? `0 0 0 4px ${colors.gold}, 0 0 40px 6px ${colors.gold}`
    : `0 6px 24px ${colors.shadow}`;

  return (
    // East is on the right in every language.
    <Directed direction="ltr" aria-hidden style={styles.dial}>
      <Svg width={20} height={14}>
        <Path d="M1 1h18l-9 12z" fill={colors.primary} />
      </Svg>
      <View style={[styles.round, { boxShadow }]}>
        <View style={[styles.round, styles.clipped]}>
          <Animated.View
            style={[{ width: size, height: size }, !isReliable && styles.dimmed, rotation]}
          >
            <DialFace size={size} bearing={bearing} />
          </Animated.View>
        </View>
      </View>
    </Directed>
  );
});

const styles = StyleSheet.create({
  dial: { alignItems: "center", gap: SPACING.sm },
  round: { borderRadius: RADIUS.full },
  clipped: { overflow: "hidden" },
  dimmed: { opacity: 0.45 },
});
