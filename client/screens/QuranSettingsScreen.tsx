import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { BackHeader } from "@/components/BackHeader";
import { ChoiceCard } from "@/components/ChoiceCard";
import { TextSizeCard } from "@/components/quran/TextSizeCard";
import { ReciterCard } from "@/components/recitation/ReciterCard";
import { Screen } from "@/components/Screen";
import { ScreenScroll } from "@/components/ScreenScroll";
import { SettingCard } from "@/components/SettingCard";
import { useRuntime } from "@/contexts/RuntimeContext";
import { CATALOG } from "@/data/catalog";
import { orderTranslations } from "@/domain/quran/translations";
import { useSetting } from "@/hooks/useSetting";
import type { ScreenProps } from "@/types/navigation";

export function QuranSettingsScreen({ navigation }: ScreenProps<"QuranSettings">): ReactElement {
  const { t } = useTranslation();
  const { quran } = useRuntime();
  const language = useSetting("language");
  const { riwaya, translationId } = useStore(quran);
  return (
    <Screen>
      <BackHeader title={t("quran.settings.title")} />
      <ScreenScroll>
        <TextSizeCard />
        <ChoiceCard
          icon="book-open"
          title={t("quran.settings.riwaya")}
          options={CATALOG.riwayat}
          value={riwaya}
          labelOf={(option) => t(`quran.riwayat.${option}`)}
          detailOf={(option) => t(`quran.chains.${option}`)}
          onChange={(option) => quran.choose({ riwaya: option })}
        />
        <ChoiceCard
          icon="globe"
          title={t("quran.settings.translation")}
          options={[null, ...orderTranslations(CATALOG.translations, language)]}
          value={CATALOG.translations.find(({ id }) => id === translationId) ?? null}
          labelOf={(option) => option?.translator ?? t("quran.settings.noTranslation")}
          detailOf={(option) => option?.languageName[language]}
          onChange={(option) => quran.choose({ translationId: option?.id ?? null })}
        />
        <ReciterCard />
        <SettingCard
          icon="download"
          title={t("recitation.downloads.title")}
          subtitle={t("recitation.downloads.summary")}
          onPress={() => navigation.navigate("Downloads")}
        />
      </ScreenScroll>
    </Screen>
  );
}
