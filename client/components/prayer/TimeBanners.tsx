import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { useRuntime } from "@/contexts/RuntimeContext";
import { clockTimeIn } from "@/domain/zonedTime";
import { useLastUpdate } from "@/hooks/useLastUpdate";
import { useSetting } from "@/hooks/useSetting";
import { useSource } from "@/hooks/useSource";
import { useTimetable } from "@/hooks/useTimetable";
import type { DayTimes } from "@/types/prayer";
import { Banner } from "../Banner";

function PlaceBanner({ now }: { now: Date }): ReactElement | null {
  const { t } = useTranslation();
  const { mosque, phone } = useRuntime();
  const city = mosque.city[useSetting("language")];
  const { followsPhone, timeZone } = useTimetable();
  const { isAway, choose } = useSource();
  const phoneTimeZone = useStore(phone, (state) => state.timeZone);

  if (followsPhone) {
    const action = { label: t("prayer.keepMosqueTimes"), onPress: () => choose("official") };
    return <Banner icon="map-pin" text={t("prayer.away", { city })} action={action} />;
  }
  if (isAway) {
    const action = { label: t("prayer.useLocalTimes"), onPress: () => choose("calculated") };
    return (
      <Banner
        icon="map-pin"
        look="warning"
        text={t("prayer.awayKeeping", { city })}
        action={action}
      />
    );
  }
  if (clockTimeIn(now, timeZone) === clockTimeIn(now, phoneTimeZone)) return null;
  return <Banner icon="globe" text={t("prayer.otherZone", { city })} />;
}

/** Whatever the user should know about the times shown. */
export function TimeBanners({ day, now }: { day: DayTimes; now: Date }): ReactElement {
  const { t } = useTranslation();
  const update = useLastUpdate();
  return (
    <>
      <PlaceBanner now={now} />
      {update?.isStale && <Banner icon="cloud-off" look="warning" text={update.text} />}
      {day.isPolarEstimate && <Banner icon="info" look="warning" text={t("prayer.polar")} />}
    </>
  );
}
