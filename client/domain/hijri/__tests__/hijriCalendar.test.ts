import fc from "fast-check";
import { expect, test } from "vitest";
import { addDays, datesFrom } from "../../civilDate";
import { upcomingEvents } from "../events";
import { createHijriCalendar } from "../hijriCalendar";
import { monthAt, monthIndex, ummAlQuraStart } from "../ummAlQura";

const RAMADAN_1448 = { year: 1448, month: 9 };

test("12 February 2027 is 5 Ramadan 1448", () => {
  expect(createHijriCalendar(0).dateOf("2027-02-12")).toEqual({ ...RAMADAN_1448, day: 5 });
});

test("an adjustment of −1 starts Ramadan on 9 February", () => {
  expect(createHijriCalendar(-1).startOf(RAMADAN_1448)).toBe("2027-02-09");
});

test.each([-2, -1, 0, 1, 2])("an announced start wins over an adjustment of %i", (adjustment) => {
  const hijri = createHijriCalendar(adjustment, [{ ...RAMADAN_1448, start: "2027-02-09" }]);
  expect(hijri.dateOf("2027-02-09")).toEqual({ ...RAMADAN_1448, day: 1 });
});

test("around any announcement, dates run on through months of 29 or 30 days", () => {
  const shift = fc.integer({ min: -2, max: 2 });
  fc.assert(
    fc.property(fc.nat(120), shift, shift, (months, adjustment, announcedShift) => {
      const index = monthIndex(RAMADAN_1448) + months;
      const start = addDays(ummAlQuraStart(index), announcedShift);
      const hijri = createHijriCalendar(adjustment, [{ ...monthAt(index), start }]);
      const dates = datesFrom(addDays(start, -150), 300).map(hijri.dateOf);
      const follows = (date: (typeof dates)[0], before: typeof date) =>
        monthIndex(date) === monthIndex(before)
          ? date.day === before.day + 1
          : monthIndex(date) === monthIndex(before) + 1 &&
            date.day === 1 &&
            [29, 30].includes(before.day);
      expect(dates.slice(1).filter((date, at) => !follows(date, dates[at]))).toEqual([]);
    }),
  );
});

test("an event is still upcoming on its own day", () => {
  expect(upcomingEvents(createHijriCalendar(0), "2027-03-09")[0]).toMatchObject({
    id: "eidAlFitr",
    date: "2027-03-09",
  });
});
