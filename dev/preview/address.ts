import { z } from "zod";
import { THEMES, type Settings } from "@/domain/settings";
import { LANGUAGES } from "@/types/language";
import { SOURCES } from "@/types/prayer";

const flag = z.enum(["0", "1"]).transform((value) => value === "1");
const permission = z.enum(["granted", "askable", "denied"]);

export const coordinatesSchema = z
  .string()
  .transform((text) => text.split(",").map(parseFloat))
  .pipe(z.tuple([z.number().min(-90).max(90), z.number().min(-180).max(180)]))
  .transform(([latitude, longitude]) => ({ latitude, longitude }));

function isTimeZone(timeZone: string): boolean {
  try {
    return Boolean(new Intl.DateTimeFormat("en", { timeZone }));
  } catch {
    return false;
  }
}

const addressSchema = z
  .object({
    onboarded: flag,
    lang: z.enum(LANGUAGES),
    theme: z.enum(THEMES),
    source: z.enum(SOURCES),
    now: z.coerce.date(),
    at: coordinatesSchema,
    zone: z.string().refine(isTimeZone, "Expected a zone such as Europe/Lisbon"),
    platform: z.enum(["android", "ios"]),
    online: flag,
    compass: flag,
    heading: z.coerce.number(),
    interference: z.coerce.number(),
    location: permission,
    notifications: permission,
  })
  .partial();

export type Address = z.infer<typeof addressSchema>;

/** What the page's address asks of the preview. Throws on a value that it can't use. */
export function readAddress(search: string): Address {
  const result = addressSchema.safeParse(Object.fromEntries(new URLSearchParams(search)));
  if (result.success) return result.data;
  throw new Error(
    result.error.issues.map(({ path, message }) => `${path[0]}: ${message}`).join("\n"),
  );
}

export function withoutBlanks<Values extends object>(values: Values): Partial<Values> {
  return Object.fromEntries(
    Object.entries(values).filter(([, value]) => value !== undefined),
  ) as Partial<Values>;
}

export function settingsIn({ onboarded, lang, theme, source }: Address): Partial<Settings> {
  return withoutBlanks({ onboarded, language: lang, theme, source });
}
