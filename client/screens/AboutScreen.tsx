import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { CreditList } from "@/components/about/CreditList";
import { OutsideLink } from "@/components/about/OutsideLink";
import { AppText } from "@/components/AppText";
import { BackHeader } from "@/components/BackHeader";
import { Card } from "@/components/Card";
import { Directed } from "@/components/Directed";
import { Picture } from "@/components/pictures/Picture";
import { Screen } from "@/components/Screen";
import { ScreenScroll } from "@/components/ScreenScroll";
import { SectionLabel } from "@/components/SectionLabel";
import { SettingCard } from "@/components/SettingCard";
import { APP_NAME, VERSION } from "@/constants/release";
import { SPACING } from "@/constants/theme";
import { useRuntime } from "@/contexts/RuntimeContext";
import { CATALOG } from "@/data/catalog";
import { useSetting } from "@/hooks/useSetting";
import type { Credit } from "@/types/catalog";

const OTHER_WORKS = [
  "Amiri · The Amiri Project Authors · SIL OFL 1.1",
  "Feather · Cole Bemis · MIT",
  "Adhan · Batoul Apps · MIT",
  "World Magnetic Model 2025 · NOAA NCEI, BGS",
];

function creditsFor(...kinds: Credit["kind"][]): Credit[] {
  return CATALOG.credits.filter(({ kind }) => kinds.includes(kind));
}

export function AboutScreen(): ReactElement {
  const { t } = useTranslation();
  const { name, city, address, phone, email, website } = useRuntime().mosque;
  const language = useSetting("language");
  return (
    <Screen>
      <BackHeader title={t("more.about.title")} />
      <ScreenScroll>
        <Card style={styles.masthead}>
          <Picture name="minaret" size={80} />
          <AppText variant="heading">{APP_NAME}</AppText>
          <AppText
            tone="textSecondary"
            centered
          >{`${t("more.about.tagline")} · ${city[language]}`}</AppText>
          <AppText variant="caption" tone="textSecondary">
            {t("more.about.version", { version: VERSION })}
          </AppText>
        </Card>
        {[name, address, phone, email, website].some(Boolean) && (
          <SettingCard icon="map-pin" title={name ?? city[language]} subtitle={address}>
            <Directed direction="ltr">
              {phone !== undefined && <OutsideLink icon="phone" url={`tel:${phone}`} />}
              {email !== undefined && <OutsideLink icon="mail" url={`mailto:${email}`} />}
              {website !== undefined && <OutsideLink icon="globe" url={website} />}
            </Directed>
          </SettingCard>
        )}
        <CreditList title={t("more.about.quran")} credits={creditsFor("text", "font")} />
        <CreditList title={t("more.about.translations")} credits={creditsFor("translation")} />
        <CreditList title={t("more.about.sounds")} credits={creditsFor("recording")} />
        <SectionLabel text={t("more.about.other")} />
        <Card>
          <AppText variant="small">{t("more.about.adhkar")}</AppText>
          <AppText variant="small">{t("more.about.modelMade")}</AppText>
          <Directed direction="ltr">
            <AppText variant="caption" tone="textSecondary">
              {OTHER_WORKS.join("\n")}
            </AppText>
          </Directed>
        </Card>
      </ScreenScroll>
    </Screen>
  );
}

const styles = StyleSheet.create({ masthead: { alignItems: "center", gap: SPACING.xs } });
