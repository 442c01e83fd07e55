import type { FlashListProps, FlashListRef } from "@shopify/flash-list";
import { useCallback, useEffect, useRef, type RefObject } from "react";
import type { AyahRow } from "@/types/quran";
import { useReducedMotion } from "./useReducedMotion";

/** How long the list goes on adjusting itself after it has been placed. */
const SETTLING_MS = 500;
/** With less than this of an ayah left on screen, the reader is at the next. */
const SLIVER = 56;

interface AyahScroll {
  listProps: Pick<FlashListProps<AyahRow>, "onLoad" | "onScroll" | "onScrollBeginDrag"> & {
    ref: RefObject<FlashListRef<AyahRow> | null>;
  };
  /** Ayah 0 is the surah's heading. */
  scrollTo(ayah: number): Promise<void>;
}

function topAyah(list: FlashListRef<AyahRow>, offset: number): number {
  const index = Math.max(0, list.getFirstVisibleIndex());
  const { y = 0, height = 0 } = list.getLayout(index) ?? {};
  const isSliver = list.getFirstItemOffset() + y + height - offset < SLIVER;
  return isSliver ? index + 2 : index + 1;
}

/**
 * Tells the user's scrolling from the list's own, so that restoring a place never overwrites it.
 * Drag events alone would miss a screen reader, a keyboard or a mouse wheel.
 */
export function useAyahScroll(onUserScroll: (ayah: number) => void): AyahScroll {
  const list = useRef<FlashListRef<AyahRow>>(null);
  const isMovingItself = useRef(true);
  const settling = useRef<ReturnType<typeof setTimeout>>(undefined);
  const animated = !useReducedMotion();

  useEffect(() => () => clearTimeout(settling.current), []);

  const settle = useCallback(() => {
    clearTimeout(settling.current);
    settling.current = setTimeout(() => (isMovingItself.current = false), SETTLING_MS);
  }, []);

  const scrollTo = useCallback(
    async (ayah: number) => {
      clearTimeout(settling.current);
      isMovingItself.current = true;
      if (ayah === 0) list.current?.scrollToTop({ animated });
      else await list.current?.scrollToIndex({ index: ayah - 1, animated });
      settle();
    },
    [animated, settle],
  );

  return {
    scrollTo,
    listProps: {
      ref: list,
      onLoad: settle,
      onScrollBeginDrag: () => (isMovingItself.current = false),
      onScroll({ nativeEvent }) {
        if (isMovingItself.current || !list.current) return;
        onUserScroll(topAyah(list.current, nativeEvent.contentOffset.y));
      },
    },
  };
}
