import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { RADIUS, SPACING } from "@/constants/theme";
import { useAdhkarProgress } from "@/hooks/useAdhkarProgress";
import { useCardSurface } from "@/hooks/useCardSurface";
import { useTheme } from "@/hooks/useTheme";
import type { Dhikr, DhikrCategory } from "@/types/adhkar";
import { AppText } from "../AppText";
import { Chip } from "../Chip";
import { Icon } from "../Icon";
import { Picture } from "../pictures/Picture";
import { ProgressBar } from "../ProgressBar";
import { Row } from "../Row";
import { Touchable } from "../Touchable";

/** Beyond this text size, a title no longer fits half a screen. */
const TWO_COLUMN_FONT_SCALE = 1.35;

interface CategoryCardProps {
  category: DhikrCategory;
  adhkar: readonly Dhikr[];
  suitsTheHour: boolean;
}

export function CategoryCard({ category, adhkar, suitsTheHour }: CategoryCardProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const { fontScale } = useWindowDimensions();
  const surface = useCardSurface();
  const progress = useAdhkarProgress(adhkar);
  const title = t(`adhkar.categories.${category}`);

  return (
    <Touchable
      aria-label={[title, progress.text, ...(suitsTheHour ? [t("adhkar.now")] : [])].join(", ")}
      onPress={() => navigation.navigate("DhikrList", { category })}
      style={[styles.card, surface, fontScale > TWO_COLUMN_FONT_SCALE && styles.wide]}
    >
      {suitsTheHour && (
        <View style={[styles.mark, { borderColor: colors.primary }]}>
          <View style={styles.badge}>
            <Chip icon="clock" text={t("adhkar.now")} fill="primary" ink="onPrimary" />
          </View>
        </View>
      )}
      <Picture name={category} size={76} />
      <AppText variant="bodyStrong" centered style={styles.title}>
        {title}
      </AppText>
      <ProgressBar fraction={progress.fraction} />
      <Row gap="xs">
        {progress.fraction === 1 && <Icon name="check-circle" size={14} tone="primary" />}
        <AppText variant="caption" tone="textSecondary" centered tabular style={styles.progress}>
          {progress.text}
        </AppText>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexBasis: "40%",
    flexGrow: 1,
    alignItems: "center",
    gap: SPACING.sm,
    padding: SPACING.lg,
    paddingTop: SPACING.xxl,
    borderRadius: RADIUS.lg,
  },
  wide: { flexBasis: "100%", paddingTop: SPACING.xxxl },
  mark: {
    position: "absolute",
    inset: 0,
    alignItems: "center",
    borderWidth: 2,
    borderRadius: RADIUS.lg,
  },
  badge: { marginTop: -SPACING.md },
  title: { flexGrow: 1 },
  progress: { flexShrink: 1 },
});
