import { memo, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { SPACING } from "@/constants/theme";
import { getSurah } from "@/data/surahs";
import { surahName } from "@/domain/quran/names";
import { useSetting } from "@/hooks/useSetting";
import { formatBytes } from "@/i18n/format";
import { NOT_DOWNLOADED, type DownloadStore } from "@/stores/downloadStore";
import { ArabicName } from "../ArabicName";
import { IconButton } from "../IconButton";
import { ListCard } from "../ListCard";
import { NumberDisc } from "../NumberDisc";
import { ProgressBar } from "../ProgressBar";
import { TitledRow } from "../TitledRow";
import { DeleteSheet } from "./DeleteSheet";

const BUTTONS = {
  none: { icon: "download", look: "tinted" },
  downloading: { icon: "x", look: "inset" },
  done: { icon: "trash-2", look: "muted" },
  failed: { icon: "rotate-cw", look: "warning" },
} as const;

interface DownloadRowProps {
  surah: number;
  downloads: DownloadStore;
}

export const DownloadRow = memo(function DownloadRow({
  surah,
  downloads,
}: DownloadRowProps): ReactElement {
  const { t } = useTranslation();
  const name = surahName(surah, useSetting("language"));
  const { state, bytes, fraction } = useStore(downloads, (all) => all[surah] ?? NOT_DOWNLOADED);
  const [isConfirming, setIsConfirming] = useState(false);
  const download = (): void => void downloads.download([surah]);
  const remove = (): void => void downloads.remove([surah]);
  const actions = {
    none: download,
    downloading: remove,
    done: () => setIsConfirming(true),
    failed: download,
  };
  const buttonFor = (kind: typeof state): ReactElement => (
    <IconButton
      {...BUTTONS[kind]}
      size={36}
      label={t(`recitation.downloads.actions.${kind}`, { name })}
      onPress={actions[kind]}
    />
  );
  const subtitles = {
    none: undefined,
    downloading:
      fraction > 0 ? `${Math.floor(fraction * 100)}%` : t("recitation.downloads.waiting"),
    done: `✓ ${formatBytes(t, bytes)}`,
    failed: t("recitation.downloads.failed"),
  };

  return (
    <ListCard>
      <View accessible style={styles.summary}>
        <TitledRow
          title={name}
          subtitle={subtitles[state]}
          leading={<NumberDisc number={surah} />}
          trailing={<ArabicName text={getSurah(surah).arabicName} tone="textSecondary" />}
        />
        {state === "downloading" && fraction > 0 && <ProgressBar fraction={fraction} />}
      </View>
      {state === "failed" && bytes > 0 && buttonFor("done")}
      {buttonFor(state)}
      {isConfirming && (
        <DeleteSheet
          title={name}
          bytes={bytes}
          onDelete={remove}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </ListCard>
  );
});

const styles = StyleSheet.create({
  summary: { flex: 1, gap: SPACING.xs, minHeight: 68, paddingVertical: SPACING.sm },
});
