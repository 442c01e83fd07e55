// Hermes has no Intl.PluralRules, and without it i18next silently picks the wrong Arabic plural.
import "@formatjs/intl-pluralrules/polyfill-force.js";
import "@formatjs/intl-pluralrules/locale-data/ar.js";
import "@formatjs/intl-pluralrules/locale-data/en.js";
import "@formatjs/intl-pluralrules/locale-data/fr.js";
import "@formatjs/intl-pluralrules/locale-data/pt-PT.js";
import { createInstance, type i18n as I18n } from "i18next";
import { LANGUAGES } from "@/types/language";
import { LANGUAGE_TAGS } from "./languages";
import { STRINGS } from "./locales";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof STRINGS.pt };
  }
}

export function createI18n(): I18n {
  const i18n = createInstance();
  void i18n.init({
    lng: LANGUAGE_TAGS.pt,
    fallbackLng: LANGUAGE_TAGS.pt,
    load: "currentOnly",
    initAsync: false,
    interpolation: { escapeValue: false },
    resources: Object.fromEntries(
      LANGUAGES.map((language) => [LANGUAGE_TAGS[language], { translation: STRINGS[language] }]),
    ),
  });
  return i18n;
}
