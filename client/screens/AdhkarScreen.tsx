import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { CategoryCard } from "@/components/adhkar/CategoryCard";
import { AppText } from "@/components/AppText";
import { NotLoaded } from "@/components/NotLoaded";
import { Screen } from "@/components/Screen";
import { ScreenScroll } from "@/components/ScreenScroll";
import { TabHeader } from "@/components/TabHeader";
import { SPACING } from "@/constants/theme";
import { useRuntime } from "@/contexts/RuntimeContext";
import { suggestCategory } from "@/domain/adhkar/suggestion";
import { useLoaded } from "@/hooks/useLoaded";
import { useNow } from "@/hooks/useNow";
import { useTimetable } from "@/hooks/useTimetable";
import { DHIKR_CATEGORIES } from "@/types/adhkar";

export function AdhkarScreen(): ReactElement {
  const { t } = useTranslation();
  const adhkar = useLoaded(useRuntime().adhkar.load);
  const suggested = suggestCategory(useTimetable(), useNow("minute"));

  return (
    <Screen>
      <TabHeader title={t("common.tabs.adhkar")} />
      {adhkar.status !== "ready" && <NotLoaded subject="adhkar" loaded={adhkar} />}
      {adhkar.status === "ready" && (
        <ScreenScroll>
          <View style={styles.grid}>
            {DHIKR_CATEGORIES.map((category) => (
              <CategoryCard
                key={category}
                category={category}
                adhkar={adhkar.value[category]}
                suitsTheHour={category === suggested}
              />
            ))}
          </View>
          <AppText variant="caption" tone="textSecondary" centered>
            {t("adhkar.dailyReset")}
          </AppText>
        </ScreenScroll>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.lg, paddingVertical: SPACING.xs },
});
