import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";
import { SIZE, SPACING } from "@/constants/theme";
import { AppText } from "./AppText";
import { Row } from "./Row";

export function TabHeader({
  title,
  children,
}: {
  title: string;
  children?: ReactNode;
}): ReactElement {
  return (
    <Row gap="xs" style={styles.header}>
      <AppText role="heading" variant="title" maxFontSizeMultiplier={1.4} style={styles.title}>
        {title}
      </AppText>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: SIZE.header, paddingHorizontal: SIZE.gutter, paddingTop: SPACING.sm },
  title: { flex: 1 },
});
