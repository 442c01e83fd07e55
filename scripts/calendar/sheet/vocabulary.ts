import { memoize } from "@/domain/memoize";
import { fold } from "@/domain/quran/fold";
import { TIMES_OF_DAY, type TimeOfDay } from "@/types/prayer";

const LOCALES = ["pt", "en", "fr"];
const SHORTEST_ABBREVIATION = 3;

/** Matched against folded text: lower case, with no accents, apostrophes or digits. */
const TERMS = {
  fajr: /\b(fad?j[ae]?r|s[ou]+bh|alvorada|aube)\b/,
  sunrise: /\b(sun ?rise|nascer|nascente|lever|[sc]h[ou]+r[ou]+[kq]e?)\b|^sol(eil)?$/,
  dhuhr: /\b(dh?|zh?|th)[ou]+h[aeou]?r\b/,
  asr: /\ba+s+[ae]?r\b/,
  maghrib: /\bmagh?a?r[ie]+be?\b/,
  isha: /\b([ie][sc]ha*h?|ixa)\b/,
  jumuah: /\b(d?j[ou]+m+[ou]*a+[ht]?|kh[ou]+tbah?|sexta|friday|vendredi)\b/,
  iqama: /\b(i[qk]a+ma[ht]?s?|jama+[ht]?|congrega\w*)\b/,
  hijri: /\b(hi[jg]r\w*|hegir\w*|islami\w*|rama[dz]h?a[no]|lunar)\b/,
  date: /\b(dat[ae]s?|dias?|days?|jours?|gregori\w*|weekday|semana|semaine)\b/,
  month: /\b(mes|month|mois)\b/,
  year: /\b(ano|year|annee)\b/,
};

const CAMEL_CASE_JOIN = /(?<=[a-z]{2})(?=[A-Z][a-z])/g;
const wordsOf = memoize((text: string) => fold(text.replace(CAMEL_CASE_JOIN, " ")));

export function mentions(text: string, term: keyof typeof TERMS): boolean {
  return TERMS[term].test(wordsOf(text));
}

/** "Dhuhr / Jumu'ah" is Dhuhr. A text that names two of the day's times names neither. */
export function timeNamedIn(text: string): TimeOfDay | "jumuah" | undefined {
  const named = TIMES_OF_DAY.filter((name) => mentions(text, name));
  if (named.length === 0) return mentions(text, "jumuah") ? "jumuah" : undefined;
  return named.length === 1 ? named[0] : undefined;
}

/** Finds which of the dates a word names, in full or cut short, in any of the languages. */
function createNameFinder(
  part: "month" | "weekday",
  dates: readonly Date[],
): (word: string) => Date | undefined {
  const names = LOCALES.flatMap((locale) => {
    const { format } = new Intl.DateTimeFormat(locale, { [part]: "long", timeZone: "UTC" });
    return dates.map((date) => ({ date, name: fold(format(date)) }));
  });
  return (word) => {
    if (word.length < SHORTEST_ABBREVIATION) return undefined;
    const [first, ...others] = names.filter(({ name }) => name.startsWith(word));
    return others.every(({ date }) => date === first?.date) ? first?.date : undefined;
  };
}

const findMonth = createNameFinder(
  "month",
  Array.from({ length: 12 }, (_, month) => new Date(Date.UTC(2000, month))),
);
const findWeekday = createNameFinder(
  "weekday",
  Array.from({ length: 7 }, (_, day) => new Date(Date.UTC(2000, 0, day + 1))),
);

/** 1 is January. */
export function monthNamed(foldedWord: string): number | undefined {
  const date = findMonth(foldedWord);
  return date && date.getUTCMonth() + 1;
}

/** 0 is Sunday. */
export function weekdayNamed(foldedWord: string): number | undefined {
  return findWeekday(foldedWord)?.getUTCDay();
}
