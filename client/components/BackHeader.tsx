import { useNavigation } from "@react-navigation/native";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { SPACING } from "@/constants/theme";
import { AppText } from "./AppText";
import { IconButton } from "./IconButton";
import { Row } from "./Row";

interface BackHeaderProps {
  title: string;
  subtitle?: string;
  /** Buttons at the far end. */
  children?: ReactNode;
}

export function BackHeader({ title, subtitle, children }: BackHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row gap="xs" style={styles.header}>
      <IconButton
        icon="arrow-left"
        look="plain"
        size={48}
        label={t("common.back")}
        onPress={() => navigation.goBack()}
      />
      <View style={styles.titles}>
        <AppText role="heading" variant="time" maxFontSizeMultiplier={1.4}>
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="caption" tone="textSecondary" maxFontSizeMultiplier={1.4}>
            {subtitle}
          </AppText>
        )}
      </View>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({ header: { padding: SPACING.sm }, titles: { flex: 1 } });
