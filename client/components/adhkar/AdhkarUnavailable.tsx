import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState } from "../EmptyState";

export function AdhkarUnavailable({ onRetry }: { onRetry(): void }): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="alert-circle"
      title={t("adhkar.failed.title")}
      text={t("adhkar.failed.text")}
      action={{ label: t("common.retry"), onPress: onRetry }}
    />
  );
}
