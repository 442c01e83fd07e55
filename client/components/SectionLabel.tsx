import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { SPACING } from "@/constants/theme";
import { AppText } from "./AppText";

export function SectionLabel({ text }: { text: string }): ReactElement {
  return (
    <AppText role="heading" variant="label" tone="textSecondary" style={styles.label}>
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  label: { marginTop: SPACING.sm, marginHorizontal: SPACING.xs },
});
