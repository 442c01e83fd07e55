import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useTheme } from "@/hooks/useTheme";

/** A hairline across a column, or down a row. */
export function Divider(): ReactElement {
  const { colors } = useTheme();
  return <View style={[styles.line, { backgroundColor: colors.border }]} />;
}

const styles = StyleSheet.create({ line: { alignSelf: "stretch", minWidth: 1, minHeight: 1 } });
