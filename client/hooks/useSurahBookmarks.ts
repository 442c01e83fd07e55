import { useMemo } from "react";
import { useStore } from "zustand";
import { useRuntime } from "@/contexts/RuntimeContext";
import type { Bookmark } from "@/services/quran/savedPlaces";
import { useInChosenRiwaya } from "./useInChosenRiwaya";

/** A surah's bookmarks, by their ayah in the chosen riwaya. */
export function useSurahBookmarks(surah: number): Map<number, Bookmark> {
  const { bookmarks } = useStore(useRuntime().quran.bookmarks);
  const inChosenRiwaya = useInChosenRiwaya();
  return useMemo(() => {
    const inSurah = bookmarks.filter((bookmark) => bookmark.surah === surah);
    return new Map(inSurah.map((bookmark) => [inChosenRiwaya(bookmark).ayah, bookmark]));
  }, [bookmarks, inChosenRiwaya, surah]);
}
