import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ReactElement } from "react";
import { useReducedMotion } from "@/hooks/useReducedMotion";
import { useSetting } from "@/hooks/useSetting";
import { AboutScreen } from "@/screens/AboutScreen";
import { AlertSettingsScreen } from "@/screens/AlertSettingsScreen";
import { DhikrListScreen } from "@/screens/DhikrListScreen";
import { DownloadsScreen } from "@/screens/DownloadsScreen";
import { FirstLaunchScreen } from "@/screens/FirstLaunchScreen";
import { HijriMonthScreen } from "@/screens/HijriMonthScreen";
import { MonthTimetableScreen } from "@/screens/MonthTimetableScreen";
import { PrayerSettingsScreen } from "@/screens/PrayerSettingsScreen";
import { PrivacyScreen } from "@/screens/PrivacyScreen";
import { QuranSettingsScreen } from "@/screens/QuranSettingsScreen";
import { ReaderScreen } from "@/screens/ReaderScreen";
import type { StackRoutes } from "@/types/navigation";
import { Tabs } from "./Tabs";

const Stack = createNativeStackNavigator<StackRoutes>();

// With Metro's inline requires, `getComponent` leaves a screen's code unread until it is opened.
export function Screens(): ReactElement {
  const isOnboarded = useSetting("onboarded");
  const animation = useReducedMotion() ? "fade" : "default";
  return (
    <Stack.Navigator screenOptions={{ headerShown: false, animation }}>
      {isOnboarded ? (
        <>
          <Stack.Screen name="Tabs" component={Tabs} />
          <Stack.Screen name="PrayerSettings" getComponent={() => PrayerSettingsScreen} />
          <Stack.Screen name="AlertSettings" getComponent={() => AlertSettingsScreen} />
          <Stack.Screen name="MonthTimetable" getComponent={() => MonthTimetableScreen} />
          <Stack.Screen name="HijriMonth" getComponent={() => HijriMonthScreen} />
          <Stack.Screen name="Reader" getComponent={() => ReaderScreen} />
          <Stack.Screen name="QuranSettings" getComponent={() => QuranSettingsScreen} />
          <Stack.Screen name="Downloads" getComponent={() => DownloadsScreen} />
          <Stack.Screen name="DhikrList" getComponent={() => DhikrListScreen} />
          <Stack.Screen name="About" getComponent={() => AboutScreen} />
          <Stack.Screen name="Privacy" getComponent={() => PrivacyScreen} />
        </>
      ) : (
        <Stack.Screen name="FirstLaunch" getComponent={() => FirstLaunchScreen} />
      )}
    </Stack.Navigator>
  );
}
