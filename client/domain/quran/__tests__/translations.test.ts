import { describe, expect, it } from "vitest";
import type { Translation } from "@/types/quran";
import { defaultTranslationId, orderTranslations } from "../translations";

const TRANSLATIONS = ["pt-a", "en-b", "ur-c", "en-d"].map(
  (id) => ({ id, language: id.slice(0, 2) }) as Translation,
);

describe("defaultTranslationId", () => {
  it("is the language's first", () => {
    expect(defaultTranslationId(TRANSLATIONS, "en")).toBe("en-b");
  });

  it("is null when the language has none", () => {
    expect(defaultTranslationId(TRANSLATIONS, "fr")).toBeNull();
  });
});

describe("orderTranslations", () => {
  it("puts the interface language's first, and keeps the order otherwise", () => {
    const ids = orderTranslations(TRANSLATIONS, "en").map(({ id }) => id);
    expect(ids).toEqual(["en-b", "en-d", "pt-a", "ur-c"]);
  });
});
