import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet, View, type GestureResponderEvent } from "react-native";
import { SPACING } from "@/constants/theme";
import { withOrnament } from "@/domain/quran/ayahText";
import { useIsRecited } from "@/hooks/useListening";
import { useTheme } from "@/hooks/useTheme";
import type { AyahRow, Passage } from "@/types/quran";
import { AppText } from "../AppText";
import { Icon } from "../Icon";
import { RecitedText } from "../RecitedText";
import { Touchable } from "../Touchable";
import { TranslatedVerses } from "./TranslatedVerses";

export interface AyahTap {
  ayah: AyahRow;
  /** From the top of the window. */
  y: number;
}

interface AyahBlockProps {
  passage: Passage;
  ayah: AyahRow;
  fontSize: number;
  isBookmarked: boolean;
  isSelected: boolean;
  onTap(tap: AyahTap): void;
}

/**
 * Opens its menu when tapped anywhere. To a screen reader it is not one control, which would
 * swallow its texts: there, its top line is the button.
 */
export const AyahBlock = memo(function AyahBlock({
  passage,
  ayah,
  fontSize,
  isBookmarked,
  isSelected,
  onTap,
}: AyahBlockProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { surah, fontFamily, translation } = passage;
  const isRecited = useIsRecited(surah, ayah.number);
  const tap = ({ nativeEvent }: GestureResponderEvent): void =>
    onTap({ ayah, y: nativeEvent.pageY });

  return (
    <Pressable
      accessible={false}
      focusable={false}
      onPress={tap}
      style={({ pressed }) => [
        styles.block,
        { borderColor: colors.border },
        (pressed || isSelected) && { backgroundColor: colors.goldTint },
        isRecited && { backgroundColor: colors.primaryTint },
      ]}
    >
      <Touchable
        aria-label={t("quran.ayah", { number: ayah.number })}
        aria-selected={isRecited}
        accessibilityHint={t("quran.ayahHint")}
        onPress={tap}
        style={styles.topLine}
      >
        <AppText
          variant="captionStrong"
          tone="primary"
          tabular
        >{`${surah}:${ayah.number}`}</AppText>
        {isBookmarked && <Icon name="bookmark" size={14} tone="goldText" />}
        {isRecited && <Icon name="volume-2" size={14} tone="primary" />}
        <View style={styles.more}>
          <Icon name="more-horizontal" size={18} tone="control" />
        </View>
      </Touchable>
      <RecitedText text={withOrnament(ayah)} fontFamily={fontFamily} fontSize={fontSize} />
      {translation && ayah.translation.length > 0 && (
        <TranslatedVerses verses={ayah.translation} direction={translation.direction} />
      )}
    </Pressable>
  );
});

const styles = StyleSheet.create({
  block: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xl,
    paddingBottom: SPACING.lg,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
  topLine: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    marginBottom: -SPACING.lg,
  },
  more: { flex: 1, alignItems: "flex-end" },
});
