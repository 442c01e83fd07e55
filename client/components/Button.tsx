import type { ReactElement } from "react";
import { StyleSheet, type ViewProps } from "react-native";
import { RADIUS, SIZE, SPACING, type Tone } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";
import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

const LOOKS = {
  solid: { fill: "primary", ink: "onPrimary" },
  tinted: { fill: "primaryTint", ink: "primary" },
  danger: { fill: "errorTint", ink: "error" },
  quiet: { fill: null, ink: "textSecondary" },
} satisfies Record<string, { fill: Tone | null; ink: Tone }>;

export interface Action {
  label: string;
  onPress(): void;
}

interface ButtonProps extends Action {
  icon?: IconName;
  look?: keyof typeof LOOKS;
  compact?: boolean;
  disabled?: boolean;
  style?: ViewProps["style"];
}

export function Button({
  label,
  icon,
  look = "solid",
  compact,
  style,
  ...props
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { fill, ink } = LOOKS[look];
  return (
    <Touchable
      aria-label={label}
      style={[
        styles.button,
        !compact && styles.tall,
        fill && { backgroundColor: colors[fill] },
        style,
      ]}
      {...props}
    >
      {icon && <Icon name={icon} size={18} tone={ink} />}
      <AppText
        variant={compact ? "smallStrong" : "bodyStrong"}
        tone={ink}
        centered
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.md,
  },
  tall: { minHeight: SIZE.button },
  label: { flexShrink: 1 },
});
