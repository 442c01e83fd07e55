import { memo, type ReactElement } from "react";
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

const BUTTONS = {
  none: { icon: "download", look: "tinted", action: "download" },
  downloading: { icon: "x", look: "inset", action: "remove" },
  done: { icon: "trash-2", look: "muted", action: "remove" },
  failed: { icon: "rotate-cw", look: "warning", action: "download" },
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
  const { action, ...button } = BUTTONS[state];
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
      <IconButton
        {...button}
        size={36}
        label={t(`recitation.downloads.actions.${state}`, { name })}
        onPress={() => void downloads[action]([surah])}
      />
    </ListCard>
  );
});

const styles = StyleSheet.create({
  summary: { flex: 1, gap: SPACING.xs, minHeight: 68, paddingVertical: SPACING.sm },
});
