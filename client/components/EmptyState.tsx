import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { SPACING } from "@/constants/theme";
import { AppText } from "./AppText";
import { Button, type Action } from "./Button";
import type { IconName } from "./Icon";
import { IconCircle } from "./IconCircle";

interface EmptyStateProps {
  icon: IconName;
  title: string;
  /** What to do next. */
  text: string;
  action?: Action;
}

export function EmptyState({ icon, title, text, action }: EmptyStateProps): ReactElement {
  return (
    <View style={styles.state}>
      <IconCircle icon={icon} size={64} />
      <AppText variant="lead" centered>
        {title}
      </AppText>
      <AppText variant="small" tone="textSecondary" centered>
        {text}
      </AppText>
      {action && <Button {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.md,
    padding: SPACING.xxxl,
  },
});
