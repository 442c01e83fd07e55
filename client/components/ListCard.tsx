import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";
import { RADIUS, SPACING } from "@/constants/theme";
import { useCardSurface } from "@/hooks/useCardSurface";
import { Row } from "./Row";

/** One row of a long list. */
export function ListCard({ children }: { children: ReactNode }): ReactElement {
  return (
    <Row gap="xs" style={[styles.card, useCardSurface()]}>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { marginVertical: SPACING.xs, paddingHorizontal: SPACING.md, borderRadius: RADIUS.md },
});
