import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { SPACING } from "@/constants/theme";
import { citeHadith, citePassage } from "@/domain/adhkar/citations";
import { useSetting } from "@/hooks/useSetting";
import type { OpenDhikr } from "@/types/adhkar";
import { AppText } from "../AppText";
import { Banner } from "../Banner";
import { Chip } from "../Chip";
import { Row } from "../Row";

/** Where a dhikr comes from, and when and how it is said. */
export function DhikrHeading({ dhikr }: { dhikr: OpenDhikr }): ReactElement {
  const language = useSetting("language");
  return (
    <View style={styles.heading}>
      {dhikr.title && (
        <AppText role="heading" variant="bodyStrong">
          {dhikr.title[language]}
        </AppText>
      )}
      <Row gap="sm" spread>
        <AppText variant="caption" tone="textSecondary">
          {citeHadith(dhikr.sources, language)}
        </AppText>
        {"quran" in dhikr && (
          <Chip
            icon="book-open"
            text={citePassage(dhikr.quran, language)}
            fill="goldTint"
            ink="goldText"
          />
        )}
      </Row>
      {dhikr.note && <Banner icon="info" text={dhikr.note[language]} />}
    </View>
  );
}

const styles = StyleSheet.create({ heading: { gap: SPACING.sm } });
