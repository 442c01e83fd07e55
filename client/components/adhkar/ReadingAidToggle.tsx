import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { RADIUS, SPACING } from "@/constants/theme";
import { useRuntime } from "@/contexts/RuntimeContext";
import type { ReadingAid } from "@/domain/adhkar/readingAids";
import { useCardSurface } from "@/hooks/useCardSurface";
import { useReadingAid } from "@/hooks/useReadingAid";
import { AppText } from "../AppText";
import { Icon } from "../Icon";
import { Row } from "../Row";
import { Touchable } from "../Touchable";

export function ReadingAidToggle({ aid }: { aid: ReadingAid }): ReactElement {
  const { t } = useTranslation();
  const { readingAids } = useRuntime().adhkar;
  const isShown = useReadingAid(aid);
  const surface = useCardSurface(isShown ? "primary" : "card");
  const ink = isShown ? "onPrimary" : "textSecondary";
  const label = t(`adhkar.${aid}`);

  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isShown}
      onPress={() => void readingAids.update({ [aid]: !isShown })}
      style={styles.target}
    >
      <Row gap="xs" style={[styles.pill, surface]}>
        <Icon name={isShown ? "eye" : "eye-off"} size={14} tone={ink} />
        <AppText variant="smallStrong" tone={ink} maxFontSizeMultiplier={1.4}>
          {label}
        </AppText>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: "center" },
  pill: { minHeight: 34, paddingHorizontal: SPACING.md, borderRadius: RADIUS.full },
});
