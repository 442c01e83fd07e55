import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import type { ReactElement } from "react";
import { AdhkarScreen } from "@/screens/AdhkarScreen";
import { MoreScreen } from "@/screens/MoreScreen";
import { PrayerScreen } from "@/screens/PrayerScreen";
import { QiblaScreen } from "@/screens/QiblaScreen";
import { QuranIndexScreen } from "@/screens/QuranIndexScreen";
import type { TabRoutes } from "@/types/navigation";
import { TabBar } from "./TabBar";

const Tab = createBottomTabNavigator<TabRoutes>();

export function Tabs(): ReactElement {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen name="Prayer" component={PrayerScreen} />
      <Tab.Screen name="Quran" getComponent={() => QuranIndexScreen} />
      <Tab.Screen name="Qibla" getComponent={() => QiblaScreen} />
      <Tab.Screen name="Adhkar" getComponent={() => AdhkarScreen} />
      <Tab.Screen name="More" getComponent={() => MoreScreen} />
    </Tab.Navigator>
  );
}
