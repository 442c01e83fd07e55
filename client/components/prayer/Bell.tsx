import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useStore } from "zustand";
import { useRuntime } from "@/contexts/RuntimeContext";
import type { Prayer } from "@/types/prayer";
import { Icon } from "../Icon";
import { Touchable } from "../Touchable";

export function Bell({ prayer }: { prayer: Prayer }): ReactElement {
  const { t } = useTranslation();
  const { alerts } = useRuntime();
  const sounds = useStore(alerts.preferences, (all) => all[prayer].enabled && all[prayer].audio);
  // A ringing bell must mean that the adhan will sound, so it turns the alert back on too.
  const toggled = sounds ? { audio: false } : { audio: true, enabled: true };
  return (
    <Touchable
      role="switch"
      aria-checked={sounds}
      aria-label={t("prayer.sound", { name: t(`prayer.names.${prayer}`) })}
      onPress={() => alerts.updatePrayer(prayer, toggled)}
      style={styles.bell}
    >
      <Icon name={sounds ? "bell" : "bell-off"} tone={sounds ? "primary" : "textSecondary"} />
    </Touchable>
  );
}

const styles = StyleSheet.create({ bell: { alignItems: "center", justifyContent: "center" } });
