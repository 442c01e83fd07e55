import { useCallback, useMemo } from "react";
import { useSharedValue, type SharedValue } from "react-native-reanimated";
import { useStore } from "zustand";
import { useRuntime } from "@/contexts/RuntimeContext";
import type { Guidance } from "@/domain/qibla/guidance";
import type { Qibla } from "@/domain/qibla/qibla";
import { createCompassStore } from "@/stores/compassStore";
import { useWhileVisible } from "./useWhileVisible";

interface LiveHeading {
  /** Changes with every sample, without a render. */
  heading: SharedValue<number>;
  guidance: Guidance | null;
  isUsable: boolean;
}

export function useLiveHeading(qibla: Qibla): LiveHeading {
  const { compass, system } = useRuntime().device;
  const heading = useSharedValue(0);
  const store = useMemo(
    () =>
      createCompassStore(compass, {
        onHeading: (degrees) => heading.set(degrees),
        onArrival: () => system.pulse("firm"),
      }),
    [compass, heading, system],
  );
  const canPoint = !qibla.isAtKaaba && !qibla.isNearMagneticPole;

  useWhileVisible(
    useCallback(() => (canPoint ? store.follow(qibla) : undefined), [canPoint, qibla, store]),
  );
  useWhileVisible(useCallback(() => store.forget, [store]));

  const { guidance, isAvailable } = useStore(store);
  return { heading, guidance, isUsable: canPoint && isAvailable };
}
