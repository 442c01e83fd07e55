import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useRuntime } from "@/contexts/RuntimeContext";
import { useListening } from "@/hooks/useListening";
import { IconButton } from "../IconButton";

export function PlayButton({ size }: { size: number }): ReactElement {
  const { t } = useTranslation();
  const { player } = useRuntime();
  const action = useListening((listening) => (listening?.phase === "paused" ? "play" : "pause"));
  return (
    <IconButton
      icon={action}
      look="solid"
      size={size}
      label={t(`recitation.${action}`)}
      onPress={action === "play" ? player.resume : player.pause}
    />
  );
}
