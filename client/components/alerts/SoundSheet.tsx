import { useCallback, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useStore } from "zustand";
import { useRuntime } from "@/contexts/RuntimeContext";
import { CATALOG } from "@/data/catalog";
import { soundsFor } from "@/domain/alerts/preferences";
import { useSetting } from "@/hooks/useSetting";
import { useWhileVisible } from "@/hooks/useWhileVisible";
import type { Sound } from "@/types/catalog";
import type { Prayer } from "@/types/prayer";
import { Banner } from "../Banner";
import { ChoiceRow } from "../ChoiceRow";
import { IconButton } from "../IconButton";
import { Row } from "../Row";
import { Sheet } from "../Sheet";

interface SoundSheetProps {
  prayer: Prayer;
  chosen: Sound;
  onClose(): void;
}

function lengthOf({ durationSeconds }: Sound): string {
  return `${Math.floor(durationSeconds / 60)}:${String(durationSeconds % 60).padStart(2, "0")}`;
}

export function SoundSheet({ prayer, chosen, onClose }: SoundSheetProps): ReactElement {
  const { t } = useTranslation();
  const { alerts, device, soundPreview } = useRuntime();
  const language = useSetting("language");
  const { playing } = useStore(soundPreview);
  useWhileVisible(useCallback(() => soundPreview.stop, [soundPreview]));

  return (
    <Sheet title={t("alerts.soundOf", { name: t(`prayer.names.${prayer}`) })} onClose={onClose}>
      {soundsFor(prayer, CATALOG.sounds).map((sound) => {
        const name = sound.title[language];
        return (
          <Row key={sound.id} gap="sm">
            <ChoiceRow
              title={name}
              subtitle={lengthOf(sound)}
              isChosen={sound === chosen}
              onChoose={() => alerts.updatePrayer(prayer, { soundId: sound.id })}
              style={styles.choice}
            />
            {sound === playing ? (
              <IconButton
                icon="square"
                look="solid"
                label={t("alerts.stopPreview", { name })}
                onPress={soundPreview.stop}
              />
            ) : (
              <IconButton
                icon="play"
                label={t("alerts.preview", { name })}
                onPress={() => void soundPreview.play(sound)}
              />
            )}
          </Row>
        );
      })}
      {device.platform === "ios" && <Banner icon="info" text={t("alerts.iosClip")} />}
    </Sheet>
  );
}

const styles = StyleSheet.create({ choice: { flex: 1 } });
