import { Amiri_400Regular } from "@expo-google-fonts/amiri/400Regular";
import Feather from "@expo/vector-icons/Feather";
import { useFonts } from "expo-font";
import { useEffect, type ReactElement } from "react";
import { I18nextProvider } from "react-i18next";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";
import { CrashNotice } from "@/components/CrashNotice";
import { ErrorBoundary } from "@/components/ErrorBoundary";
import { ARABIC_FONT } from "@/constants/theme";
import { RuntimeContext } from "@/contexts/RuntimeContext";
import { useLoaded } from "@/hooks/useLoaded";
import { createI18n } from "@/i18n/createI18n";
import { Shell } from "@/navigation/Shell";
import type { Runtime } from "@/stores/runtime";

interface AppProps {
  start(): Promise<Runtime>;
  onShown?(): void;
}

export function App({ start, onShown }: AppProps): ReactElement | null {
  const runtime = useLoaded(start);
  const [hasFonts, fontError] = useFonts({ [ARABIC_FONT]: Amiri_400Regular, ...Feather.font });
  const isSettled = runtime.status !== "loading" && (hasFonts || fontError !== null);

  useEffect(() => {
    if (isSettled) onShown?.();
  }, [isSettled, onShown]);

  if (!isSettled) return null;
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      {runtime.status === "ready" ? (
        <I18nextProvider i18n={runtime.value.i18n}>
          <RuntimeContext value={runtime.value}>
            <ErrorBoundary>
              <Shell />
            </ErrorBoundary>
          </RuntimeContext>
        </I18nextProvider>
      ) : (
        <I18nextProvider i18n={createI18n()}>
          <CrashNotice onRetry={runtime.retry} />
        </I18nextProvider>
      )}
    </SafeAreaProvider>
  );
}
