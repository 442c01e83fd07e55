import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import type { Tone } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";

/** A screen's background, with its content clear of the status bar. */
export function Screen({
  fill = "screen",
  children,
}: {
  fill?: Tone;
  children: ReactNode;
}): ReactElement {
  const { colors } = useTheme();
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: top, backgroundColor: colors[fill] }]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
