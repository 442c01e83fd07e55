import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useRuntime } from "@/contexts/RuntimeContext";
import { MAX_OFFSET_MINUTES } from "@/domain/settings";
import { clockTimeIn } from "@/domain/zonedTime";
import { useSetting } from "@/hooks/useSetting";
import { useTimetable, useToday } from "@/hooks/useTimetable";
import { formatSigned } from "@/i18n/format";
import { PRAYERS } from "@/types/prayer";
import { AppText } from "../AppText";
import { Row } from "../Row";
import { SettingCard } from "../SettingCard";
import { Stepper } from "../Stepper";

export function OffsetsCard(): ReactElement {
  const { t } = useTranslation();
  const { settings } = useRuntime();
  const offsets = useSetting("offsets");
  const timetable = useTimetable();
  const { times } = timetable.day(useToday());
  return (
    <SettingCard
      icon="sliders"
      look="gold"
      title={t("prayer.settings.offsets")}
      subtitle={t("prayer.settings.offsetsHint")}
    >
      {PRAYERS.map((prayer) => (
        <Row key={prayer} spread>
          <View accessible>
            <AppText variant="bodyStrong">{t(`prayer.names.${prayer}`)}</AppText>
            <AppText variant="small" tone="textSecondary" tabular>
              {clockTimeIn(times[prayer], timetable.timeZone)}
            </AppText>
          </View>
          <Stepper
            name={t(`prayer.names.${prayer}`)}
            value={offsets[prayer]}
            valueText={t("dates.minutes", { minutes: formatSigned(offsets[prayer]) })}
            min={-MAX_OFFSET_MINUTES}
            max={MAX_OFFSET_MINUTES}
            onChange={(minutes) =>
              void settings.update({ offsets: { ...offsets, [prayer]: minutes } })
            }
          />
        </Row>
      ))}
    </SettingCard>
  );
}
