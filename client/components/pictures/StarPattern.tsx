import { memo, useId, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Defs, Path, Pattern, Rect } from "react-native-svg";
import type { Tone } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";

const TILE = 64;
/** Larger than any phone. A size in percent is cached, and would not grow with its card. */
const COVER = 1536;
/** An eight-pointed star whose tips meet its neighbours'. */
const STAR =
  "M32 0l9.4 9.4h13.2v13.2L64 32l-9.4 9.4v13.2H41.4L32 64l-9.4-9.4H9.4V41.4L0 32l9.4-9.4V9.4h13.2z";

/** Faint tilework that fills its parent. */
export const StarPattern = memo(function StarPattern({ tone }: { tone: Tone }): ReactElement {
  const { colors } = useTheme();
  const id = useId();
  return (
    <View aria-hidden style={styles.fill}>
      <Svg width="100%" height="100%">
        <Defs>
          <Pattern id={id} width={TILE} height={TILE} patternUnits="userSpaceOnUse">
            <Path d={STAR} fill="none" stroke={colors[tone]} strokeOpacity={0.07} />
          </Pattern>
        </Defs>
        <Rect width={COVER} height={COVER} fill={`url(#${id})`} />
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  fill: { position: "absolute", inset: 0, pointerEvents: "none" },
});
