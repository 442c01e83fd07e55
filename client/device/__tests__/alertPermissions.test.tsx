import { expect, jest, test } from "@jest/globals";
import { Platform } from "react-native";
import { alertPermissions } from "../alertPermissions";

jest.mock("expo-battery", () => ({ isBatteryOptimizationEnabledAsync: async () => true }));
jest.mock("expo-intent-launcher", () => ({}));
jest.mock("expo-notifications", () => ({
  getPermissionsAsync: async () => ({ status: "denied", granted: false, canAskAgain: true }),
  getExactAlarmPermissionsAsync: async () => ({ granted: true }),
}));

test("a permission that reads denied before anyone was asked is still askable", async () => {
  expect((await alertPermissions.read()).notifications).toBe("askable");
});

test("battery optimisation being on means not exempt, on Android alone", async () => {
  expect((await alertPermissions.read()).batteryExempt).toBe(Platform.OS === "ios");
});
