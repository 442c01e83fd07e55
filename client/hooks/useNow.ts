import { useCallback, useState } from "react";
import { useRuntime } from "@/contexts/RuntimeContext";
import { useWhileVisible } from "./useWhileVisible";

const STEP_MS = { second: 1000, minute: 60_000 };

/** The time, renewed as each second or minute turns, while the screen is visible. */
export function useNow(step: keyof typeof STEP_MS): Date {
  const { clock } = useRuntime().device;
  const [now, setNow] = useState(clock.now);

  useWhileVisible(
    useCallback(() => {
      let timer: ReturnType<typeof setTimeout>;
      function tick(): void {
        const time = clock.now();
        setNow(time);
        timer = setTimeout(tick, STEP_MS[step] - (time.getTime() % STEP_MS[step]));
      }
      tick();
      return () => clearTimeout(timer);
    }, [clock, step]),
  );

  return now;
}
