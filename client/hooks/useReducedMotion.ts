import { useEffect, useState } from "react";
import { AccessibilityInfo } from "react-native";

/** Reanimated has the same hook, but importing it would load that library at start-up. */
export function useReducedMotion(): boolean {
  const [isReduced, setIsReduced] = useState(false);

  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then((isOn) => isOn && setIsReduced(true));
    const subscription = AccessibilityInfo.addEventListener("reduceMotionChanged", setIsReduced);
    return () => subscription.remove();
  }, []);

  return isReduced;
}
