import type { Credit } from "@/types/catalog";
import type { Language } from "@/types/language";

export type Rights = Pick<Credit, "credit" | "licence" | "link">;

export function toCredit(kind: Credit["kind"], title: Credit["title"], rights: Rights): Credit {
  return { kind, title, credit: rights.credit, licence: rights.licence, link: rights.link };
}

export function inEachLanguage(write: (language: Language) => string): Record<Language, string> {
  return { pt: write("pt"), en: write("en"), ar: write("ar"), fr: write("fr") };
}
