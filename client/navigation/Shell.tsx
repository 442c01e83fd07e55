import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
  type Theme,
} from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import { useEffect, useMemo, useRef, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import { DamagedDataSheet } from "@/components/DamagedDataSheet";
import { Directed } from "@/components/Directed";
import { MessageToast } from "@/components/MessageToast";
import type { Palette } from "@/constants/theme";
import { useRuntime } from "@/contexts/RuntimeContext";
import { ThemeContext } from "@/contexts/ThemeContext";
import { useChosenTheme } from "@/hooks/useChosenTheme";
import type { StackRoutes } from "@/types/navigation";
import { Screens } from "./Screens";

function navigationThemeOf({ isDark, primary, screen, card, text, border }: Palette): Theme {
  const base = isDark ? DarkTheme : DefaultTheme;
  return { ...base, colors: { ...base.colors, primary, background: screen, card, text, border } };
}

/** What stands around every screen: theme, direction, navigation and messages. */
export function Shell(): ReactElement {
  const { analytics, device, refreshOnOpen } = useRuntime();
  const theme = useChosenTheme();
  const navigationTheme = useMemo(() => navigationThemeOf(theme.colors), [theme.colors]);
  const navigation = useNavigationContainerRef<StackRoutes>();
  const lastScreen = useRef<string>(undefined);

  useEffect(() => {
    const frame = requestAnimationFrame(() => void refreshOnOpen());
    return () => cancelAnimationFrame(frame);
  }, [refreshOnOpen]);

  useEffect(
    () =>
      device.alertScheduler.onTap(() => {
        if (navigation.isReady()) navigation.navigate("Tabs", { screen: "Prayer" }, { pop: true });
      }),
    [device, navigation],
  );

  function trackScreen(): void {
    // Only the name: a route's parameters would tell what is being read.
    const screen = navigation.getCurrentRoute()?.name;
    if (screen && screen !== lastScreen.current) analytics.track({ name: "screen_view", screen });
    lastScreen.current = screen;
  }

  return (
    <ThemeContext value={theme}>
      <Directed
        testID="app"
        direction={theme.direction}
        style={[styles.root, { backgroundColor: theme.colors.screen }]}
      >
        <StatusBar style={theme.colors.isDark ? "light" : "dark"} />
        <NavigationContainer
          ref={navigation}
          direction={theme.direction}
          theme={navigationTheme}
          onReady={trackScreen}
          onStateChange={trackScreen}
        >
          <Screens />
        </NavigationContainer>
        <DamagedDataSheet />
        <MessageToast />
      </Directed>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
