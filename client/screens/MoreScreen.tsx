import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Card } from "@/components/Card";
import { ChoiceCard } from "@/components/ChoiceCard";
import { IconCircle } from "@/components/IconCircle";
import { HijriAdjustmentCard } from "@/components/ramadan/HijriAdjustmentCard";
import { Screen } from "@/components/Screen";
import { ScreenScroll } from "@/components/ScreenScroll";
import { Segmented } from "@/components/Segmented";
import { SettingCard } from "@/components/SettingCard";
import { SwitchRow } from "@/components/SwitchRow";
import { TabHeader } from "@/components/TabHeader";
import { useRuntime } from "@/contexts/RuntimeContext";
import { THEMES } from "@/domain/settings";
import { useSetting } from "@/hooks/useSetting";
import { LANGUAGE_NAMES } from "@/i18n/languages";
import { LANGUAGES } from "@/types/language";

export function MoreScreen(): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { settings } = useRuntime();
  return (
    <Screen>
      <TabHeader title={t("common.tabs.more")} />
      <ScreenScroll>
        <ChoiceCard
          icon="globe"
          title={t("more.language")}
          options={LANGUAGES}
          value={useSetting("language")}
          labelOf={(language) => LANGUAGE_NAMES[language]}
          onChange={(language) => void settings.update({ language })}
        />
        <SettingCard icon="droplet" title={t("more.theme")} subtitle={t("more.themeHint")}>
          <Segmented
            options={THEMES}
            value={useSetting("theme")}
            labelOf={(theme) => t(`more.themes.${theme}`)}
            onChange={(theme) => void settings.update({ theme })}
          />
        </SettingCard>
        <SettingCard
          icon="clock"
          title={t("prayer.settings.title")}
          subtitle={t("prayer.settings.summary")}
          onPress={() => navigate("PrayerSettings")}
        />
        <SettingCard
          icon="bell"
          title={t("alerts.title")}
          subtitle={t("alerts.summary")}
          onPress={() => navigate("AlertSettings")}
        />
        <SettingCard
          icon="book-open"
          title={t("quran.settings.title")}
          subtitle={t("quran.settings.summary")}
          onPress={() => navigate("QuranSettings")}
        />
        <HijriAdjustmentCard />
        <Card>
          <SwitchRow
            title={t("more.analytics")}
            subtitle={t("more.analyticsHint")}
            leading={<IconCircle icon="bar-chart-2" />}
            isOn={useSetting("analyticsConsent") === true}
            onChange={(analyticsConsent) => void settings.update({ analyticsConsent })}
          />
        </Card>
        <SettingCard
          icon="lock"
          title={t("more.privacy.title")}
          subtitle={t("more.privacy.summary")}
          onPress={() => navigate("Privacy")}
        />
        <SettingCard
          icon="info"
          title={t("more.about.title")}
          subtitle={t("more.about.summary")}
          onPress={() => navigate("About")}
        />
      </ScreenScroll>
    </Screen>
  );
}
