import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { IconCircle, type IconCircleProps } from "./IconCircle";
import { Touchable } from "./Touchable";

interface IconButtonProps extends IconCircleProps {
  label: string;
  onPress(): void;
  disabled?: boolean;
}

export function IconButton({ label, onPress, disabled, ...circle }: IconButtonProps): ReactElement {
  return (
    <Touchable aria-label={label} onPress={onPress} disabled={disabled} style={styles.button}>
      <IconCircle {...circle} />
    </Touchable>
  );
}

const styles = StyleSheet.create({ button: { alignItems: "center", justifyContent: "center" } });
