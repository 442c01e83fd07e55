import fc from "fast-check";
import { expect, test } from "vitest";
import writeExcelFile from "write-excel-file/node";
import { parseCalendar, validateCalendar } from "@/domain/calendar/parseCalendar";
import { toClockTime, toMinutes } from "@/domain/clockMinutes";
import { asRefusal, convert, csvOf, openOffice, refusalOf, timesOf, WEEK } from "./office";
import { PUBLISHED } from "./published";
import { styledSheets } from "./sheetStyles";

fc.configureGlobal({ seed: 1448, numRuns: 150 });

const anyCell = fc.oneof(
  fc.string({ unit: "binary" }),
  fc.string({ unit: fc.constantFrom(...'0123456789:h./-+" \n'), maxLength: 10 }),
  fc.constantFrom("Fajr", "Iqama", "Março", "__proto__", "#REF!"),
);

test("any style of sheet gives the days that it was written from", async () => {
  await fc.assert(
    fc.asyncProperty(styledSheets, async ({ days, rows, toCsv }) => {
      expect(await convert(toCsv(rows))).toEqual(days);
    }),
  );
});

test("any one time that is 20 minutes to 11 hours out is refused, naming its row", async () => {
  const error = fc.oneof(fc.integer({ min: 20, max: 660 }), fc.integer({ min: -660, max: -20 }));
  await fc.assert(
    fc.asyncProperty(
      styledSheets,
      fc.nat(),
      fc.nat(5),
      error,
      async (sheet, at, column, minutes) => {
        const { days, rows, writeTime, toCsv } = sheet;
        const row = at % rows.length;
        const wrong = toClockTime(toMinutes(timesOf(days[row]!)[column]!) + 1440 + minutes);
        const csv = toCsv(rows.with(row, rows[row]!.with(column + 1, writeTime(wrong))));
        const rowNumber = csv.split("\n").length - rows.length + row + 1;
        expect(await refusalOf(csv)).toContain(`Row ${rowNumber},`);
      },
    ),
  );
});

test("any text in any cell is refused, or gives a valid calendar with no day lost", async () => {
  await fc.assert(
    fc.asyncProperty(
      styledSheets,
      fc.nat(),
      fc.nat(6),
      anyCell,
      async (sheet, at, column, text) => {
        const { rows, toCsv } = sheet;
        const row = at % rows.length;
        const csv = toCsv(rows.with(row, rows[row]!.with(column, text)));
        const result = await openOffice().convert(csv).catch(asRefusal);
        if (typeof result === "string") expect(result).toMatch(/Row \d+|--year/);
        else expect(validateCalendar(result)).toHaveProperty("calendar.days.length", rows.length);
      },
    ),
  );
});

test("arbitrary text is refused without a crash", async () => {
  const grids = fc.array(fc.array(anyCell));
  const headers = fc.constantFrom("", csvOf([]), `${csvOf([])},Iqama,Jumuah`);
  await fc.assert(
    fc.asyncProperty(headers, grids, async (header, grid) => {
      expect(await refusalOf([header, ...grid].join("\n"))).not.toBe("accepted");
    }),
  );
});

test("a workbook with a damaged byte is refused or gives the same days", async () => {
  const cells = csvOf(WEEK)
    .split("\n")
    .map((line) => line.split(","));
  const workbook = await writeExcelFile(cells).toBuffer();
  await fc.assert(
    fc.asyncProperty(fc.nat(workbook.length - 1), fc.nat(255), async (at, byte) => {
      const result = await convert(workbook.with(at, byte)).catch(asRefusal);
      expect(result).toBeOneOf([WEEK, expect.any(String)]);
    }),
  );
});

test("the app loses nothing from a mistyped calendar that passes the strict check", async () => {
  const sound = JSON.stringify(PUBLISHED);
  const slips = fc.constantFrom("", ...'019ax",:{]');
  await fc.assert(
    fc.asyncProperty(fc.nat(sound.length - 1), slips, async (at, slip) => {
      const text = sound.slice(0, at) + slip + sound.slice(at + 1);
      const office = openOffice();
      office.save("calendar.json", text);
      const verdict = await office.run("calendar.json").catch(asRefusal);
      if (!verdict.includes("ready to publish")) expect(verdict).toMatch(/^calendar\.json/);
      else
        expect(parseCalendar(text)).toEqual({ ok: true, calendar: JSON.parse(text), dropped: [] });
    }),
  );
});
