import type { TFunction } from "i18next";
import { createStore } from "zustand/vanilla";
import type { Store } from "./store";

export interface Message {
  text: string;
  tone?: "info" | "error";
  action?: { label: string; onPress(): void };
}

/** Short messages, shown as a toast. */
export interface MessageStore extends Store<{ latest: Message | null }> {
  show(message: Message): void;
  /** Tells the user if the write fails, and resolves to whether it succeeded. */
  reportSave(write: Promise<unknown>): Promise<boolean>;
}

export function createMessageStore(t: TFunction): MessageStore {
  const store = createStore<{ latest: Message | null }>(() => ({ latest: null }));
  const show = (message: Message): void => store.setState({ latest: message });

  async function reportSave(write: Promise<unknown>): Promise<boolean> {
    try {
      await write;
      return true;
    } catch {
      show({ text: t("common.saveFailed"), tone: "error" });
      return false;
    }
  }

  return { ...store, show, reportSave };
}
