import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from "@react-navigation/bottom-tabs";
import { use, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/AppText";
import { Dock } from "@/components/Dock";
import { Icon } from "@/components/Icon";
import { MiniPlayer } from "@/components/recitation/MiniPlayer";
import { Touchable } from "@/components/Touchable";
import { SIZE } from "@/constants/theme";
import { useFloatingSurface } from "@/hooks/useCardSurface";
import { useListening } from "@/hooks/useListening";
import { useTheme } from "@/hooks/useTheme";
import type { TabRoutes } from "@/types/navigation";

const TABS = {
  Prayer: { icon: "clock", label: "common.tabs.prayer" },
  Quran: { icon: "book-open", label: "common.tabs.quran" },
  Qibla: { icon: "compass", label: "common.tabs.qibla" },
  Adhkar: { icon: "heart", label: "common.tabs.adhkar" },
  More: { icon: "grid", label: "common.tabs.more" },
} as const;

export function TabBar({ state, navigation }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const surface = useFloatingSurface();
  const isListening = useListening(Boolean);

  return (
    <Dock
      fill={state.routes[state.index]?.name === "Qibla" ? "primaryTint" : "screen"}
      onHeight={use(BottomTabBarHeightCallbackContext)}
    >
      {isListening && <MiniPlayer />}
      <View role="tablist" style={[styles.pill, surface]}>
        {state.routes.map(({ key, name }, index) => {
          const { icon, label } = TABS[name as keyof TabRoutes];
          const isSelected = index === state.index;
          const tone = isSelected ? "primary" : "textSecondary";
          return (
            <Touchable
              key={key}
              role="tab"
              aria-selected={isSelected}
              aria-label={t(label)}
              onPress={() => navigation.navigate(name)}
              style={[styles.tab, isSelected && { backgroundColor: colors.primaryTint }]}
            >
              <Icon name={icon} size={22} tone={tone} />
              <AppText
                variant="captionStrong"
                tone={tone}
                numberOfLines={1}
                maxFontSizeMultiplier={1.2}
              >
                {t(label)}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </Dock>
  );
}

const styles = StyleSheet.create({
  pill: { flexDirection: "row", height: SIZE.tabBar, padding: 6, borderRadius: 28 },
  tab: { flex: 1, alignItems: "center", justifyContent: "center", gap: 2, borderRadius: 22 },
});
