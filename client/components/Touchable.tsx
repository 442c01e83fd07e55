import type { ReactElement } from "react";
import { Pressable, StyleSheet, type PressableProps, type ViewProps } from "react-native";
import { SIZE } from "@/constants/theme";

interface TouchableProps extends Omit<PressableProps, "style"> {
  style?: ViewProps["style"];
}

/** The base of every control: a role, a thumb-sized target, and a sign that it was pressed. */
export function Touchable({ style, disabled, ...props }: TouchableProps): ReactElement {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: SIZE.touchTarget, minHeight: SIZE.touchTarget },
  pressed: { opacity: 0.75, transform: [{ scale: 0.98 }] },
  disabled: { opacity: 0.4 },
});
