import type { NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";
import type { DhikrCategory } from "./adhkar";

export type TabRoutes = Record<"Prayer" | "Quran" | "Qibla" | "Adhkar" | "More", undefined>;

export type StackRoutes = {
  FirstLaunch: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  PrayerSettings: undefined;
  AlertSettings: undefined;
  MonthTimetable: undefined;
  HijriMonth: undefined;
  /** The ayah is numbered as in the chosen riwaya. */
  Reader: { surah: number; ayah?: number };
  QuranSettings: undefined;
  Downloads: undefined;
  DhikrList: { category: DhikrCategory };
  About: undefined;
  Privacy: undefined;
};

export type ScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- this types useNavigation
    interface RootParamList extends StackRoutes {}
  }
}
