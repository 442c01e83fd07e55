import { jest } from "@jest/globals";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import { App } from "@/App";
import type { Runtime } from "@/stores/runtime";
import { createFakePhone, type FakePhone } from "../fakes/fakePhone";
import type { Circumstances } from "../fakes/fakeWorld";
import { january } from "./calendars";
import { startInEnglish } from "./startOn";

/** FlashList's test setup gives every row this height. */
const ROW_HEIGHT = 100;

/** A phone of the platform under test, whose mosque has published January. */
export function newPhone(circumstances: Partial<Circumstances> = {}): FakePhone {
  const phone = createFakePhone(circumstances, Platform.OS === "ios" ? "ios" : "android");
  phone.server.calendar = january();
  return phone;
}

export async function wait(milliseconds = 50): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

/** Lets something happen outside the app, and the app react to it. */
export async function happen(event: () => unknown): Promise<void> {
  await act(async () => void event());
  await wait();
}

export async function show(start: () => Promise<Runtime>): Promise<void> {
  render(<App start={start} />);
  await wait();
  await wait();
}

/** Opens the app past its onboarding, in English. */
export async function openApp(phone = newPhone()): Promise<FakePhone> {
  await show(() => startInEnglish(phone));
  return phone;
}

/** A killed app gets no chance to save. */
export async function killAndReopen(phone: FakePhone): Promise<void> {
  phone.databaseFile.beforeStatement = () => {
    throw new Error("Killed");
  };
  screen.unmount();
  await wait();
  phone.databaseFile.beforeStatement = () => {};
  await openApp(phone);
}

export async function leaveAndReturn(
  phone: FakePhone,
  meanwhile: () => unknown = () => {},
): Promise<void> {
  await happen(() => phone.world.setState({ isInFront: false }));
  await happen(meanwhile);
  await happen(() => phone.world.setState({ isInFront: true }));
}

export async function press(...names: (string | RegExp)[]): Promise<void> {
  for (const name of names) {
    fireEvent.press(screen.getAllByLabelText(name).at(-1)!, { nativeEvent: { pageY: 200 } });
    await wait();
  }
}

export async function type(name: string, text: string): Promise<void> {
  fireEvent.changeText(screen.getByLabelText(name), text);
  await wait();
}

export async function scrollToAyah(ayah: number): Promise<void> {
  const size = { width: 400, height: 900 };
  const nativeEvent = {
    contentOffset: { x: 0, y: (ayah - 1) * ROW_HEIGHT },
    layoutMeasurement: size,
    contentSize: size,
  };
  fireEvent(screen.getByTestId("ayahs"), "scrollBeginDrag", { nativeEvent });
  fireEvent.scroll(screen.getByTestId("ayahs"), { nativeEvent });
  await wait();
}

/** The time on a row of the Prayer screen. */
export function shownTime(name: string): string {
  const [row] = screen.getAllByLabelText(new RegExp(`^${name}, \\d\\d:`));
  return row!.props.accessibilityLabel.split(", ")[1];
}

export function pendingAlert(phone: FakePhone, id: string) {
  return phone.alertScheduler.list.getState().find((alert) => alert.id === id);
}
