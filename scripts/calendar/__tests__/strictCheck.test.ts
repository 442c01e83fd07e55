import { expect, test } from "vitest";
import { asRefusal, openOffice, WEEK } from "./office";
import { PUBLISHED } from "./published";

const TEXT = JSON.stringify(PUBLISHED, null, 2);

function check(text: string) {
  const office = openOffice();
  office.save("calendar.json", text);
  return office.run("calendar.json").catch(asRefusal);
}

test.each(["", "\uFEFF"])("a sound calendar that begins with %j is ready", async (mark) => {
  expect(await check(mark + TEXT)).toContain("is ready to publish, version 7.");
});

test.each([
  ['"07:00"', '"7:00"', 'days[4].iqama.fajr: "7:00" is not HH:mm'],
  ['"2027-02-09"', '"2027-09-02"', "hijriMonths[0]: 2027-09-02 is more than 2 days"],
  ['"2027-03-10"', '"2027-03-01"', "notices[0]: ends before it begins"],
  ['"hijriMonths"', '"hijrimonths"', "hijrimonths: is not one of the fields"],
  ['"jumuah"', '"jummah"', "days[4].jummah: is not one of the fields"],
  ['"fajr": "07:00"', '"fajir": "07:00"', "days[4].iqama.fajir: is not one of the fields"],
  ['"ar"', '"ara"', "notices[0].text.ara: is not one of the fields"],
  ['"days"', '"notices": [], "days"', "notices: appears twice"],
  ['"year": 2027,', '"year": 2027', "at line 4"],
  [WEEK[0]!.maghrib, "14:00", "days[0].maghrib: 14:00 is not after"],
  [WEEK[0]!.fajr, "05:20", "11 January 2027, fajr: 05:20 is a likely typo"],
])("%s changed to %s is refused", async (before, after, cause) => {
  expect(await check(TEXT.replace(before, after))).toContain(cause);
});

test("a calendar too large for the app is refused", async () => {
  expect(await check(TEXT.padEnd(2 * 1024 * 1024 + 1))).toContain("larger than 2 MB");
});
