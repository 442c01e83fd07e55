import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Loaded } from "@/hooks/useLoaded";
import { EmptyState } from "./EmptyState";
import { Spinner } from "./Spinner";

interface NotLoadedProps {
  subject: "quran" | "adhkar";
  loaded: Loaded<unknown>;
}

/** Shows until bundled content is ready: a spinner, or a way to try again. */
export function NotLoaded({ subject, loaded }: NotLoadedProps): ReactElement {
  const { t } = useTranslation();
  if (loaded.status !== "failed") return <Spinner />;
  return (
    <EmptyState
      icon="alert-circle"
      title={t(`${subject}.failed.title`)}
      text={t(`${subject}.failed.text`)}
      action={{ label: t("common.retry"), onPress: loaded.retry }}
    />
  );
}
