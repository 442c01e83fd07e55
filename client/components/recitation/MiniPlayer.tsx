import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useStore } from "zustand";
import { RADIUS, SPACING } from "@/constants/theme";
import { useRuntime } from "@/contexts/RuntimeContext";
import { useFloatingSurface } from "@/hooks/useCardSurface";
import { IconButton } from "../IconButton";
import { Row } from "../Row";
import { NowReciting } from "./NowReciting";
import { PlayButton } from "./PlayButton";

export function MiniPlayer(): ReactElement | null {
  const { t } = useTranslation();
  const { player } = useRuntime();
  const { listening } = useStore(player);
  const surface = useFloatingSurface();
  if (!listening) return null;
  return (
    <Row gap="xs" style={[styles.bar, surface]}>
      <NowReciting listening={listening} />
      <PlayButton size={38} />
      <IconButton icon="x" look="muted" label={t("recitation.close")} onPress={player.close} />
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { padding: SPACING.xs, paddingStart: SPACING.xl, borderRadius: RADIUS.lg },
});
