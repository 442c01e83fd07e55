import { expect, test } from "vitest";
import { january } from "../../../../test/support/calendars";
import { timetableWith } from "../../../../test/support/timetables";
import { suggestCategory } from "../suggestion";

test.each([
  ["03:00", "sleep"],
  ["06:30", "afterPrayer"],
  ["08:00", "morning"],
  ["14:20", "afterPrayer"],
  ["14:40", "everyday"],
  ["16:30", "evening"],
  ["22:00", "sleep"],
])("at %s, with Dhuhr's iqama at 14:00, it suggests %s", (time, category) => {
  const timetable = timetableWith({ calendar: january({ iqama: { dhuhr: "14:00" } }) });
  expect(suggestCategory(timetable, new Date(`2027-01-14T${time}Z`))).toBe(category);
});
