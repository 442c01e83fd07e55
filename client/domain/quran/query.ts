const EASTERN_DIGITS = /[\u0660-\u0669\u06F0-\u06F9]/g;
const DIRECTION_MARKS = /[\u061C\u200E\u200F\u202A-\u202E\u2066-\u2069]/g;
/** "18", "2:255", "2 255" or "2:255-257", at the end. */
const CLOSING_NUMBERS = /(\d+)(?:[\s:.,،/-]+(\d+)(?:\s*[-–]\s*\d*)?)?[\s:.,،/)]*$/;

const ARTICLES = new Set(["al", "el", "the", "o", "a", "os", "as", "le", "la", "les", "l"]);
/** The article, unless the word is the name of Allah or would be left with one letter. */
const ARABIC_ARTICLE = /^ال(?!له)(?=..)/;

export interface Query {
  /** What stands before the closing numbers. */
  words: string;
  /** None, one or two. */
  numbers: number[];
}

export function withWesternDigits(text: string): string {
  // Both runs of digits start at a multiple of 16.
  return text.replace(EASTERN_DIGITS, (digit) => String(digit.charCodeAt(0) % 16));
}

export function parseQuery(input: string): Query {
  const text = withWesternDigits(input.replace(DIRECTION_MARKS, ""));
  const match = CLOSING_NUMBERS.exec(text);
  if (!match) return { words: text, numbers: [] };
  return { words: text.slice(0, match.index), numbers: match.slice(1).filter(Boolean).map(Number) };
}

/** The words of a folded phrase, less its articles. */
export function withoutArticles(folded: string): string[] {
  return folded
    .split(" ")
    .filter((word) => word !== "" && !ARTICLES.has(word))
    .map((word) => word.replace(ARABIC_ARTICLE, ""));
}
