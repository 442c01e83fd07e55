import { isRecord } from "@/domain/records";
import type { CalendarProblem } from "@/types/calendar";
import { LANGUAGES } from "@/types/language";
import { PRAYERS, TIMES_OF_DAY } from "@/types/prayer";

const LISTS = ["days", "hijriMonths", "notices"];
const FILE_KEYS = ["version", "year", "publishedAt", ...LISTS];

/** By the key that holds the object, or the list of them. */
const KEYS_UNDER: Record<string, readonly string[]> = {
  days: ["date", ...TIMES_OF_DAY, "iqama", "jumuah"],
  iqama: PRAYERS,
  hijriMonths: ["year", "month", "start"],
  notices: ["id", "from", "until", "text"],
  text: LANGUAGES,
};

/** The app passes over keys that it doesn't know, so a misspelt one would vanish unseen. */
export function findUnknownKeys(
  value: unknown,
  known: readonly string[] = FILE_KEYS,
  path: string = "",
): CalendarProblem[] {
  if (!isRecord(value)) return [];
  return Object.entries(value).flatMap(([key, child]) => {
    const childPath = path ? `${path}.${key}` : key;
    if (!known.includes(key)) {
      return [{ path: childPath, message: `is not one of the fields ${known.join(", ")}` }];
    }
    const childKeys = KEYS_UNDER[key];
    if (!childKeys) return [];
    return Array.isArray(child)
      ? child.flatMap((item, index) => findUnknownKeys(item, childKeys, `${childPath}[${index}]`))
      : findUnknownKeys(child, childKeys, childPath);
  });
}

/** JSON keeps only the last of two "notices", as when one is pasted beside another. */
export function findRepeatedLists(text: string): CalendarProblem[] {
  return LISTS.filter((key) => text.split(new RegExp(`"${key}"\\s*:`)).length > 2).map((path) => ({
    path,
    message: "appears twice; join the two lists",
  }));
}
