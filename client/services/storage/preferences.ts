import { z } from "zod";
import { parseJson } from "@/domain/json";
import type { Database } from "@/types/storage";

/** Small JSON values, one row each under "section.name", so that a bad one spoils no other. */
export interface Preferences {
  /** As stored when the app started. */
  read(section: string): Record<string, unknown>;
  write(section: string, values: object): Promise<void>;
}

const rowSchema = z.object({ key: z.coerce.string(), value: z.coerce.string() });

export async function loadPreferences(database: Database): Promise<Preferences> {
  const rows = z.array(rowSchema).parse(await database.all("SELECT key, value FROM preferences"));

  return {
    read(section) {
      const prefix = `${section}.`;
      const entries = rows
        .filter(({ key }) => key.startsWith(prefix))
        .map(({ key, value }) => [key.slice(prefix.length), parseJson(value)]);
      return Object.fromEntries(entries);
    },

    async write(section, values) {
      const entries = Object.entries(values);
      if (entries.length === 0) return;
      // One statement, so that the values are saved together or not at all.
      await database.run(
        `INSERT OR REPLACE INTO preferences (key, value) VALUES ${entries.map(() => "(?, ?)").join()}`,
        entries.flatMap(([name, value]) => [`${section}.${name}`, JSON.stringify(value)]),
      );
    },
  };
}
