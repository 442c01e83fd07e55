import { expect, test } from "vitest";
import { convert, csvOf, daysFrom, refusalOf, WEEK } from "./office";

const withIsha = (isha: string) => csvOf([{ ...WEEK[0]!, isha: `"${isha}"` }]);

test.each([
  "18:55",
  "18h55",
  "18 H 55",
  "18.55",
  "18:55:00",
  "6:55",
  "6:55 PM",
  "6.55p.m.",
  "2027-01-11 18:55:00",
  "0.788194444",
  "0,7882",
])("reads an Isha of %s", async (isha) => {
  expect((await convert(withIsha(isha)))[0]?.isha).toBe("18:55");
});

test.each(["18:5", "18:60", "24:55", "1855", "18:5O", "18:55 am", "-", ""])(
  "refuses an Isha of %j",
  async (isha) => {
    expect(await refusalOf(withIsha(isha))).toMatch(/^Row 2, column G "Isha": .* is not a time/);
  },
);

test("seconds are not rounded away", async () => {
  expect(await refusalOf(withIsha("18:55:40"))).toContain("has seconds");
});

test("a year in 12-hour time, with no am or pm, equals the year in 24-hour time", async () => {
  const year = daysFrom("2027-01-01", 365);
  const sheet = csvOf(year).replace(/\d\d(?=:)/g, (hour) => String(Number(hour) % 12 || 12));
  expect(await convert(sheet)).toEqual(year);
});
