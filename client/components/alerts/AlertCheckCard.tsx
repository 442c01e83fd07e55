import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { useRuntime } from "@/contexts/RuntimeContext";
import { clockTimeIn, dateIn } from "@/domain/zonedTime";
import { useNow } from "@/hooks/useNow";
import { useTimetable } from "@/hooks/useTimetable";
import { formatShortDate } from "@/i18n/format";
import type { Allowances, PendingAlert } from "@/types/alerts";
import { Button } from "../Button";
import { Divider } from "../Divider";
import { SettingCard } from "../SettingCard";
import { CheckRow, type Check } from "./CheckRow";

export function AlertCheckCard(): ReactElement {
  const { t } = useTranslation();
  const { alerts, device } = useRuntime();
  const { timeZone } = useTimetable();
  const now = useNow("minute");
  const { allowances, pending, hasFailed } = useStore(alerts);
  const adhans = pending.filter(({ kind, fireAt }) => kind === "adhan" && fireAt > now);
  const canNotify = allowances?.notifications === "granted";

  function permission(allowance: keyof Allowances, isFine: boolean = false): Check {
    return {
      title: t(`alerts.check.${allowance}`),
      status: t(isFine ? "alerts.check.allowed" : "alerts.check.notAllowed"),
      isFine,
      onPress: isFine ? undefined : () => void alerts.request(allowance),
    };
  }

  function battery(isFine: boolean = false): Check {
    return {
      title: t("alerts.check.batteryExempt"),
      status: t(isFine ? "alerts.check.exempt" : "alerts.check.notExempt"),
      isFine,
      onPress: () => void alerts.request("batteryExempt"),
    };
  }

  function describe({ prayer, fireAt }: PendingAlert): string {
    const date = formatShortDate(t, dateIn(fireAt, timeZone));
    return [t(`prayer.names.${prayer}`), date, clockTimeIn(fireAt, timeZone)].join(" · ");
  }

  function schedule(title: string, alert: PendingAlert | undefined): Check {
    const isFine = alert !== undefined && !hasFailed;
    const status = alert ? describe(alert) : t("alerts.check.none");
    return { title, status, isFine, onPress: isFine ? undefined : () => void alerts.repair() };
  }

  const checks = [
    permission("notifications", canNotify),
    ...(device.platform === "android"
      ? [permission("exactAlarms", allowances?.exactAlarms), battery(allowances?.batteryExempt)]
      : []),
    schedule(t("alerts.check.next"), adhans[0]),
    schedule(t("alerts.check.until"), adhans.at(-1)),
  ];
  const isFine = checks.every((check) => check.isFine);

  return (
    <SettingCard
      icon="shield"
      look={isFine ? "tinted" : "warning"}
      title={t("alerts.check.title")}
      subtitle={t(isFine ? "alerts.check.fine" : "alerts.check.attention")}
    >
      <Divider />
      {checks.map((check) => (
        <CheckRow key={check.title} {...check} />
      ))}
      <Button
        label={t("alerts.check.sendTest")}
        icon="send"
        look="tinted"
        disabled={!canNotify}
        onPress={() => void alerts.sendTest()}
      />
    </SettingCard>
  );
}
