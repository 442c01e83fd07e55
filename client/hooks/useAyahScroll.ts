import type { FlashListProps, FlashListRef } from "@shopify/flash-list";
import { useCallback, useEffect, useMemo, useRef, useState, type RefObject } from "react";
import type { AyahRow } from "@/types/quran";
import { useReducedMotion } from "./useReducedMotion";

/** How long the list goes on adjusting itself after it has been placed. */
const SETTLING_MS = 300;
/** With less than this of an ayah left on screen, the reader is at the next. */
const SLIVER = 56;

interface AyahScroll {
  listProps: Pick<FlashListProps<AyahRow>, "data" | "onLoad" | "onScroll" | "onScrollBeginDrag"> & {
    ref: RefObject<FlashListRef<AyahRow> | null>;
  };
  scrollTo(ayah: number): void;
}

function isAtTop(list: FlashListRef<AyahRow>, index: number): boolean {
  return Math.abs((list.getLayout(index)?.y ?? 0) - list.getAbsoluteLastScrollOffset()) < 1;
}

function topAyah(list: FlashListRef<AyahRow>, offset: number): AyahRow | undefined {
  const index = Math.max(0, list.getFirstVisibleIndex());
  const { y = 0, height = 0 } = list.getLayout(index) ?? {};
  return list.props.data?.[y + height - offset < SLIVER ? index + 1 : index];
}

/**
 * Opens a list at an ayah, and tells the user's scrolling from the list's own, so that restoring a
 * place never overwrites it. Drag events alone would miss a screen reader or a mouse wheel.
 */
export function useAyahScroll(
  ayahs: AyahRow[],
  initialAyah: number,
  onUserScroll: (ayah: number) => void,
): AyahScroll {
  const list = useRef<FlashListRef<AyahRow>>(null);
  /** The ayah that the list is taking itself to. Null while the user is in charge. */
  const destination = useRef<number | null>(initialAyah);
  const settling = useRef<ReturnType<typeof setTimeout>>(undefined);
  const isMotionReduced = useReducedMotion();

  // FlashList's initialScrollIndex goes by estimated heights and can land on another ayah. So the
  // list opens without the earlier ayahs, which are added above once it is laid out.
  const [openedAt] = useState(initialAyah);
  const [isLaidOut, setIsLaidOut] = useState(false);
  const data = useMemo(
    () => (isLaidOut ? ayahs : ayahs.slice(openedAt - 1)),
    [ayahs, isLaidOut, openedAt],
  );

  const move = useCallback(async (ayah: number, animated: boolean) => {
    clearTimeout(settling.current);
    destination.current = ayah;
    const index = Math.max(0, ayah - 1);
    await list.current?.scrollToIndex({ index, animated });
    // Rows measured on the way may have moved it.
    if (destination.current === ayah && list.current && !isAtTop(list.current, index)) {
      await list.current.scrollToIndex({ index, animated: false });
    }
    if (destination.current !== ayah) return;
    clearTimeout(settling.current);
    settling.current = setTimeout(() => (destination.current = null), SETTLING_MS);
  }, []);

  useEffect(() => {
    if (isLaidOut) void move(openedAt, false);
    return () => clearTimeout(settling.current);
  }, [isLaidOut, move, openedAt]);

  return {
    scrollTo: useCallback(
      (ayah) => {
        if (isLaidOut) void move(ayah, !isMotionReduced);
      },
      [isLaidOut, isMotionReduced, move],
    ),
    listProps: {
      ref: list,
      data,
      onLoad: () => setIsLaidOut(true),
      onScrollBeginDrag: () => (destination.current = null),
      onScroll({ nativeEvent }) {
        if (destination.current !== null || !list.current) return;
        const ayah = topAyah(list.current, nativeEvent.contentOffset.y);
        if (ayah) onUserScroll(ayah.number);
      },
    },
  };
}
