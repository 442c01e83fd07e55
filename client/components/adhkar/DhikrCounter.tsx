import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { RADIUS, SPACING } from "@/constants/theme";
import { useRuntime } from "@/contexts/RuntimeContext";
import { timesSaid } from "@/domain/adhkar/progress";
import { useTheme } from "@/hooks/useTheme";
import type { Dhikr } from "@/types/adhkar";
import { AppText } from "../AppText";
import { Directed } from "../Directed";
import { Icon } from "../Icon";
import { IconButton } from "../IconButton";
import { ProgressBar } from "../ProgressBar";
import { Row } from "../Row";
import { Touchable } from "../Touchable";

interface DhikrCounterProps {
  dhikr: Dhikr;
  onCount(): void;
}

/** The only part of a card that a tap renders again. */
export function DhikrCounter({ dhikr, onCount }: DhikrCounterProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const store = useRuntime().adhkar;
  const said = useStore(store, ({ counts }) => timesSaid(dhikr, counts));
  const { repeat } = dhikr;
  const isFinished = said === repeat;

  return (
    <Row>
      {/* Never disabled or hidden: a tap there would count, and the next would reset. */}
      <IconButton
        icon="rotate-ccw"
        look="inset"
        size={36}
        label={t("adhkar.reset")}
        onPress={() => store.reset([dhikr])}
      />
      <View style={styles.progress}>{repeat > 1 && <ProgressBar fraction={said / repeat} />}</View>
      <Touchable
        aria-label={t("adhkar.count", { said, repeat })}
        onPress={onCount}
        style={[styles.pill, { backgroundColor: isFinished ? colors.primaryTint : colors.primary }]}
      >
        {isFinished && <Icon name="check" size={18} tone="primary" />}
        <Directed direction="ltr">
          <AppText
            variant="lead"
            tone={isFinished ? "primary" : "onPrimary"}
            tabular
          >{`${said} / ${repeat}`}</AppText>
        </Directed>
      </Touchable>
    </Row>
  );
}

const styles = StyleSheet.create({
  progress: { flex: 1 },
  pill: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.xs,
    paddingHorizontal: SPACING.xl,
    borderRadius: RADIUS.full,
  },
});
