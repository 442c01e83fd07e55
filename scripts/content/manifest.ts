import { readFileSync } from "node:fs";
import { z } from "zod";
import { RIWAYAT } from "@/types/quran";
import { messageOf } from "../runCommand";

const MANIFEST_PATH = "scripts/content/manifest.json";

/** iOS plays its default tone in place of anything longer. */
const IOS_SOUND_LIMIT_SECONDS = 30;

const text = z.string().min(1);

const sourceSchema = z.strictObject({
  /** Its path under a content folder. */
  file: z.string().regex(/^([\w-]+\/)*[\w-]+\.\w+$/, "Use a plain path, such as adhan/ours.mp3"),
  sha256: z.string().regex(/^[0-9a-f]{64}$/, "Use 64 lower-case hexadecimal digits"),
  /** A file with no address is put in content/ by hand. */
  url: z.string().url().optional(),
  credit: text,
  licence: text,
  link: z.string().url().optional(),
});

const recordingSchema = z.object({
  // The id names an Android resource.
  id: z
    .string()
    .regex(/^[a-z][a-z0-9_]*$/, "Use a-z, 0-9 and _, starting with a letter")
    .refine((id) => id !== "chime", "The app's own chime has this id"),
  title: z.object({ pt: text, en: text, ar: text, fr: text }),
  fajrOnly: z.boolean(),
  clip: z
    .object({ start: z.number().min(0), end: z.number() })
    .refine(
      ({ start, end }) => end > start && end - start < IOS_SOUND_LIMIT_SECONDS,
      `A clip lasts more than 0 and less than ${IOS_SOUND_LIMIT_SECONDS} seconds`,
    ),
  source: sourceSchema,
});

const translationSchema = z.strictObject({
  id: z.string().regex(/^[a-z]{2}-[a-z]+$/, "Use language-name, such as en-sahih"),
  translator: text,
  /** It repeats one comment for each verse of a run. */
  commentary: z.boolean().optional(),
  /** A file in QuranEnc's shape. Without one, the id names a text in @ghoran/translation. */
  source: sourceSchema.optional(),
});

const manifestSchema = z.object({
  recordings: z.array(recordingSchema).refine(hasUniqueIds, "Two recordings share an id"),
  riwayat: z.array(
    z.object({ id: z.enum(RIWAYAT).exclude(["hafs"]), text: sourceSchema, font: sourceSchema }),
  ),
  ayahMap: sourceSchema,
  translations: z.array(translationSchema).refine(hasUniqueIds, "Two translations share an id"),
});

export type Source = z.infer<typeof sourceSchema>;
export type RecordingEntry = z.infer<typeof recordingSchema>;
export type TranslationEntry = z.infer<typeof translationSchema>;
export type Manifest = z.infer<typeof manifestSchema>;

export function readManifest(file: string = MANIFEST_PATH): Manifest {
  const result = manifestSchema.safeParse(readJson(file));
  if (result.success) return result.data;
  const faults = result.error.issues.map(({ path, message }) => `  ${path.join(".")}: ${message}`);
  throw new Error([`${file} is not valid:`, ...faults].join("\n"));
}

/** Every file that comes from outside npm. */
export function listSources({ recordings, riwayat, ayahMap, translations }: Manifest): Source[] {
  return [
    ...recordings.map(({ source }) => source),
    ...riwayat.flatMap((riwaya) => [riwaya.text, riwaya.font]),
    ayahMap,
    ...translations.flatMap(({ source }) => source ?? []),
  ];
}

function readJson(file: string): unknown {
  try {
    return JSON.parse(readFileSync(file, "utf8"));
  } catch (error) {
    throw new Error(`${file} can't be read: ${messageOf(error)}`);
  }
}

function hasUniqueIds(entries: { id: string }[]): boolean {
  return new Set(entries.map(({ id }) => id)).size === entries.length;
}
