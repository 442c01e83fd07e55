import { useEffect, useRef, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View, type HostInstance, type ScrollViewInstance } from "react-native";
import { SPACING } from "@/constants/theme";
import { useRuntime } from "@/contexts/RuntimeContext";
import { firstUnfinished, isFinished } from "@/domain/adhkar/progress";
import { useReducedMotion } from "@/hooks/useReducedMotion";
import { watch } from "@/stores/store";
import type { OpenDhikr } from "@/types/adhkar";
import { ScreenScroll } from "../ScreenScroll";
import { DhikrCard } from "./DhikrCard";

/** Counted from the last tap, so that taps too many fall on the finished card and no other. */
const PAUSE_BEFORE_NEXT_MS = { once: 450, repeated: 1000 };

/** Opens where the reader left off, and moves on as each dhikr is finished. */
export function DhikrList({ adhkar }: { adhkar: readonly OpenDhikr[] }): ReactElement {
  const { t } = useTranslation();
  const { adhkar: store, messages } = useRuntime();
  const isMotionReduced = useReducedMotion();
  const scroll = useRef<ScrollViewInstance>(null);
  const column = useRef<HostInstance>(null);
  const cards = useRef(new Map<string, HostInstance | null>());
  const hasOpened = useRef(false);
  const pause = useRef<ReturnType<typeof setTimeout>>(undefined);

  useEffect(() => () => clearTimeout(pause.current), []);

  useEffect(
    () =>
      watch(
        store,
        ({ counts }) => adhkar.every(({ id }) => !counts[id]),
        (wasReset) => wasReset && scroll.current?.scrollTo({ y: 0, animated: false }),
      ),
    [adhkar, store],
  );

  function showUnfinished(fromIndex: number, animated: boolean): void {
    const next = firstUnfinished(adhkar.slice(fromIndex), store.getState().counts);
    if (!next || !column.current) return;
    cards.current
      .get(next.id)
      ?.measureLayout(column.current, (_x, y) => scroll.current?.scrollTo({ y, animated }));
  }

  function resume(): void {
    if (!hasOpened.current) showUnfinished(0, false);
    hasOpened.current = true;
  }

  function count(dhikr: OpenDhikr, index: number): void {
    const reachedTarget = store.count(dhikr);
    const { counts } = store.getState();
    clearTimeout(pause.current);
    if (!isFinished(dhikr, counts)) return;
    if (firstUnfinished(adhkar, counts)) {
      const delay = PAUSE_BEFORE_NEXT_MS[dhikr.repeat === 1 ? "once" : "repeated"];
      pause.current = setTimeout(() => showUnfinished(index, !isMotionReduced), delay);
    } else if (reachedTarget) {
      messages.show({ text: t("adhkar.finished") });
    }
  }

  return (
    <ScreenScroll ref={scroll} onContentSizeChange={resume}>
      <View ref={column} style={styles.column}>
        {adhkar.map((dhikr, index) => (
          <DhikrCard
            key={dhikr.id}
            ref={(card) => void cards.current.set(dhikr.id, card)}
            dhikr={dhikr}
            onCount={() => count(dhikr, index)}
          />
        ))}
      </View>
    </ScreenScroll>
  );
}

const styles = StyleSheet.create({ column: { gap: SPACING.lg } });
