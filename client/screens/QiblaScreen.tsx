import { useMemo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useStore } from "zustand";
import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { Chip } from "@/components/Chip";
import { Figures, type Figure } from "@/components/Figures";
import { StarPattern } from "@/components/pictures/StarPattern";
import { Advice } from "@/components/qibla/Advice";
import { BearingOnly } from "@/components/qibla/BearingOnly";
import { Dial } from "@/components/qibla/Dial";
import { Row } from "@/components/Row";
import { Screen } from "@/components/Screen";
import { ScreenScroll } from "@/components/ScreenScroll";
import { TabHeader } from "@/components/TabHeader";
import { useRuntime } from "@/contexts/RuntimeContext";
import { wholeDegrees } from "@/domain/qibla/angles";
import { findQibla } from "@/domain/qibla/qibla";
import { useLiveHeading } from "@/hooks/useLiveHeading";
import { useSetting } from "@/hooks/useSetting";
import { formatNumber } from "@/i18n/format";

export function QiblaScreen(): ReactElement {
  const { t } = useTranslation();
  const { device, mosque, place } = useRuntime();
  const city = mosque.city[useSetting("language")];
  const { location, permission, isLocating } = useStore(place);
  const qibla = useMemo(
    () => findQibla(location, mosque.coordinates, device.clock.now()),
    [device, location, mosque],
  );
  const { heading, guidance, isUsable } = useLiveHeading(qibla);

  const figures: Figure[] = [
    { icon: "compass", label: t("qibla.bearing"), value: `${wholeDegrees(qibla.bearing)}°` },
    {
      icon: "map-pin",
      label: t("qibla.distance"),
      value: formatNumber(t, qibla.distanceKm, qibla.distanceKm < 10 ? 1 : 0),
    },
  ];
  if (isUsable) {
    const value = `${guidance?.heading ?? "–"}°`;
    figures.unshift({ icon: "navigation", label: t("qibla.heading"), value });
  }

  return (
    <Screen fill="primaryTint">
      <StarPattern tone="primary" />
      <TabHeader title={t("common.tabs.qibla")} />
      <ScreenScroll contentContainerStyle={styles.content}>
        <Row style={styles.place}>
          <Chip
            icon="map-pin"
            fill="card"
            ink="text"
            text={location ? t("prayer.yourLocation") : t("qibla.fromMosque", { city })}
          />
        </Row>
        {isUsable ? (
          <>
            <Dial
              heading={heading}
              bearing={qibla.bearing}
              isAligned={guidance?.advice === "aligned"}
              isReliable={guidance !== null && guidance.advice !== "calibrate"}
            />
            <Advice guidance={guidance} />
          </>
        ) : (
          <BearingOnly qibla={qibla} />
        )}
        <Card>
          <Figures variant="time" figures={qibla.isAtKaaba ? figures.slice(-1) : figures} />
        </Card>
        {!location && permission === "granted" && !isLocating && (
          <Banner icon="map-pin" look="warning" text={t("qibla.noFix")} />
        )}
        {!location && (
          <Button
            icon="crosshair"
            compact
            label={t(isLocating ? "qibla.locating" : "qibla.useLocation")}
            disabled={isLocating}
            onPress={() => void place.requestPermission()}
          />
        )}
      </ScreenScroll>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: "center" },
  place: { justifyContent: "center" },
});
