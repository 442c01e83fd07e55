import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Button } from "@/components/Button";
import { LanguageGrid } from "@/components/onboarding/LanguageGrid";
import { StepPage, type Step } from "@/components/onboarding/StepPage";
import { Row } from "@/components/Row";
import { useRuntime } from "@/contexts/RuntimeContext";

const STEPS: Record<"android" | "ios", Step[]> = {
  android: ["language", "analytics", "notifications", "exactAlarms", "location"],
  ios: ["language", "analytics", "notifications", "location"],
};

export function FirstLaunchScreen(): ReactElement {
  const { t } = useTranslation();
  const { alerts, device, place, settings } = useRuntime();
  const [step, setStep] = useState<Step>("language");
  const steps = STEPS[device.platform];

  function isNeeded(candidate: Step): boolean {
    if (candidate !== "exactAlarms") return true;
    const { allowances } = alerts.getState();
    return allowances?.notifications === "granted" && !allowances.exactAlarms;
  }

  function advance(): void {
    const next = steps.slice(steps.indexOf(step) + 1).find(isNeeded);
    if (next) setStep(next);
    else void settings.update({ onboarded: true });
  }

  function answer(analyticsConsent: boolean): void {
    void settings.update({ analyticsConsent });
    advance();
  }

  function renderControls(): ReactElement {
    if (step === "language") {
      return (
        <>
          <LanguageGrid />
          <Button label={t("onboarding.continue")} onPress={advance} />
        </>
      );
    }
    if (step === "analytics") {
      return (
        <Row>
          <Button
            label={t("onboarding.analytics.no")}
            onPress={() => answer(false)}
            style={styles.answer}
          />
          <Button
            label={t("onboarding.analytics.yes")}
            onPress={() => answer(true)}
            style={styles.answer}
          />
        </Row>
      );
    }
    const request = (): Promise<void> =>
      step === "location" ? place.requestPermission() : alerts.request(step);
    return (
      <>
        <Button
          label={t(`onboarding.${step}.allow`)}
          onPress={() => void request().finally(advance)}
        />
        <Button label={t("onboarding.notNow")} look="quiet" compact onPress={advance} />
      </>
    );
  }

  return (
    <StepPage key={step} step={step} steps={steps}>
      {renderControls()}
    </StepPage>
  );
}

const styles = StyleSheet.create({ answer: { flex: 1 } });
