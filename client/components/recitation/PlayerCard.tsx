import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { RADIUS, SPACING } from "@/constants/theme";
import { useRuntime } from "@/contexts/RuntimeContext";
import { useFloatingSurface } from "@/hooks/useCardSurface";
import { Chip } from "../Chip";
import { Directed } from "../Directed";
import { IconButton } from "../IconButton";
import { Row } from "../Row";
import { NowReciting } from "./NowReciting";
import { PlayButton } from "./PlayButton";
import { RepeatSheet } from "./RepeatSheet";
import { RiwayaMismatch } from "./RiwayaMismatch";

export function PlayerCard(): ReactElement | null {
  const { t } = useTranslation();
  const { player } = useRuntime();
  const { listening } = useStore(player);
  const surface = useFloatingSurface();
  const [isChoosingRepeat, setIsChoosingRepeat] = useState(false);
  if (!listening && isChoosingRepeat) setIsChoosingRepeat(false);
  if (!listening) return null;

  const { repeat } = listening;
  const mode =
    repeat.mode === "range"
      ? `${repeat.range.first}–${repeat.range.last}`
      : t(`recitation.repeat.${repeat.mode}`);
  return (
    <View style={[styles.card, surface]}>
      <Row gap="sm">
        <NowReciting listening={listening} />
        {repeat.mode !== "off" && <Chip icon="repeat" text={mode} />}
      </Row>
      <RiwayaMismatch />
      {/* Media controls keep their order in every language. */}
      <Directed direction="ltr" style={styles.controls}>
        <IconButton
          icon="repeat"
          look={repeat.mode === "off" ? "inset" : "tinted"}
          size={40}
          label={t("recitation.repeat.current", { mode })}
          onPress={() => setIsChoosingRepeat(true)}
        />
        <IconButton
          icon="skip-back"
          label={t("recitation.previous")}
          onPress={() => player.step("previous")}
        />
        <PlayButton size={52} />
        <IconButton
          icon="skip-forward"
          label={t("recitation.next")}
          onPress={() => player.step("next")}
        />
        <IconButton
          icon="x"
          look="inset"
          size={40}
          label={t("recitation.close")}
          onPress={player.close}
        />
      </Directed>
      {isChoosingRepeat && (
        <RepeatSheet listening={listening} onClose={() => setIsChoosingRepeat(false)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.md,
    borderRadius: RADIUS.lg,
  },
  controls: { flexDirection: "row", alignItems: "center", justifyContent: "space-between" },
});
