import Feather from "@expo/vector-icons/Feather";
import type { ComponentProps, ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import type { Tone } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";

export type IconName = ComponentProps<typeof Feather>["name"];

const POINTS_ALONG_TEXT = /^(arrow|chevron)-(left|right)$/;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Tone;
}

/** Decorative: the control around it carries the name. */
export function Icon({ name, size = 20, tone = "text" }: IconProps): ReactElement {
  const { colors, direction } = useTheme();
  const isMirrored = direction === "rtl" && POINTS_ALONG_TEXT.test(name);
  return (
    <View aria-hidden style={isMirrored && styles.mirrored}>
      <Feather name={name} size={size} color={colors[tone]} />
    </View>
  );
}

const styles = StyleSheet.create({ mirrored: { transform: [{ scaleX: -1 }] } });
