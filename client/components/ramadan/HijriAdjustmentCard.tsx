import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useRuntime } from "@/contexts/RuntimeContext";
import { MAX_HIJRI_ADJUSTMENT } from "@/domain/settings";
import { useSetting } from "@/hooks/useSetting";
import { useTimetable, useToday } from "@/hooks/useTimetable";
import { formatHijriDate, formatSigned } from "@/i18n/format";
import { AppText } from "../AppText";
import { Row } from "../Row";
import { SettingCard } from "../SettingCard";
import { Stepper } from "../Stepper";

export function HijriAdjustmentCard(): ReactElement {
  const { t } = useTranslation();
  const { settings } = useRuntime();
  const days = useSetting("hijriAdjust");
  const today = useTimetable().hijri.dateOf(useToday());
  return (
    <SettingCard
      icon="moon"
      look="gold"
      title={t("more.hijri")}
      subtitle={formatHijriDate(t, today)}
    >
      <Row spread>
        <AppText>{t("more.hijriDays")}</AppText>
        <Stepper
          name={t("more.hijri")}
          value={days}
          valueText={formatSigned(days)}
          min={-MAX_HIJRI_ADJUSTMENT}
          max={MAX_HIJRI_ADJUSTMENT}
          onChange={(hijriAdjust) => void settings.update({ hijriAdjust })}
        />
      </Row>
      <AppText variant="caption" tone="textSecondary">
        {t("more.hijriHint")}
      </AppText>
    </SettingCard>
  );
}
