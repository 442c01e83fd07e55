import { z } from "zod";

const text = z.string().trim().min(1);
const positiveInteger = z.number().int().positive();

export const captionsSchema = z.record(
  z.object({ pt: text, en: text, ar: text, fr: text }).strict(),
);

export const wordingsSchema = z.record(
  z
    .object({
      arabic: text,
      transliteration: text,
      translations: z.object({ pt: text, en: text, fr: text }).strict(),
    })
    .strict(),
);

const itemSchema = z
  .object({
    id: z.string().regex(/^[a-z-]+$/),
    /** Chapter and entry in Hisn al-Muslim, such as "27.4". */
    hisn: z.string().regex(/^\d+\.\d+$/),
    title: text.optional(),
    wording: text.optional(),
    passage: z
      .object({ surah: positiveInteger.max(114), first: positiveInteger, last: positiveInteger })
      .strict()
      .optional(),
    repeat: positiveInteger,
    note: text.optional(),
    sources: z.array(z.object({ book: text, number: positiveInteger.optional() }).strict()).min(1),
  })
  .strict();

export const categorySchema = z.array(itemSchema).min(1);

export type CategoryItem = z.infer<typeof itemSchema>;
