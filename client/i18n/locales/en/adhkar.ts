import type { Strings } from "../../strings";
import type * as pt from "../pt";

export const adhkar: Strings<typeof pt.adhkar> = {
  categories: {
    morning: "Morning",
    evening: "Evening",
    afterPrayer: "After prayer",
    sleep: "Sleep",
    travel: "Travel",
    everyday: "Everyday",
  },
  now: "Now",
  progress: "{{finished}} of {{total}} today",
  dailyReset: "Counts start again every day at midnight.",
  transliteration: "Transliteration",
  translation: "Translation",
  hint: "Tap a card to count",
  count: "Count, {{said}} of {{repeat}}",
  reset: "Reset the count",
  resetAll: "Reset all counts",
  wasReset: "Count reset",
  readAll: "Read it all",
  finished: "You have finished these adhkar. May Allah accept them.",
  failed: { title: "Couldn’t open the adhkar", text: "Your counts are still saved." },
};
