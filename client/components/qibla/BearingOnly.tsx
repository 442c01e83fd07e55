import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { SPACING } from "@/constants/theme";
import { wholeDegrees } from "@/domain/qibla/angles";
import type { Qibla } from "@/domain/qibla/qibla";
import { AppText } from "../AppText";
import { Card } from "../Card";
import { Picture } from "../pictures/Picture";

/** Takes the dial's place wherever a needle would mislead. */
export function BearingOnly({ qibla }: { qibla: Qibla }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card accessible style={styles.card}>
      <Picture name="kaaba" size={112} />
      {qibla.isAtKaaba ? (
        <AppText variant="subheading" centered>
          {t("qibla.atKaaba")}
        </AppText>
      ) : (
        <>
          <AppText variant="display" tone="primary">{`${wholeDegrees(qibla.bearing)}°`}</AppText>
          <AppText variant="lead" centered>
            {t("qibla.fromNorth")}
          </AppText>
          <AppText variant="small" tone="textSecondary" centered>
            {t(qibla.isNearMagneticPole ? "qibla.nearPole" : "qibla.noCompass")}
          </AppText>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: "center", gap: SPACING.sm, padding: SPACING.xxl },
});
