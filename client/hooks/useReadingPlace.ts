import { useCallback, useRef, useState } from "react";
import { useRuntime } from "@/contexts/RuntimeContext";
import type { StackRoutes } from "@/types/navigation";
import type { QuranPlace } from "@/types/quran";
import { useInChosenRiwaya } from "./useInChosenRiwaya";
import { useQuranChoice } from "./useQuranChoice";
import { useWhileVisible } from "./useWhileVisible";

const SCROLL_STOP_MS = 300;

interface ReadingPlace {
  /** In the chosen riwaya. */
  ayah: number;
  moveTo(ayah: number): void;
}

/** Where the user is in a surah. Saved when they stop moving, leave, or put the app away. */
export function useReadingPlace({ surah, ayah: openedAt }: StackRoutes["Reader"]): ReadingPlace {
  const { progress } = useRuntime().quran;
  const riwaya = useQuranChoice("riwaya");
  const [place, setPlace] = useState<QuranPlace>({ riwaya, surah, ayah: openedAt ?? 1 });
  // A glance at a surah's opening must not cost the place already reached in it.
  const reached = progress.getState().places.find((saved) => saved.surah === surah);
  const toSave = useRef(openedAt === undefined && reached ? reached : place);
  const stillness = useRef<ReturnType<typeof setTimeout>>(undefined);

  const save = useCallback(() => {
    clearTimeout(stillness.current);
    progress.save(toSave.current);
  }, [progress]);

  useWhileVisible(
    useCallback(() => {
      stillness.current = setTimeout(save, SCROLL_STOP_MS);
      return save;
    }, [save]),
  );

  const moveTo = useCallback(
    (ayah: number) => {
      const next = { riwaya, surah, ayah };
      toSave.current = next;
      setPlace((last) => (last.ayah === ayah && last.riwaya === riwaya ? last : next));
      clearTimeout(stillness.current);
      stillness.current = setTimeout(save, SCROLL_STOP_MS);
    },
    [riwaya, save, surah],
  );

  return { ayah: useInChosenRiwaya()(place).ayah, moveTo };
}
