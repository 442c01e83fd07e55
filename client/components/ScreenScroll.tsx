import type { ComponentProps, ReactElement } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { SIZE, SPACING } from "@/constants/theme";
import { useBottomClearance } from "@/hooks/useBottomClearance";

/** A column of cards within the gutters, whose last one scrolls clear of the tab bar. */
export function ScreenScroll({
  contentContainerStyle,
  ...props
}: ComponentProps<typeof ScrollView>): ReactElement {
  const paddingBottom = useBottomClearance();
  return (
    <ScrollView
      contentContainerStyle={[styles.content, { paddingBottom }, contentContainerStyle]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, paddingHorizontal: SIZE.gutter, paddingTop: SPACING.sm },
});
