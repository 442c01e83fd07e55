import type { ReactElement } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { RADIUS, SPACING, type Tone } from "@/constants/theme";
import { useCardSurface } from "@/hooks/useCardSurface";

export function Card({ fill, style, ...props }: ViewProps & { fill?: Tone }): ReactElement {
  return <View style={[styles.card, useCardSurface(fill), style]} {...props} />;
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, padding: SPACING.lg, borderRadius: RADIUS.lg },
});
