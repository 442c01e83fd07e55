import type { ReactElement, ReactNode } from "react";
import { KeyboardAvoidingView, Modal, Pressable, StyleSheet, type ViewProps } from "react-native";
import { useTheme } from "@/hooks/useTheme";
import { Directed } from "./Directed";

interface OverlayProps {
  onClose(): void;
  style: ViewProps["style"];
  children: ReactNode;
}

/** Covers the app while mounted. Android's back button and a tap outside its content close it. */
export function Overlay({ onClose, style, children }: OverlayProps): ReactElement {
  const { direction } = useTheme();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      {/* A Modal doesn't inherit the app's direction. */}
      <Directed direction={direction} onAccessibilityEscape={onClose} style={styles.fill}>
        <KeyboardAvoidingView behavior="padding" style={[styles.fill, style]}>
          <Pressable
            aria-hidden
            accessible={false}
            onPress={onClose}
            style={StyleSheet.absoluteFill}
          />
          {children}
        </KeyboardAvoidingView>
      </Directed>
    </Modal>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
