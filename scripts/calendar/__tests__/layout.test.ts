import { expect, test } from "vitest";
import { convert, csvOf, HEADER, lineOf, openOffice, refusalOf, WEEK, weekWith } from "./office";

const CLEAN = csvOf(WEEK);
const LINES = WEEK.map(lineOf);
const reversed = (line: string) => line.split(",").reverse().join(",");

test.each([
  ["nothing unusual", CLEAN],
  ["semicolons", CLEAN.replaceAll(",", ";")],
  ["tabs", CLEAN.replaceAll(",", "\t")],
  ["spaces around cells", CLEAN.replaceAll(",", " , ")],
  ["a byte-order mark and mixed line ends", `\uFEFF${CLEAN.replace("\n", "\r\n")}`],
  ["empty rows", CLEAN.replaceAll("\n", "\n\n,,,\n")],
  ["titles", `Mesquita, Lisboa\nHorário, 2027\n\n${CLEAN.replaceAll(",", ";")}`],
  ["ten lines of titles", "Mesquita, Lisboa\n".repeat(10) + CLEAN.replaceAll(",", ";")],
  ["a title that mentions iqama", `,Prayer and iqama times\n${CLEAN}`],
  ["a note with a time in it", `${CLEAN}\nJumu'ah,13:50`],
  ["the days in reverse", csvOf(WEEK.toReversed())],
  ["a repeated header", [HEADER, ...LINES.toSpliced(2, 0, HEADER)].join("\n")],
  [
    "a second header in another order",
    [HEADER, ...LINES.slice(0, 2), ...[HEADER, ...LINES.slice(2)].map(reversed)].join("\n"),
  ],
])("a sheet with %s gives the clean result", async (_, sheet) => {
  expect(await convert(sheet)).toEqual(WEEK);
});

test.each([
  "Data,Fajr,Nascer do Sol,Zuhr,Assr,Magrib,Ishá",
  "DIA,SUBH,SHURUK,DUHR,ASR,MAGHRIB,ISHA'A",
  "Jour,Fadjr,Lever du soleil,Dhohr,Asr,Maghreb,Icha",
  ",Al-Fajr,Chourouk,Dhuhr / Jumu'ah,‘Asr,Maghrib (Iftar),‘Ishā",
  `Data,Fajr,Nascer do Sol,Zuhr,Assr,Magrib,Ishá\n${HEADER}`,
])("reads the headings %j", async (header) => {
  expect(await convert([header, ...LINES].join("\n"))).toEqual(WEEK);
});

const TWO_ASRS = weekWith("Asr (Hanafi)", Array(5).fill("15:55"));

test("two Asr columns are named, with the option that picks each", async () => {
  expect(await refusalOf(TWO_ASRS)).toBe(
    'Row 1: asr could be column E "Asr" or H "Asr (Hanafi)". ' +
      "Pick one with --column asr=E or --column asr=H.",
  );
});

test.each(["asr=H", "Asr=h", "asr=asr hanafi"])("--column %s picks an Asr", async (pick) => {
  expect((await convert(TWO_ASRS, "--column", pick))[0]?.asr).toBe("15:55");
});

test("a heading merged over two columns of times is ambiguous", async () => {
  expect(await refusalOf(weekWith("", Array(5).fill("19:15")))).toContain("isha could be column G");
});

test("an unknown heading is reported with the option that names it", async () => {
  expect(await refusalOf(CLEAN.replace("Maghrib", "Iftar"))).toContain("--column maghrib=LETTER");
});

test("--column names a column whose heading is unknown", async () => {
  const sheet = CLEAN.replace("Maghrib", "Iftar");
  expect(await convert(sheet, "--column", "maghrib=Iftar")).toEqual(WEEK);
});

test("a pick that matches no column lists the columns", async () => {
  expect(await refusalOf(CLEAN, "--column", "asr=Z")).toContain('one of these: A "Date", B "Fajr"');
});

test("the summary names the columns and rows that were ignored", async () => {
  const sheet = `${weekWith("Tarawih", Array(5).fill("20:30"))}\nSujeito a alterações`;
  const { summary } = await openOffice().convert(sheet);
  expect(summary).toContain('Ignored column H "Tarawih".\nIgnored row 7 "Sujeito a alterações".');
});

test.each([
  ["typed with another separator", LINES[2]!.replaceAll(",", ";")],
  ["with no date", LINES[2]!.slice(10)],
  ["broken over two lines", "06:20,07:53,12:51\n15:18,17:40,18:57"],
  ["with no times", "2027-01-13"],
  ["cut short, with a misspelt month", "13 Jnu 2027,06:20"],
])("a row %s is reported, not dropped", async (_, line) => {
  expect(await refusalOf([HEADER, ...LINES.with(2, line)].join("\n"))).toMatch(/^Row 4\b/);
});

test("stray quotation marks can't hide the days between them", async () => {
  const sheet = weekWith("Notes", ["", '"closed', "", 'open"']);
  expect(await refusalOf(sheet)).toBe("Row 3: a quotation mark is not closed.");
});

test.each([
  ["", "The sheet is empty."],
  [HEADER, "The sheet has no days."],
  [LINES.join("\n"), "No row has the headings"],
])("a sheet with no timetable says what it lacks (%#)", async (sheet, cause) => {
  expect(await refusalOf(sheet)).toContain(cause);
});

test("a heading garbled by another encoding says how to save the file", async () => {
  const office = openOffice();
  office.save("sheet.csv", Buffer.from(weekWith("Iqâma", Array(5).fill("19:15")), "latin1"));
  await expect(office.run("sheet.csv")).rejects.toThrow("Save the file as CSV UTF-8");
});
