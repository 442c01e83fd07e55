import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "./AppText";
import { IconButton } from "./IconButton";
import { Row } from "./Row";

interface MonthPagerProps {
  title: string;
  subtitle: string;
  onStep(months: number): void;
}

export function MonthPager({ title, subtitle, onStep }: MonthPagerProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Row gap="xs">
      <IconButton
        icon="chevron-left"
        look="inset"
        size={38}
        label={t("dates.previousMonth")}
        onPress={() => onStep(-1)}
      />
      <View accessible accessibilityLiveRegion="polite" style={styles.titles}>
        <AppText variant="lead" centered maxFontSizeMultiplier={1.4}>
          {title}
        </AppText>
        <AppText variant="caption" tone="textSecondary" centered maxFontSizeMultiplier={1.4}>
          {subtitle}
        </AppText>
      </View>
      <IconButton
        icon="chevron-right"
        look="inset"
        size={38}
        label={t("dates.nextMonth")}
        onPress={() => onStep(1)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ titles: { flex: 1 } });
