import { useCallback, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AdhkarUnavailable } from "@/components/adhkar/AdhkarUnavailable";
import { DhikrList } from "@/components/adhkar/DhikrList";
import { DhikrListHeader } from "@/components/adhkar/DhikrListHeader";
import { BackHeader } from "@/components/BackHeader";
import { Screen } from "@/components/Screen";
import { Spinner } from "@/components/Spinner";
import { useRuntime } from "@/contexts/RuntimeContext";
import { useLoaded } from "@/hooks/useLoaded";
import { useWhileVisible } from "@/hooks/useWhileVisible";
import type { ScreenProps } from "@/types/navigation";

export function DhikrListScreen({ route }: ScreenProps<"DhikrList">): ReactElement {
  const { t } = useTranslation();
  const { adhkar: store, device } = useRuntime();
  const { category } = route.params;
  const adhkar = useLoaded(useCallback(() => store.open(category), [store, category]));
  const title = t(`adhkar.categories.${category}`);
  useWhileVisible(device.system.keepAwake);

  if (adhkar.status !== "ready") {
    return (
      <Screen>
        <BackHeader title={title} />
        {adhkar.status === "loading" ? <Spinner /> : <AdhkarUnavailable onRetry={adhkar.retry} />}
      </Screen>
    );
  }

  return (
    <Screen>
      <DhikrListHeader title={title} adhkar={adhkar.value} />
      <DhikrList adhkar={adhkar.value} />
    </Screen>
  );
}
