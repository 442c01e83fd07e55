import { AppState } from "react-native";
import type { Lifecycle } from "@/types/device";

// iOS is "inactive" while launching and under a system prompt, when the app is still on screen.
export const lifecycle: Lifecycle = {
  isInFront: () => AppState.currentState !== "background",
  onChange(listener) {
    const subscription = AppState.addEventListener("change", (state) =>
      listener(state !== "background"),
    );
    return () => subscription.remove();
  },
};
