import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import type { ReactElement } from "react";
import { PrayerScreen } from "@/screens/PrayerScreen";
import type { TabRoutes } from "@/types/navigation";
import { TabBar } from "./TabBar";

const Tab = createBottomTabNavigator<TabRoutes>();

export function Tabs(): ReactElement {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen name="Prayer" component={PrayerScreen} />
      <Tab.Screen
        name="Quran"
        getComponent={() => require("@/screens/QuranIndexScreen").QuranIndexScreen}
      />
      <Tab.Screen name="Qibla" getComponent={() => require("@/screens/QiblaScreen").QiblaScreen} />
      <Tab.Screen
        name="Adhkar"
        getComponent={() => require("@/screens/AdhkarScreen").AdhkarScreen}
      />
      <Tab.Screen name="More" getComponent={() => require("@/screens/MoreScreen").MoreScreen} />
    </Tab.Navigator>
  );
}
