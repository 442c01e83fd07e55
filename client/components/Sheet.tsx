import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { RADIUS, SIZE, SPACING } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";
import { AppText } from "./AppText";
import { IconButton } from "./IconButton";
import { Overlay } from "./Overlay";
import { Row } from "./Row";

interface SheetProps {
  title: string;
  onClose(): void;
  children: ReactNode;
}

/** A bottom sheet, open while mounted. It fades in, so it suits reduced motion as it is. */
export function Sheet({ title, onClose, children }: SheetProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  return (
    <Overlay onClose={onClose} style={[styles.scrim, { backgroundColor: colors.scrim }]}>
      <View style={[styles.sheet, { backgroundColor: colors.card }]}>
        <Row style={styles.header}>
          <AppText role="heading" variant="subheading" style={styles.title}>
            {title}
          </AppText>
          <IconButton icon="x" look="inset" size={36} label={t("common.close")} onPress={onClose} />
        </Row>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, { paddingBottom: bottom + SPACING.lg }]}
        >
          {children}
        </ScrollView>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  scrim: { justifyContent: "flex-end" },
  sheet: {
    flexShrink: 1,
    maxHeight: "88%",
    borderTopStartRadius: RADIUS.xl,
    borderTopEndRadius: RADIUS.xl,
  },
  header: { paddingHorizontal: SPACING.xl, paddingTop: SPACING.lg, paddingBottom: SPACING.sm },
  title: { flex: 1 },
  content: { gap: SPACING.xs, paddingHorizontal: SIZE.gutter },
});
