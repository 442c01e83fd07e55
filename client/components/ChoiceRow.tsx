import type { ReactElement } from "react";
import { StyleSheet, type ViewProps } from "react-native";
import { RADIUS, SIZE, SPACING } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";
import { Icon } from "./Icon";
import { TitledRow, type TitledRowProps } from "./TitledRow";
import { Touchable } from "./Touchable";

interface ChoiceRowProps extends Omit<TitledRowProps, "leading"> {
  isChosen: boolean;
  onChoose(): void;
  style?: ViewProps["style"];
}

export function ChoiceRow({ isChosen, onChoose, style, ...row }: ChoiceRowProps): ReactElement {
  const { colors } = useTheme();
  const mark = isChosen ? (
    <Icon name="check-circle" tone="primary" />
  ) : (
    <Icon name="circle" tone="control" />
  );
  return (
    <Touchable
      role="radio"
      aria-checked={isChosen}
      aria-label={row.title}
      accessibilityHint={row.subtitle}
      onPress={onChoose}
      style={[styles.row, isChosen && { backgroundColor: colors.primaryTint }, style]}
    >
      <TitledRow {...row} leading={mark} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: SIZE.input,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.sm,
  },
});
