import { expect, test } from "vitest";
import { convert, NAMES, refusalOf, WEEK, weekWith } from "./office";

const FRIDAY = "2027-01-15,06:20,07:53,12:51,15:20,17:42,18:59";
const PAIRED = "2027-01-15,06:20,7:00,07:53,12:51,2:00,15:20,17:42,18:59";

const friday = (headings: string, cells: string) => `Date,${NAMES},${headings}\n${FRIDAY},${cells}`;
const ishaIqamas = async (cells: string[]) =>
  (await convert(weekWith("Isha Iqama", cells))).map((day) => day.iqama?.isha);

test.each([
  ["named", friday("Iqama Fajr,ZuhrJamah", "07:00,14:00")],
  ["beside their prayers", `Date,Fajr,Iqama,Sunrise,Dhuhr,Jamaat,Asr,Maghrib,Isha\n${PAIRED}`],
  [
    "under their prayers",
    `Date,Fajr,,Sunrise,Dhuhr,,Asr,Maghrib,Isha\n,Begins,Jamah,,Begins,Jamah\n${PAIRED}`,
  ],
  ["labelled above", `,,Iqama,,,Iqama\nDate,Fajr,Fajr,Sol,Dhuhr,Dhuhr,Asr,Maghrib,Isha\n${PAIRED}`],
  ["grouped", `,Início,,,,,,Congregação\n${friday("Fajr,Dhuhr", "07:00,14:00")}`],
])("reads iqama columns that are %s", async (_, sheet) => {
  expect(await convert(sheet)).toMatchObject([
    { fajr: "06:20", dhuhr: "12:51", iqama: { fajr: "07:00", dhuhr: "14:00" } },
  ]);
});

test.each(["19:09", "7h09", "+10", "+ 10 min", "10'", "10"])(
  "reads an iqama of %s",
  async (cell) => {
    expect((await convert(friday("Isha Iqama", cell)))[0]?.iqama).toEqual({ isha: "19:09" });
  },
);

test("a bare number that could be an hour is refused", async () => {
  expect(await refusalOf(friday("Dhuhr Iqama", "14"))).toContain("write 14:00 or 14 min");
});

test.each(["00:05", "12:05", "0.05"])("Isha's iqama may be after midnight, as %s", async (cell) => {
  const sheet = `Date,${NAMES},Iqama\n2027-06-21,04:14,06:12,13:44,17:34,21:09,22:26,${cell}`;
  expect((await convert(sheet))[0]?.iqama).toEqual({ isha: "00:05" });
});

test.each(['"', '""""', "''", "〃", "idem"])("the ditto mark %s repeats a time", async (ditto) => {
  expect((await ishaIqamas(["19:15", ditto, ditto, "19:30", ditto])).join()).toBe(
    "19:15,19:15,19:15,19:30,19:30",
  );
});

test("a ditto mark under a delay repeats the delay", async () => {
  expect(await ishaIqamas(["+0", "''", "''", "''", "''"])).toEqual(WEEK.map(({ isha }) => isha));
});

test("an empty cell or a dash is no iqama", async () => {
  expect((await ishaIqamas(["19:15", "", "-", "19:30"])).join()).toBe("19:15,,,19:30,");
});

test.each([
  ["a ditto mark under nothing", ["''"], "is not a time"],
  ["a cell merged down the week", ["19:15"], "stands alone above empty cells"],
  ["a dropped digit", ["19:15", "9:15", "19:15"], "09:15 is before the prayer begins"],
  ["a time deep in the night", ["19:15", "01:15", "19:15"], "more than 4 hours after Isha"],
])("an iqama column with %s is refused", async (_, cells, cause) => {
  expect(await refusalOf(weekWith("Isha Iqama", cells))).toContain(cause);
});

test("an iqama after its prayer has ended is refused", async () => {
  expect(await refusalOf(friday("Fajr Iqama", "08:00"))).toContain(
    "is not before sunrise at 07:53",
  );
});

test("an iqama column beside no prayer is refused", async () => {
  expect(await refusalOf(friday("Tarawih,Iqama", "20:00,20:10"))).toContain("which prayer");
});

test.each([
  ["Jumu'ah", "1:00 / 1:50"],
  ["Sexta-feira", "13h00 e 13h50"],
  ["2nd Jummah,1st Jummah", "13:50,13:00"],
])("reads two congregations under %s", async (headings, cells) => {
  expect((await convert(friday(headings, cells)))[0]?.jumuah).toEqual(["13:00", "13:50"]);
});

test("a khutbah beside a Jumu'ah is not taken for a second congregation", async () => {
  expect(await refusalOf(friday("Khutbah,Jumu'ah", "13:20,13:50"))).toContain("--column jumuah=I");
});

test("a Jumu'ah filled all the way down holds for Fridays only", async () => {
  const days = await convert(weekWith("Jumu'ah", Array(5).fill("13:50")));
  expect(days.filter((day) => day.jumuah)).toEqual([{ ...WEEK[4], jumuah: ["13:50"] }]);
});

test("a Jumu'ah on a Thursday alone is refused", async () => {
  expect(await refusalOf(weekWith("Jumu'ah", ["", "", "", "13:50"]))).toMatch(
    /^Row 5, column H .* is not a Friday/,
  );
});
