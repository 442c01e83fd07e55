import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { RADIUS, SPACING } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";
import { AppText } from "./AppText";
import { Touchable } from "./Touchable";

export interface Choice<Option> {
  options: readonly Option[];
  value: Option;
  labelOf(option: Option): string;
  onChange(option: Option): void;
}

export function Segmented<Option extends string | number>({
  options,
  value,
  labelOf,
  onChange,
}: Choice<Option>): ReactElement {
  const { colors } = useTheme();
  return (
    <View role="radiogroup" style={[styles.track, { backgroundColor: colors.inset }]}>
      {options.map((option) => {
        const isChosen = option === value;
        return (
          <Touchable
            key={option}
            role="radio"
            aria-checked={isChosen}
            aria-label={labelOf(option)}
            onPress={() => onChange(option)}
            style={[styles.segment, isChosen && { backgroundColor: colors.primary }]}
          >
            <AppText variant="smallStrong" tone={isChosen ? "onPrimary" : "textSecondary"} centered>
              {labelOf(option)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: "row", flexWrap: "wrap", padding: SPACING.xs, borderRadius: RADIUS.md },
  segment: {
    flexGrow: 1,
    justifyContent: "center",
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.md - SPACING.xs,
  },
});
