import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { SPACING } from "@/constants/theme";
import { useRuntime } from "@/contexts/RuntimeContext";
import { CATALOG } from "@/data/catalog";
import { chosenSound } from "@/domain/alerts/preferences";
import { useSetting } from "@/hooks/useSetting";
import type { Prayer } from "@/types/prayer";
import { Chip } from "../Chip";
import { Picture } from "../pictures/Picture";
import { SwitchRow } from "../SwitchRow";
import { Touchable } from "../Touchable";
import { SoundSheet } from "./SoundSheet";

const PICTURE_SIZE = 32;

export function PrayerAlertRow({ prayer }: { prayer: Prayer }): ReactElement {
  const { t } = useTranslation();
  const { alerts } = useRuntime();
  const language = useSetting("language");
  const preferences = useStore(alerts.preferences);
  const [isChoosing, setIsChoosing] = useState(false);
  const { enabled, audio } = preferences[prayer];
  const sound = chosenSound(prayer, preferences, CATALOG.sounds);
  const name = t(`prayer.names.${prayer}`);

  return (
    <View style={styles.row}>
      <SwitchRow
        title={name}
        leading={<Picture name={prayer} size={PICTURE_SIZE} />}
        isOn={enabled}
        onChange={(isOn) => alerts.updatePrayer(prayer, { enabled: isOn })}
      />
      {enabled && (
        <View style={styles.options}>
          <Touchable
            role="switch"
            aria-checked={audio}
            aria-label={t("prayer.sound", { name })}
            onPress={() => alerts.updatePrayer(prayer, { audio: !audio })}
            style={styles.option}
          >
            {audio ? (
              <Chip icon="volume-2" text={t("alerts.audio")} />
            ) : (
              <Chip icon="volume-x" text={t("alerts.silent")} fill="inset" ink="textSecondary" />
            )}
          </Touchable>
          {audio && (
            <Touchable
              aria-label={t("alerts.soundOf", { name })}
              accessibilityValue={{ text: sound.title[language] }}
              onPress={() => setIsChoosing(true)}
              style={styles.option}
            >
              <Chip
                text={sound.title[language]}
                trailingIcon="chevron-down"
                fill="inset"
                ink="text"
              />
            </Touchable>
          )}
        </View>
      )}
      {isChoosing && (
        <SoundSheet prayer={prayer} chosen={sound} onClose={() => setIsChoosing(false)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { marginVertical: -SPACING.sm },
  options: {
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: SPACING.sm,
    marginStart: PICTURE_SIZE + SPACING.md,
  },
  option: { maxWidth: "100%", justifyContent: "center" },
});
