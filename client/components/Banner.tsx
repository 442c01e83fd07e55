import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { RADIUS, SPACING, type Tone } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";
import { AppText } from "./AppText";
import type { Action } from "./Button";
import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

const LOOKS = {
  info: { fill: "primaryTint", ink: "primary" },
  warning: { fill: "warningTint", ink: "warning" },
  error: { fill: "errorTint", ink: "error" },
} satisfies Record<string, { fill: Tone; ink: Tone }>;

interface BannerProps {
  icon: IconName;
  text: string;
  look?: keyof typeof LOOKS;
  action?: Action;
}

export function Banner({ icon, text, look = "info", action }: BannerProps): ReactElement {
  const { colors } = useTheme();
  const { fill, ink } = LOOKS[look];
  return (
    <View style={[styles.banner, action && styles.withAction, { backgroundColor: colors[fill] }]}>
      <Icon name={icon} size={18} tone={ink} />
      <View style={styles.text}>
        <AppText variant="small">{text}</AppText>
        {action && (
          <Touchable aria-label={action.label} onPress={action.onPress} style={styles.action}>
            <AppText variant="smallStrong" tone={ink}>
              {action.label}
            </AppText>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: "row", gap: SPACING.md, padding: SPACING.md, borderRadius: RADIUS.md },
  withAction: { paddingBottom: 0 },
  text: { flex: 1 },
  action: { justifyContent: "center", marginTop: -SPACING.sm },
});
