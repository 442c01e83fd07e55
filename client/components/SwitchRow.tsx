import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { RADIUS } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";
import { TitledRow, type TitledRowProps } from "./TitledRow";
import { Touchable } from "./Touchable";

interface SwitchRowProps extends Omit<TitledRowProps, "trailing"> {
  isOn: boolean;
  onChange(isOn: boolean): void;
}

/** The whole row is the switch, which makes one large target and one stop for a screen reader. */
export function SwitchRow({ isOn, onChange, ...row }: SwitchRowProps): ReactElement {
  const { colors } = useTheme();
  const track = (
    <View
      style={[
        styles.track,
        isOn && styles.on,
        { backgroundColor: isOn ? colors.primary : colors.control },
      ]}
    >
      <View
        style={[styles.thumb, { backgroundColor: isOn ? colors.onPrimary : colors.switchThumb }]}
      />
    </View>
  );
  return (
    <Touchable
      role="switch"
      aria-checked={isOn}
      aria-label={row.title}
      accessibilityHint={row.subtitle}
      onPress={() => onChange(!isOn)}
    >
      <TitledRow {...row} trailing={track} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: "row", width: 50, padding: 3, borderRadius: RADIUS.full },
  on: { justifyContent: "flex-end" },
  thumb: { width: 24, height: 24, borderRadius: RADIUS.full },
});
