// Folded text is only ever compared. What the user reads is never folded.

/** The mushaf fonts draw ayah numbers on these ligatures, which would decompose into letters. */
const AYAH_ORNAMENTS = /[\uFC00-\uFD1D]/g;
const ACCENTS = /[\u0300-\u036F]/g;
/** Before a waw, a hamza is written on a waw, on a yeh or on the line, as the writer likes. */
const SEATED_HAMZA_BEFORE_WAW = /[\u0648\u064A]\u064F?\u0654(?=\u0648)/g;
/** Vowel marks, hamza, the stretching stroke and the mushaf's small signs. */
const ARABIC_MARKS = /[\u0610-\u061A\u0621\u0640\u064B-\u065F\u0670\u06D6-\u06ED\u08CA-\u08FF]/g;
const INVISIBLES = /[\u00AD\u061C\u200B-\u200F]/g;
const FRENCH_ELISION = /\b([cdjlmnst]|qu)['’](?=[aeiouhy])/g;
const APOSTROPHES = /['`‘’ʻʼʾʿ]/g;
const NOT_LETTERS = /[^\p{L}\p{M}]+/gu;

const SAME_LETTERS: Record<string, string> = {
  ß: "ss",
  œ: "oe",
  æ: "ae",
  ı: "i",
  "\u0671": "\u0627", // alef wasla
  "\u0649": "\u064A", // alef maqsura
  "\u06CC": "\u064A", // Urdu yeh
  "\u06A9": "\u0643", // Urdu kaf
  "\u0629": "\u0647", // teh marbuta
  "\u06C3": "\u0647", // Urdu teh marbuta
  "\u06C1": "\u0647", // Urdu heh
};
const LETTER_VARIANTS = new RegExp(`[${Object.keys(SAME_LETTERS).join("")}]`, "g");

/** Lower-case words with one space between them, and no accents, vowel marks or hamzas. */
export function fold(text: string): string {
  return text
    .replace(AYAH_ORNAMENTS, " ")
    .normalize("NFKD")
    .toLowerCase()
    .replace(/и\u0306/g, "й") // a letter of its own in Russian
    .replace(ACCENTS, "")
    .replace(SEATED_HAMZA_BEFORE_WAW, "")
    .replace(ARABIC_MARKS, "")
    .replace(/سموات/g, "سماوات") // both spellings of "heavens" are common
    .replace(INVISIBLES, "")
    .replace(FRENCH_ELISION, "$1 ")
    .replace(APOSTROPHES, "")
    .replace(LETTER_VARIANTS, (letter) => SAME_LETTERS[letter] ?? letter)
    .replace(NOT_LETTERS, " ")
    .trim();
}

/** Also spells out the mushaf's small alef, and reads Warsh's and Qalun's swept-back yeh. */
export function foldMushaf(text: string): string {
  return fold(
    text
      .normalize("NFD")
      .replace(/\u0649\u0670/g, "\u0649")
      .replace(/\u0648?\u0670/g, "\u0627")
      .replace(/\u06D2/g, "\u064A"),
  );
}
