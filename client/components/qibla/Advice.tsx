import { useEffect, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import type { Guidance } from "@/domain/qibla/guidance";
import { AppText } from "../AppText";
import { Banner } from "../Banner";

/** A screen reader hears each change of advice, and the degrees only when it asks. */
export function Advice({ guidance }: { guidance: Guidance | null }): ReactElement {
  const { t } = useTranslation();
  const advice = guidance?.advice;
  const text = advice ? t(`qibla.advice.${advice}`) : "";

  useEffect(() => {
    if (text) AccessibilityInfo.announceForAccessibility(text);
  }, [text]);

  return (
    <View accessible style={styles.advice}>
      {advice === "calibrate" && <Banner icon="refresh-cw" look="warning" text={text} />}
      {advice === "holdFlat" && <Banner icon="smartphone" look="warning" text={text} />}
      {advice === "aligned" && (
        <AppText variant="heading" tone="primary" centered>
          {text}
        </AppText>
      )}
      {guidance && (advice === "turnLeft" || advice === "turnRight") && (
        <AppText variant="heading" centered tabular>{`${text} ${guidance.degreesOff}°`}</AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ advice: { minHeight: 56, justifyContent: "center" } });
