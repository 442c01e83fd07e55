import { useEffect, type ReactElement } from "react";
import { AccessibilityInfo, StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast, { type ToastConfig } from "react-native-toast-message";
import { useStore } from "zustand";
import { RADIUS, SIZE, SPACING } from "@/constants/theme";
import { useRuntime } from "@/contexts/RuntimeContext";
import { useTheme } from "@/hooks/useTheme";
import type { Message } from "@/stores/messageStore";
import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { Row } from "./Row";
import { Touchable } from "./Touchable";

const BRIEF_MS = 3000;
const LONG_MS = 7000;

function ToastBody({ text, tone, action }: Message): ReactElement {
  const { colors } = useTheme();

  function act(): void {
    Toast.hide();
    action?.onPress();
  }

  return (
    <Row style={[styles.toast, { backgroundColor: colors.text }]}>
      <Icon name={tone === "error" ? "alert-circle" : "check-circle"} tone="card" />
      <AppText variant="small" tone="card" style={styles.text}>
        {text}
      </AppText>
      {action && (
        <Touchable aria-label={action.label} onPress={act} style={styles.action}>
          <AppText variant="smallStrong" tone="card" style={styles.actionLabel}>
            {action.label}
          </AppText>
        </Touchable>
      )}
    </Row>
  );
}

// The library keeps a hidden toast mounted, of the type "success" at first, where a screen
// reader would find it.
const CONFIG: ToastConfig = {
  success: ({ isVisible, props }) => isVisible && <ToastBody {...props} />,
};

/** Shows the message store's latest message. */
export function MessageToast(): ReactElement {
  const message = useStore(useRuntime().messages, (messages) => messages.latest);
  const { top } = useSafeAreaInsets();

  useEffect(() => {
    if (!message) return;
    const needsTime = message.action !== undefined || message.tone === "error";
    Toast.show({ props: message, visibilityTime: needsTime ? LONG_MS : BRIEF_MS });
    AccessibilityInfo.announceForAccessibility(message.text);
  }, [message]);

  // Below the header, so that the back button stays within reach.
  return <Toast config={CONFIG} topOffset={top + SIZE.header} />;
}

const styles = StyleSheet.create({
  toast: {
    alignSelf: "stretch",
    marginHorizontal: SIZE.gutter,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.md,
  },
  text: { flex: 1, paddingVertical: SPACING.lg },
  action: { justifyContent: "center" },
  actionLabel: { textDecorationLine: "underline" },
});
