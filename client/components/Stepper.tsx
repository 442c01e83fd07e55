import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { AppText } from "./AppText";
import { IconButton } from "./IconButton";
import { Row } from "./Row";

interface StepperProps {
  /** What is being changed, for screen readers. */
  name: string;
  value: number;
  valueText: string;
  min: number;
  max: number;
  step?: number;
  onChange(value: number): void;
}

export function Stepper({
  name,
  value,
  valueText,
  min,
  max,
  step = 1,
  onChange,
}: StepperProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Row gap="xs">
      <IconButton
        icon="minus"
        size={36}
        label={t("common.decrease", { name })}
        disabled={value <= min}
        onPress={() => onChange(Math.max(min, value - step))}
      />
      <AppText
        variant="smallStrong"
        centered
        tabular
        accessibilityLiveRegion="polite"
        style={styles.value}
      >
        {valueText}
      </AppText>
      <IconButton
        icon="plus"
        size={36}
        label={t("common.increase", { name })}
        disabled={value >= max}
        onPress={() => onChange(Math.min(max, value + step))}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ value: { minWidth: 56 } });
