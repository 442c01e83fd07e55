import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { RADIUS, SIZE, type Tone } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";
import { Icon, type IconName } from "./Icon";

const LOOKS = {
  plain: { fill: null, ink: "text" },
  muted: { fill: null, ink: "textSecondary" },
  inset: { fill: "inset", ink: "text" },
  tinted: { fill: "primaryTint", ink: "primary" },
  solid: { fill: "primary", ink: "onPrimary" },
  gold: { fill: "goldTint", ink: "goldText" },
  warning: { fill: "warningTint", ink: "warning" },
  danger: { fill: "errorTint", ink: "error" },
  hero: { fill: "heroChip", ink: "onHero" },
} satisfies Record<string, { fill: Tone | null; ink: Tone }>;

export interface IconCircleProps {
  icon: IconName;
  look?: keyof typeof LOOKS;
  size?: number;
}

export function IconCircle({
  icon,
  look = "tinted",
  size = SIZE.touchTarget,
}: IconCircleProps): ReactElement {
  const { colors } = useTheme();
  const { fill, ink } = LOOKS[look];
  return (
    <View
      style={[
        styles.circle,
        { width: size, height: size },
        fill && { backgroundColor: colors[fill] },
      ]}
    >
      <Icon name={icon} size={Math.round(size * 0.47)} tone={ink} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: "center", justifyContent: "center", borderRadius: RADIUS.full },
});
