import { expect, test } from "vitest";
import { MOSQUE } from "@/constants/mosque";
import { createFakePhone } from "../../../test/fakes/fakePhone";
import { startOn } from "../../../test/support/startOn";
import { FUNCHAL } from "../../../test/support/timetables";

async function startInFunchal() {
  const phone = createFakePhone({ coordinates: FUNCHAL });
  const runtime = await startOn(phone);
  await runtime.place.refresh();
  return { phone, runtime };
}

test("the last place holds from the first frame of the next start", async () => {
  const { phone } = await startInFunchal();
  expect((await startOn(phone)).timetable.getState().followsPhone).toBe(true);
});

test("a failed fix keeps the last place", async () => {
  const { phone, runtime } = await startInFunchal();
  phone.world.setState({ coordinates: null });
  await runtime.place.refresh();
  expect(runtime.place.getState().location).toEqual(FUNCHAL);
});

test("withdrawing the permission deletes the stored place", async () => {
  const { phone, runtime } = await startInFunchal();
  phone.world.setState({ location: "denied" });
  await runtime.place.refresh();
  expect(phone.cache.files.size).toBe(0);
});

test("keeping the mosque's times lasts for one journey", async () => {
  const { phone, runtime } = await startInFunchal();
  await runtime.settings.update({ keepMosqueTimes: true });
  for (const coordinates of [MOSQUE.coordinates, FUNCHAL]) {
    phone.world.setState({ coordinates });
    await runtime.place.refresh();
  }
  expect(runtime.timetable.getState().followsPhone).toBe(true);
});
