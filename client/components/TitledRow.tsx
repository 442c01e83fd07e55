import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "./AppText";
import { Row } from "./Row";

export interface TitledRowProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function TitledRow({ title, subtitle, leading, trailing }: TitledRowProps): ReactElement {
  return (
    <Row style={styles.row}>
      {leading}
      <View style={styles.text}>
        <AppText variant="bodyStrong">{title}</AppText>
        {subtitle !== undefined && (
          <AppText variant="small" tone="textSecondary">
            {subtitle}
          </AppText>
        )}
      </View>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({ row: { flexGrow: 1 }, text: { flex: 1 } });
