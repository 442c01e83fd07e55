import { Fragment, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { SPACING, type Tone, type TYPOGRAPHY } from "@/constants/theme";
import { AppText } from "./AppText";
import { Divider } from "./Divider";
import { Icon, type IconName } from "./Icon";

export interface Figure {
  value: string | number;
  label: string;
  icon?: IconName;
  tone?: Tone;
}

interface FiguresProps {
  figures: Figure[];
  variant: keyof typeof TYPOGRAPHY;
}

/** Large figures side by side, each over its label. */
export function Figures({ figures, variant }: FiguresProps): ReactElement {
  return (
    <View style={styles.figures}>
      {figures.map(({ value, label, icon, tone }, index) => (
        <Fragment key={label}>
          {index > 0 && <Divider />}
          <View accessible aria-label={`${value} ${label}`} style={styles.figure}>
            {icon && <Icon name={icon} size={16} tone="primary" />}
            <AppText variant={variant} tone={tone} tabular maxFontSizeMultiplier={1.2}>
              {value}
            </AppText>
            <AppText variant="caption" tone="textSecondary" centered maxFontSizeMultiplier={1.4}>
              {label}
            </AppText>
          </View>
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: "row", gap: SPACING.xs },
  figure: { flex: 1, alignItems: "center", gap: 2 },
});
