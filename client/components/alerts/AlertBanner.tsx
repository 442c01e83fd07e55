import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { useRuntime } from "@/contexts/RuntimeContext";
import { wantsAlerts } from "@/domain/alerts/preferences";
import { Banner } from "../Banner";

/** The first thing that would keep a wanted adhan from sounding on time. */
export function AlertBanner(): ReactElement | null {
  const { t } = useTranslation();
  const { alerts } = useRuntime();
  const { allowances, hasFailed } = useStore(alerts);
  if (!useStore(alerts.preferences, wantsAlerts)) return null;

  if (allowances && allowances.notifications !== "granted") {
    const label = t(
      allowances.notifications === "denied"
        ? "common.openSettings"
        : "onboarding.notifications.allow",
    );
    const action = { label, onPress: () => void alerts.request("notifications") };
    return (
      <Banner icon="bell-off" look="warning" text={t("alerts.permissionMissing")} action={action} />
    );
  }
  if (allowances && !allowances.exactAlarms) {
    const action = {
      label: t("onboarding.exactAlarms.allow"),
      onPress: () => void alerts.request("exactAlarms"),
    };
    return <Banner icon="clock" look="warning" text={t("alerts.exactMissing")} action={action} />;
  }
  if (!hasFailed) return null;
  const action = { label: t("common.retry"), onPress: () => void alerts.reschedule() };
  return <Banner icon="alert-triangle" look="error" text={t("alerts.failed")} action={action} />;
}
