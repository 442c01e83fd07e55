import type { Strings } from "../../strings";
import type * as pt from "../pt";

export const adhkar: Strings<typeof pt.adhkar> = {
  categories: {
    morning: "Matin",
    evening: "Soir",
    afterPrayer: "Après la prière",
    sleep: "Au coucher",
    travel: "Voyage",
    everyday: "Au quotidien",
  },
  now: "Maintenant",
  progress: "{{finished}} sur {{total}} aujourd’hui",
  dailyReset: "Les compteurs repartent de zéro chaque jour à minuit.",
  transliteration: "Translittération",
  translation: "Traduction",
  hint: "Touchez une carte pour compter",
  count: "Compter, {{said}} sur {{repeat}}",
  reset: "Remettre le compteur à zéro",
  resetAll: "Tout remettre à zéro",
  wasReset: "Compteur remis à zéro",
  readAll: "Tout lire",
  finished: "Vous avez terminé ces adhkar. Qu’Allah les accepte.",
  failed: { title: "Impossible d’ouvrir les adhkar", text: "Vos compteurs restent enregistrés." },
};
