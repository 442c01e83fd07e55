import { beforeEach, expect, jest, test } from "@jest/globals";
import { Platform } from "react-native";
import { measure } from "@/domain/qibla/measurement";
import type { CompassSample } from "@/types/compass";
import { sensorVectors } from "../../../test/fakes/fakeCompass";
import { createCompass } from "../compass";

function mockSensor() {
  const listeners = new Set<(event: object) => void>();
  return {
    listeners,
    isAvailableAsync: jest.fn<() => Promise<boolean>>(),
    setUpdateInterval: jest.fn(),
    addListener(listener: (event: object) => void) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
    emit: (vector: object) =>
      listeners.forEach((listener) => listener({ ...vector, timestamp: 1 })),
  };
}

jest.mock("expo-sensors", () => ({
  Accelerometer: mockSensor(),
  Magnetometer: mockSensor(),
  MagnetometerUncalibrated: mockSensor(),
}));

type SensorName = "Accelerometer" | "Magnetometer" | "MagnetometerUncalibrated";
const sensors = jest.requireMock<Record<SensorName, ReturnType<typeof mockSensor>>>("expo-sensors");
const { Accelerometer, Magnetometer, MagnetometerUncalibrated } = sensors;
const listenerCounts = () => Object.values(sensors).map(({ listeners }) => listeners.size);

beforeEach(() => {
  for (const sensor of Object.values(sensors)) {
    sensor.listeners.clear();
    sensor.isAvailableAsync.mockResolvedValue(true);
  }
});

test.each([
  { tilt: 0, android: { x: 0, y: 0, z: 1 }, ios: { x: 0, y: 0, z: -1 } },
  { tilt: 30, android: { x: 0, y: 0.5, z: 0.866 }, ios: { x: 0, y: -0.5, z: -0.866 } },
])(
  "facing 98° in a field dipping 52° reads 98° when tilted $tilt°",
  ({ tilt, ...acceleration }) => {
    const samples: CompassSample[] = [];
    createCompass().watch((sample) => samples.push(sample));

    Accelerometer.emit(Platform.select(acceleration)!);
    Magnetometer.emit(
      sensorVectors({ heading: 98, tilt }, { declination: 0, dip: 52, strength: 44 }).field,
    );

    expect(measure(samples[0]!).magneticHeading).toBeCloseTo(98, 1);
  },
);

test("no sample is sent before the accelerometer has said which way is up", () => {
  const onSample = jest.fn();
  createCompass().watch(onSample);
  Magnetometer.emit({ x: 0, y: 27, z: -35 });
  expect(onSample).not.toHaveBeenCalled();
});

test("each of three visits has one listener a sensor and leaves none", () => {
  const compass = createCompass();
  for (let visit = 0; visit < 3; visit++) {
    const stop = compass.watch(() => {});
    expect(listenerCounts()).toEqual([1, 1, 0]);
    stop();
    expect(listenerCounts()).toEqual([0, 0, 0]);
  }
});

test("a phone with both sensors has a compass", async () => {
  expect(await createCompass().isAvailable()).toBe(true);
});

test("a phone with no magnetometer has no compass, though iOS still offers motion", async () => {
  Magnetometer.isAvailableAsync.mockResolvedValue(Platform.OS === "ios");
  MagnetometerUncalibrated.isAvailableAsync.mockResolvedValue(false);
  expect(await createCompass().isAvailable()).toBe(false);
});

test("a phone with no accelerometer has no compass", async () => {
  Accelerometer.isAvailableAsync.mockResolvedValue(false);
  expect(await createCompass().isAvailable()).toBe(false);
});
