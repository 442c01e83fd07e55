import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState } from "./EmptyState";
import { Screen } from "./Screen";

export function CrashNotice({ onRetry }: { onRetry(): void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <EmptyState
        icon="alert-triangle"
        title={t("common.crash.title")}
        text={t("common.crash.text")}
        action={{ label: t("common.retry"), onPress: onRetry }}
      />
    </Screen>
  );
}
