import { minutesInDay } from "date-fns/constants";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { formatDate } from "@/i18n/format";
import type { CivilDate } from "@/types/time";
import { Figures } from "../Figures";
import { SeasonCard } from "./SeasonCard";

const UNITS = ["days", "hours", "minutes"] as const;

interface UntilRamadanCardProps {
  minutesLeft: number;
  firstDay: CivilDate;
}

export function UntilRamadanCard({ minutesLeft, firstDay }: UntilRamadanCardProps): ReactElement {
  const { t } = useTranslation();
  const left = {
    days: Math.floor(minutesLeft / minutesInDay),
    hours: Math.floor(minutesLeft / 60) % 24,
    minutes: minutesLeft % 60,
  };
  return (
    <SeasonCard
      title={t("ramadan.countdown")}
      subtitle={t("ramadan.firstFast", { date: formatDate(t, firstDay) })}
    >
      <Figures
        variant="title"
        figures={UNITS.map((unit) => ({
          value: left[unit],
          label: t(`dates.units.${unit}`, { count: left[unit] }),
          tone: "primary",
        }))}
      />
    </SeasonCard>
  );
}
