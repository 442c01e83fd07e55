import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { SIZE, SPACING } from "@/constants/theme";
import { useRuntime } from "@/contexts/RuntimeContext";
import { READING_AIDS } from "@/domain/adhkar/readingAids";
import { useAdhkarProgress } from "@/hooks/useAdhkarProgress";
import type { Dhikr } from "@/types/adhkar";
import { BackHeader } from "../BackHeader";
import { IconButton } from "../IconButton";
import { ProgressBar } from "../ProgressBar";
import { ReadingAidToggle } from "./ReadingAidToggle";

interface DhikrListHeaderProps {
  title: string;
  adhkar: readonly Dhikr[];
}

export function DhikrListHeader({ title, adhkar }: DhikrListHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { reset } = useRuntime().adhkar;
  const progress = useAdhkarProgress(adhkar);

  return (
    <>
      <BackHeader title={title} subtitle={progress.fraction > 0 ? progress.text : t("adhkar.hint")}>
        <IconButton
          icon="refresh-ccw"
          label={t("adhkar.resetAll")}
          look="plain"
          onPress={() => reset(adhkar)}
        />
      </BackHeader>
      <View style={styles.controls}>
        <View style={styles.toggles}>
          {READING_AIDS.map((aid) => (
            <ReadingAidToggle key={aid} aid={aid} />
          ))}
        </View>
        <ProgressBar fraction={progress.fraction} track="border" />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  controls: { gap: SPACING.sm, paddingHorizontal: SIZE.gutter, paddingBottom: SPACING.sm },
  toggles: { flexDirection: "row", flexWrap: "wrap", columnGap: SPACING.sm },
});
