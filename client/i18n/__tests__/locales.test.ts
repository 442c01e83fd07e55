import { expect, test } from "vitest";
import { LANGUAGES } from "@/types/language";
import { createI18n } from "../createI18n";
import { formatBytes, formatDate, formatNumber } from "../format";
import { STRINGS } from "../locales";

const PLURAL = /_(zero|one|two|few|many|other)$/;
const { getFixedT } = createI18n();

function flatten(strings: object, prefix = ""): [string, string][] {
  return Object.entries(strings).flatMap(([key, value]) =>
    typeof value === "string" ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
  );
}

/** Of a plural's forms only "other" is compared: Arabic spells one and two out. */
function placeholdersByKey(strings: object) {
  const entries = flatten(strings).filter(([key]) => !PLURAL.test(key) || key.endsWith("_other"));
  return Object.fromEntries(entries.map(([key, text]) => [key, text.match(/{{\w+}}/g)?.sort()]));
}

test.each(["en", "ar", "fr"] as const)("%s has Portuguese's keys and placeholders", (language) => {
  expect(placeholdersByKey(STRINGS[language])).toStrictEqual(placeholdersByKey(STRINGS.pt));
});

test.each(LANGUAGES)("every plural in %s has all of its language's forms", (language) => {
  const forms = language === "ar" ? ["zero", "one", "two", "few", "many"] : ["one"];
  const keys = flatten(STRINGS[language]).map(([key]) => key);
  const wanted = keys
    .filter((key) => key.endsWith("_other"))
    .flatMap((key) => forms.map((form) => key.replace(/other$/, form)));
  expect(keys).toEqual(expect.arrayContaining(wanted));
});

test.each([
  ["pt-PT", 0, "dias"],
  ["fr", 0, "jour"],
  ["ar", 3, "أيام"],
  ["ar", 11, "يومًا"],
])("%s counts %i as %s", (tag, count, word) => {
  expect(getFixedT(tag)("dates.units.days", { count })).toBe(word);
});

test("a date is spelled as Portuguese does", () => {
  expect(formatDate(getFixedT("pt-PT"), "2027-02-08")).toBe("8 de fevereiro de 2027");
});

test("numbers take the language's separators", () => {
  expect([
    formatNumber(getFixedT("en"), 15022.4),
    formatBytes(getFixedT("fr"), 1_250_000_000),
  ]).toEqual(["15,022", "1,25 Go"]);
});

test("French writes the first of the month as an ordinal", () => {
  expect(formatDate(getFixedT("fr"), "2027-03-01")).toBe("1er mars 2027");
});
