import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useStore } from "zustand";
import { formatBytes } from "@/i18n/format";
import { EVERY_SURAH, type DownloadStore } from "@/stores/downloadStore";
import { AppText } from "../AppText";
import { Button } from "../Button";
import { Card } from "../Card";
import { ProgressBar } from "../ProgressBar";
import { Row } from "../Row";
import { DeleteSheet } from "./DeleteSheet";

export function DownloadsSummary({
  downloads,
  reciterName,
}: {
  downloads: DownloadStore;
  reciterName: string;
}): ReactElement {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const all = useStore(downloads);
  const lacking = EVERY_SURAH.filter((surah) => all[surah]?.state !== "done");
  const active = lacking.filter((surah) => all[surah]?.state === "downloading");
  const total = EVERY_SURAH.length;
  const done = total - lacking.length;
  const bytes = Object.values(all).reduce((sum, download) => sum + download.bytes, 0);
  const size = formatBytes(t, bytes);
  const deleteLabel = t("recitation.downloads.deleteAll");

  return (
    <Card>
      <Row spread>
        <AppText variant="lead" tabular>
          {t("recitation.downloads.count", { done, total })}
        </AppText>
        <AppText variant="small" tone="textSecondary" tabular>
          {size}
        </AppText>
      </Row>
      <ProgressBar fraction={done / total} />
      <Row gap="sm" spread>
        {active.length > 0 ? (
          <Button
            compact
            look="tinted"
            icon="x"
            label={t("recitation.downloads.cancelAll")}
            onPress={() => void downloads.remove(active)}
            style={styles.button}
          />
        ) : (
          <Button
            compact
            icon="download"
            label={t("recitation.downloads.all")}
            disabled={done === total}
            onPress={() => void downloads.download(lacking)}
            style={styles.button}
          />
        )}
        {bytes > 0 && (
          <Button
            compact
            look="danger"
            icon="trash-2"
            label={deleteLabel}
            onPress={() => setIsConfirming(true)}
            style={styles.button}
          />
        )}
      </Row>
      <AppText variant="caption" tone="textSecondary">
        {t("recitation.downloads.mayBeCleared")}
      </AppText>
      {isConfirming && (
        <DeleteSheet
          title={`${deleteLabel} · ${reciterName}`}
          bytes={bytes}
          onDelete={() => void downloads.remove(EVERY_SURAH)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});
