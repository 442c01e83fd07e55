import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { BackHeader } from "@/components/BackHeader";
import { Banner } from "@/components/Banner";
import { ChoiceCard } from "@/components/ChoiceCard";
import { OffsetsCard } from "@/components/prayer/OffsetsCard";
import { Screen } from "@/components/Screen";
import { ScreenScroll } from "@/components/ScreenScroll";
import { Segmented } from "@/components/Segmented";
import { SettingCard } from "@/components/SettingCard";
import { useRuntime } from "@/contexts/RuntimeContext";
import { useSetting } from "@/hooks/useSetting";
import { useSource } from "@/hooks/useSource";
import { MADHABS, METHODS, SOURCES } from "@/types/prayer";

export function PrayerSettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const { settings } = useRuntime();
  const { source, choose } = useSource();
  return (
    <Screen>
      <BackHeader title={t("prayer.settings.title")} />
      <ScreenScroll>
        <SettingCard
          icon="calendar"
          title={t("prayer.settings.source")}
          subtitle={t(`prayer.settings.sourceHints.${source}`)}
        >
          <Segmented
            options={SOURCES}
            value={source}
            labelOf={(option) => t(`prayer.settings.sources.${option}`)}
            onChange={choose}
          />
        </SettingCard>
        {source === "official" && (
          <Banner icon="info" text={t("prayer.settings.onlyWhenCalculated")} />
        )}
        <ChoiceCard
          icon="sun"
          title={t("prayer.settings.method")}
          options={METHODS}
          value={useSetting("method")}
          labelOf={(method) => t(`prayer.methods.${method}`)}
          onChange={(method) => void settings.update({ method })}
        />
        <SettingCard
          icon="book"
          title={t("prayer.settings.madhab")}
          subtitle={t("prayer.settings.madhabHint")}
        >
          <Segmented
            options={MADHABS}
            value={useSetting("madhab")}
            labelOf={(madhab) => t(`prayer.settings.madhabs.${madhab}`)}
            onChange={(madhab) => void settings.update({ madhab })}
          />
        </SettingCard>
        <OffsetsCard />
      </ScreenScroll>
    </Screen>
  );
}
