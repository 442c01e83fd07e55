import type { AyahRow, Passage, TranslatedVerse } from "@/types/quran";
import { overlap } from "./numbering";

const ARABIC_INDIC_ZERO = 0x660;

/** For the screen only: the mushaf fonts draw these digits inside the closing ornament. */
export function withOrnament({ text, number }: Pick<AyahRow, "text" | "number">): string {
  const digits = String(number).replace(/\d/g, (digit) =>
    String.fromCharCode(ARABIC_INDIC_ZERO + Number(digit)),
  );
  return `${text}\u00A0${digits}`;
}

/** Verses as one paragraph, for where their footnotes can't be opened. */
export function plainTranslation(verses: readonly TranslatedVerse[]): string {
  return verses
    .map(({ text, footnotes, incomplete }) => {
      const words = footnotes.length > 0 ? withoutMarkers(text) : text;
      return incomplete ? `${words} […]` : words;
    })
    .join(" ");
}

/** Sometimes a marker is all that parts two words. */
function withoutMarkers(text: string): string {
  return text.replace(/\s*\[\d+\](\p{L})?/gu, (_, letter?: string) => (letter ? ` ${letter}` : ""));
}

/** An ayah, its translation and its reference, without the ornament that only our fonts draw. */
export function textToCopy(passage: Passage, ayah: AyahRow, reference: string): string {
  const verses = passage.ayahs
    .flatMap((row) => row.translation)
    .filter((verse) => overlap(verse.hafs, ayah.hafs));
  const translation =
    passage.translation && `${plainTranslation(verses)} (${passage.translation.translator})`;
  return [ayah.text, translation, reference].filter(Boolean).join("\n\n");
}
