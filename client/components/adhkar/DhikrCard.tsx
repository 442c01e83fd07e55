import type { ReactElement, Ref } from "react";
import { Pressable, StyleSheet, type HostInstance } from "react-native";
import { RADIUS, SPACING } from "@/constants/theme";
import { useCardSurface } from "@/hooks/useCardSurface";
import { useTheme } from "@/hooks/useTheme";
import type { OpenDhikr } from "@/types/adhkar";
import { DhikrCounter } from "./DhikrCounter";
import { DhikrHeading } from "./DhikrHeading";
import { PassageText } from "./PassageText";
import { WordingText } from "./WordingText";

interface DhikrCardProps {
  dhikr: OpenDhikr;
  onCount(): void;
  ref: Ref<HostInstance>;
}

/**
 * Counts when tapped anywhere. To a screen reader it is not one control, which would swallow its
 * texts and buttons: there, the counter's pill does the counting.
 */
export function DhikrCard({ dhikr, onCount, ref }: DhikrCardProps): ReactElement {
  const { colors } = useTheme();
  const surface = useCardSurface();
  const isQuran = "quran" in dhikr;

  return (
    <Pressable
      ref={ref}
      testID={dhikr.id}
      accessible={false}
      focusable={false}
      onPress={onCount}
      style={({ pressed }) => [
        styles.card,
        surface,
        isQuran && [styles.quran, { borderStartColor: colors.gold }],
        pressed && { backgroundColor: colors.primaryTint },
      ]}
    >
      <DhikrHeading dhikr={dhikr} />
      {isQuran ? <PassageText passage={dhikr.quran} /> : <WordingText wording={dhikr.wording} />}
      <DhikrCounter dhikr={dhikr} onCount={onCount} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, padding: SPACING.lg, borderRadius: RADIUS.lg },
  quran: { borderStartWidth: 4 },
});
