import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { RADIUS } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";
import { AppText } from "./AppText";

export function NumberDisc({ number }: { number: number }): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.disc, { backgroundColor: colors.primaryTint }]}>
      <AppText variant="smallStrong" tone="primary" tabular maxFontSizeMultiplier={1.4}>
        {number}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    width: 40,
    height: 40,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.full,
  },
});
