import { isBatteryOptimizationEnabledAsync } from "expo-battery";
import { ActivityAction, startActivityAsync } from "expo-intent-launcher";
import * as Notifications from "expo-notifications";
import { Platform } from "react-native";
import type { AlertPermissions } from "@/types/alerts";
import { toPermission } from "./permission";

export const alertPermissions: AlertPermissions = {
  async read() {
    const [notifications, exactAlarms, isOptimised] = await Promise.all([
      Notifications.getPermissionsAsync(),
      Notifications.getExactAlarmPermissionsAsync(),
      Platform.OS === "android" && isBatteryOptimizationEnabledAsync(),
    ]);
    return {
      notifications: toPermission(notifications),
      exactAlarms: exactAlarms.granted,
      batteryExempt: !isOptimised,
    };
  },

  async requestNotifications() {
    await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
  },

  async requestExactAlarms() {
    await Notifications.requestExactAlarmPermissionsAsync();
  },

  // Google Play restricts asking for the exemption directly.
  async openBatterySettings() {
    await startActivityAsync(ActivityAction.IGNORE_BATTERY_OPTIMIZATION_SETTINGS);
  },
};
