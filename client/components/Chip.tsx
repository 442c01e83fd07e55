import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { RADIUS, SPACING, type Tone } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";
import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { Row } from "./Row";

interface ChipProps {
  text: string;
  icon?: IconName;
  trailingIcon?: IconName;
  fill?: Tone;
  ink?: Tone;
}

export function Chip({
  text,
  icon,
  trailingIcon,
  fill = "primaryTint",
  ink = "primary",
}: ChipProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Row gap="xs" style={[styles.chip, { backgroundColor: colors[fill] }]}>
      {icon && <Icon name={icon} size={13} tone={ink} />}
      <AppText variant="captionStrong" tone={ink} style={styles.text}>
        {text}
      </AppText>
      {trailingIcon && <Icon name={trailingIcon} size={13} tone={ink} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexShrink: 1,
    minHeight: 26,
    paddingHorizontal: 10,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.md,
  },
  text: { flexShrink: 1 },
});
