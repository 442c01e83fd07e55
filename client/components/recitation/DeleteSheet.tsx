import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { SPACING } from "@/constants/theme";
import { formatBytes } from "@/i18n/format";
import { AppText } from "../AppText";
import { Button } from "../Button";
import { Sheet } from "../Sheet";

interface DeleteSheetProps {
  title: string;
  bytes: number;
  onDelete(): void;
  onClose(): void;
}

export function DeleteSheet({ title, bytes, onDelete, onClose }: DeleteSheetProps): ReactElement {
  const { t } = useTranslation();

  function confirm(): void {
    onClose();
    onDelete();
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <AppText tone="textSecondary" style={styles.text}>
        {t("recitation.downloads.confirm")}
      </AppText>
      <Button
        look="danger"
        label={t("recitation.downloads.delete", { size: formatBytes(t, bytes) })}
        onPress={confirm}
      />
      <Button look="quiet" label={t("common.cancel")} onPress={onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  text: { marginHorizontal: SPACING.xs, marginBottom: SPACING.lg },
});
