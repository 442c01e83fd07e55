import type { z } from "zod";
import { createStore } from "zustand/vanilla";
import type { Preferences } from "@/services/storage/preferences";
import type { MessageStore } from "./messageStore";
import type { Store } from "./store";

export interface PreferenceStore<Values> extends Store<Values> {
  /** Applies at once. Resolves to false, after telling the user, if it could not be saved. */
  update(changes: Partial<Values>): Promise<boolean>;
}

/** Every field of the schema needs a `.catch` with its default. */
export function createPreferenceStore<Values extends object>(
  section: string,
  schema: z.ZodType<Values, z.ZodTypeDef, unknown>,
  { preferences, messages }: { preferences: Preferences; messages: MessageStore },
): PreferenceStore<Values> {
  const store = createStore<Values>(() => schema.parse(preferences.read(section)));
  // Changes stay here until written, so that the next save carries any that failed.
  let unsaved: Partial<Values> = {};

  async function update(changes: Partial<Values>): Promise<boolean> {
    const batch = { ...unsaved, ...changes };
    unsaved = batch;
    const saving = messages.reportSave(preferences.write(section, batch));
    store.setState(changes);

    const isSaved = await saving;
    if (isSaved && unsaved === batch) unsaved = {};
    return isSaved;
  }

  return { ...store, update };
}
