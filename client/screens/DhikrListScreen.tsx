import { useCallback, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { DhikrList } from "@/components/adhkar/DhikrList";
import { DhikrListHeader } from "@/components/adhkar/DhikrListHeader";
import { BackHeader } from "@/components/BackHeader";
import { NotLoaded } from "@/components/NotLoaded";
import { Screen } from "@/components/Screen";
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
        <NotLoaded subject="adhkar" loaded={adhkar} />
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
