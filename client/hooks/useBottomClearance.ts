import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { use } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { SPACING } from "@/constants/theme";

/** The padding that lets a list's last row scroll clear of the tab bar, the player or the home bar. */
export function useBottomClearance(): number {
  const { bottom } = useSafeAreaInsets();
  return (use(BottomTabBarHeightContext) ?? bottom) + SPACING.lg;
}
