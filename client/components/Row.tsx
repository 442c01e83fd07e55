import type { ReactElement } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { SPACING } from "@/constants/theme";

interface RowProps extends ViewProps {
  gap?: keyof typeof SPACING;
  /** Pushes the children apart, and onto more lines when large text needs them. */
  spread?: boolean;
}

export function Row({ gap = "md", spread, style, ...props }: RowProps): ReactElement {
  return (
    <View style={[styles.row, { gap: SPACING[gap] }, spread && styles.spread, style]} {...props} />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  spread: { flexWrap: "wrap", justifyContent: "space-between" },
});
