import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "@/components/AppText";
import { BackHeader } from "@/components/BackHeader";
import { Screen } from "@/components/Screen";
import { ScreenScroll } from "@/components/ScreenScroll";
import { SettingCard } from "@/components/SettingCard";

const TOPICS = [
  { topic: "stored", icon: "smartphone" },
  { topic: "location", icon: "map-pin" },
  { topic: "requests", icon: "download-cloud" },
  { topic: "analytics", icon: "bar-chart-2" },
] as const;

export function PrivacyScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <BackHeader title={t("more.privacy.title")} />
      <ScreenScroll>
        {TOPICS.map(({ topic, icon }) => (
          <SettingCard key={topic} icon={icon} title={t(`more.privacy.${topic}.title`)}>
            <AppText variant="small" tone="textSecondary">
              {t(`more.privacy.${topic}.text`)}
            </AppText>
          </SettingCard>
        ))}
      </ScreenScroll>
    </Screen>
  );
}
