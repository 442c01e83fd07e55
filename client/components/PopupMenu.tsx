import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { RADIUS, SIZE, SPACING } from "@/constants/theme";
import { useFloatingSurface } from "@/hooks/useCardSurface";
import { useTheme } from "@/hooks/useTheme";
import { AppText } from "./AppText";
import type { Action } from "./Button";
import { Icon, type IconName } from "./Icon";
import { Overlay } from "./Overlay";
import { Touchable } from "./Touchable";

interface PopupMenuProps {
  title: string;
  /** Where the finger was. The menu opens there, or as near as it fits. */
  y: number;
  items: (Action & { icon: IconName })[];
  onClose(): void;
}

export function PopupMenu({ title, y, items, onClose }: PopupMenuProps): ReactElement {
  const { colors } = useTheme();
  const { top, bottom } = useSafeAreaInsets();
  const surface = useFloatingSurface();

  function choose({ onPress }: Action): void {
    onClose();
    onPress();
  }

  return (
    <Overlay onClose={onClose} style={styles.overlay}>
      <View style={[styles.spacer, { height: y, minHeight: top }]} />
      <View
        style={[
          surface,
          styles.menu,
          { marginBottom: bottom + SPACING.lg, borderColor: colors.border },
        ]}
      >
        <AppText role="heading" variant="captionStrong" tone="textSecondary" style={styles.title}>
          {title}
        </AppText>
        {items.map((item) => (
          <Touchable
            key={item.label}
            aria-label={item.label}
            onPress={() => choose(item)}
            style={[styles.item, { borderColor: colors.border }]}
          >
            <Icon name={item.icon} tone="primary" />
            <AppText variant="bodyStrong" style={styles.label}>
              {item.label}
            </AppText>
          </Touchable>
        ))}
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  overlay: { alignItems: "center" },
  spacer: { flexShrink: 1 },
  menu: {
    minWidth: 230,
    maxWidth: "90%",
    paddingHorizontal: SPACING.lg,
    borderWidth: 1,
    borderRadius: RADIUS.md,
  },
  title: { paddingVertical: SPACING.md },
  item: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    minHeight: SIZE.button,
    borderTopWidth: 1,
  },
  label: { flexShrink: 1 },
});
