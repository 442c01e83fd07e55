import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ReactElement } from "react";
import { useReducedMotion } from "@/hooks/useReducedMotion";
import { useSetting } from "@/hooks/useSetting";
import type { StackRoutes } from "@/types/navigation";
import { Tabs } from "./Tabs";

const Stack = createNativeStackNavigator<StackRoutes>();

// `getComponent` leaves a screen's code unread until it is opened.
export function Screens(): ReactElement {
  const isOnboarded = useSetting("onboarded");
  const animation = useReducedMotion() ? "fade" : "default";
  return (
    <Stack.Navigator screenOptions={{ headerShown: false, animation }}>
      {isOnboarded ? (
        <>
          <Stack.Screen name="Tabs" component={Tabs} />
          <Stack.Screen
            name="PrayerSettings"
            getComponent={() => require("@/screens/PrayerSettingsScreen").PrayerSettingsScreen}
          />
          <Stack.Screen
            name="AlertSettings"
            getComponent={() => require("@/screens/AlertSettingsScreen").AlertSettingsScreen}
          />
          <Stack.Screen
            name="MonthTimetable"
            getComponent={() => require("@/screens/MonthTimetableScreen").MonthTimetableScreen}
          />
          <Stack.Screen
            name="HijriMonth"
            getComponent={() => require("@/screens/HijriMonthScreen").HijriMonthScreen}
          />
          <Stack.Screen
            name="Reader"
            getComponent={() => require("@/screens/ReaderScreen").ReaderScreen}
          />
          <Stack.Screen
            name="QuranSettings"
            getComponent={() => require("@/screens/QuranSettingsScreen").QuranSettingsScreen}
          />
          <Stack.Screen
            name="Downloads"
            getComponent={() => require("@/screens/DownloadsScreen").DownloadsScreen}
          />
          <Stack.Screen
            name="DhikrList"
            getComponent={() => require("@/screens/DhikrListScreen").DhikrListScreen}
          />
          <Stack.Screen
            name="About"
            getComponent={() => require("@/screens/AboutScreen").AboutScreen}
          />
          <Stack.Screen
            name="Privacy"
            getComponent={() => require("@/screens/PrivacyScreen").PrivacyScreen}
          />
        </>
      ) : (
        <Stack.Screen
          name="FirstLaunch"
          getComponent={() => require("@/screens/FirstLaunchScreen").FirstLaunchScreen}
        />
      )}
    </Stack.Navigator>
  );
}
