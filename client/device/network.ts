import NetInfo from "@react-native-community/netinfo";
import type { Network } from "@/types/device";

export function createNetwork(): Network {
  // Left on, NetInfo polls a Google address every minute on iOS.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    onChange: (listener) =>
      NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
  };
}
