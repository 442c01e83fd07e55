import { expect, jest, test } from "@jest/globals";
import { screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import { NOTHING_ASKED_YET } from "../../../test/fakes/fakeWorld";
import { newPhone, press, show, shownTime } from "../../../test/support/app";
import { startOn } from "../../../test/support/startOn";

async function install() {
  const phone = newPhone(NOTHING_ASKED_YET);
  await show(() => startOn(phone));
  return phone;
}

test("agreeing to everything ends on Prayer with alerts scheduled", async () => {
  const phone = await install();
  await press("English", "Continue", "Yes", "Allow notifications");
  if (Platform.OS === "android") await press("Allow exact alarms");
  await press("Allow location");

  expect(phone.world.getState()).toMatchObject({ location: "granted", exactAlarms: true });
  expect(phone.alertScheduler.list.getState()).toHaveLength(63);
  expect(shownTime("Fajr")).toBe("06:19");
});

test("Yes and No to analytics look alike", async () => {
  await install();
  await press("Continuar");
  expect(screen.getByLabelText("Sim").props.style).toEqual(
    screen.getByLabelText("Não").props.style,
  );
});

test("refusing notifications skips the question about exact alarms", async () => {
  const phone = await install();
  phone.world.setState({ answer: "denied" });
  await press("English", "Continue", "No", "Allow notifications");
  expect(screen.getByLabelText("Allow location")).toBeOnTheScreen();
});

test("a start that fails offers a retry", async () => {
  const phone = newPhone();
  const start = jest.fn(() => startOn(phone)).mockRejectedValueOnce(new Error("disk I/O error"));
  await show(start);
  await press("Tentar novamente");
  expect(screen.getByLabelText("Continuar")).toBeOnTheScreen();
});
