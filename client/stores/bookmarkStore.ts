import { createStore } from "zustand/vanilla";
import { keepFirstSuccess } from "@/services/queue";
import {
  deleteBookmark,
  readBookmarks,
  writeBookmark,
  type Bookmark,
} from "@/services/quran/savedPlaces";
import type { QuranPlace } from "@/types/quran";
import type { Core } from "./core";
import type { Store } from "./store";

export interface BookmarkStore extends Store<{ bookmarks: Bookmark[] }> {
  load(): Promise<void>;
  add(place: QuranPlace): Promise<void>;
  /** Offers to undo. */
  remove(bookmark: Bookmark): Promise<void>;
}

/** The list changes only once the database has, so it never shows a bookmark that isn't saved. */
export function createBookmarkStore({ database, device, i18n, messages }: Core): BookmarkStore {
  const store = createStore<{ bookmarks: Bookmark[] }>(() => ({ bookmarks: [] }));
  const allBut = ({ id }: Bookmark): Bookmark[] =>
    store.getState().bookmarks.filter((other) => other.id !== id);

  async function keep(bookmark: Bookmark): Promise<boolean> {
    if (!(await messages.reportSave(writeBookmark(database, bookmark)))) return false;
    const bookmarks = [bookmark, ...allBut(bookmark)];
    bookmarks.sort((a, b) => b.createdAt.getTime() - a.createdAt.getTime());
    store.setState({ bookmarks });
    return true;
  }

  return {
    ...store,
    load: keepFirstSuccess(async () =>
      store.setState({ bookmarks: await readBookmarks(database) }),
    ),
    async add(place) {
      const id = `${place.riwaya}:${place.surah}:${place.ayah}`;
      if (await keep({ ...place, id, createdAt: device.clock.now() })) {
        messages.show({ text: i18n.t("quran.bookmarks.added") });
      }
    },
    async remove(bookmark) {
      if (!(await messages.reportSave(deleteBookmark(database, bookmark)))) return;
      store.setState({ bookmarks: allBut(bookmark) });
      messages.show({
        text: i18n.t("quran.bookmarks.removed"),
        action: { label: i18n.t("common.undo"), onPress: () => void keep(bookmark) },
      });
    },
  };
}
