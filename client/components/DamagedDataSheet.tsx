import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { SPACING } from "@/constants/theme";
import { useRuntime } from "@/contexts/RuntimeContext";
import { useSetting } from "@/hooks/useSetting";
import { AppText } from "./AppText";
import { Button } from "./Button";
import { Sheet } from "./Sheet";

export function DamagedDataSheet(): ReactElement | null {
  const { t } = useTranslation();
  const { settings } = useRuntime();
  if (!useSetting("databaseSetAside")) return null;

  const acknowledge = (): void => void settings.update({ databaseSetAside: false });
  return (
    <Sheet title={t("common.databaseSetAside.title")} onClose={acknowledge}>
      <AppText tone="textSecondary" style={styles.text}>
        {t("common.databaseSetAside.text")}
      </AppText>
      <Button label={t("common.understood")} onPress={acknowledge} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  text: { marginHorizontal: SPACING.xs, marginBottom: SPACING.lg },
});
