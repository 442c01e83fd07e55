import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { RADIUS, SPACING } from "@/constants/theme";
import { useBottomClearance } from "@/hooks/useBottomClearance";
import { useFloatingSurface } from "@/hooks/useCardSurface";
import { useTheme } from "@/hooks/useTheme";
import { AppText } from "../AppText";
import { Picture, type PictureName } from "../pictures/Picture";
import { StarPattern } from "../pictures/StarPattern";
import { Screen } from "../Screen";

const PICTURES = {
  language: "minaret",
  analytics: "privacy",
  notifications: "bell",
  exactAlarms: "clock",
  location: "place",
} satisfies Record<string, PictureName>;

export type Step = keyof typeof PICTURES;

const DISC = 124;

interface StepPageProps {
  step: Step;
  steps: readonly Step[];
  children: ReactNode;
}

export function StepPage({ step, steps, children }: StepPageProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const surface = useFloatingSurface();
  const paddingBottom = useBottomClearance();
  const position = t("onboarding.step", { number: steps.indexOf(step) + 1, total: steps.length });

  return (
    <Screen fill="primaryTint">
      <StarPattern tone="primary" />
      <ScrollView bounces={false} contentContainerStyle={styles.page}>
        <View style={[styles.sheet, surface, { paddingBottom }]}>
          <View
            style={[
              styles.disc,
              { backgroundColor: colors.card, boxShadow: `0 0 44px -6px ${colors.primary}` },
            ]}
          >
            <Picture name={PICTURES[step]} size={84} />
          </View>
          <View style={styles.words}>
            <AppText variant="label" tone="primary" centered>
              {t(`onboarding.${step}.label`)}
            </AppText>
            <AppText role="heading" variant="heading" centered maxFontSizeMultiplier={1.4}>
              {t(`onboarding.${step}.title`)}
            </AppText>
            <AppText tone="textSecondary" centered>
              {t(`onboarding.${step}.text`)}
            </AppText>
          </View>
          {children}
          <View accessible role="img" aria-label={position} style={styles.dots}>
            {steps.map((each) => (
              <View
                key={each}
                style={[
                  styles.dot,
                  each === step && styles.currentDot,
                  { backgroundColor: each === step ? colors.primary : colors.border },
                ]}
              />
            ))}
          </View>
        </View>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, justifyContent: "flex-end", paddingTop: DISC / 2 + SPACING.xxl },
  sheet: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xxl,
    borderTopStartRadius: RADIUS.xl,
    borderTopEndRadius: RADIUS.xl,
  },
  disc: {
    alignSelf: "center",
    alignItems: "center",
    justifyContent: "center",
    width: DISC,
    height: DISC,
    marginTop: -DISC / 2,
    borderRadius: RADIUS.full,
  },
  words: { gap: SPACING.sm, marginVertical: SPACING.lg },
  dots: { flexDirection: "row", alignSelf: "center", gap: 6, marginTop: SPACING.lg },
  dot: { width: 8, height: 8, borderRadius: RADIUS.full },
  currentDot: { width: 24 },
});
