import { Fragment, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { AlertBanner } from "@/components/alerts/AlertBanner";
import { AlertCheckCard } from "@/components/alerts/AlertCheckCard";
import { PrayerAlertRow } from "@/components/alerts/PrayerAlertRow";
import { BackHeader } from "@/components/BackHeader";
import { Card } from "@/components/Card";
import { Divider } from "@/components/Divider";
import { IconCircle } from "@/components/IconCircle";
import { Screen } from "@/components/Screen";
import { ScreenScroll } from "@/components/ScreenScroll";
import { Segmented } from "@/components/Segmented";
import { SettingCard } from "@/components/SettingCard";
import { SwitchRow } from "@/components/SwitchRow";
import { useRuntime } from "@/contexts/RuntimeContext";
import { REMINDER_MINUTES, wantsAlerts } from "@/domain/alerts/preferences";
import { PRAYERS } from "@/types/prayer";

export function AlertSettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const { alerts } = useRuntime();
  const preferences = useStore(alerts.preferences);
  const isOn = wantsAlerts(preferences);

  return (
    <Screen>
      <BackHeader title={t("alerts.title")} />
      <ScreenScroll>
        <AlertBanner />
        <Card>
          <SwitchRow
            title={t("alerts.prayers")}
            subtitle={t("alerts.prayersHint")}
            leading={<IconCircle icon="bell" />}
            isOn={isOn}
            onChange={alerts.enableAll}
          />
          {isOn &&
            PRAYERS.map((prayer) => (
              <Fragment key={prayer}>
                <Divider />
                <PrayerAlertRow prayer={prayer} />
              </Fragment>
            ))}
        </Card>
        <SettingCard
          icon="clock"
          look="gold"
          title={t("alerts.reminder")}
          subtitle={t("alerts.reminderHint")}
        >
          <Segmented
            options={REMINDER_MINUTES}
            value={preferences.reminderMinutes}
            labelOf={(minutes) =>
              minutes === 0 ? t("alerts.reminderOff") : t("dates.minutes", { minutes })
            }
            onChange={(reminderMinutes) => void alerts.preferences.update({ reminderMinutes })}
          />
        </SettingCard>
        <AlertCheckCard />
      </ScreenScroll>
    </Screen>
  );
}
