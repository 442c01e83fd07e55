import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { SPACING } from "@/constants/theme";
import { useRuntime } from "@/contexts/RuntimeContext";
import { AppText } from "../AppText";
import { Icon, type IconName } from "../Icon";
import { Touchable } from "../Touchable";

const SCHEME = /^\w+:(\/\/)?/;

export function OutsideLink({ url, icon }: { url: string; icon: IconName }): ReactElement {
  const { t } = useTranslation();
  const { device, messages } = useRuntime();
  const text = url.replace(SCHEME, "");

  function open(): void {
    device.system
      .openUrl(url.replace(/\s/g, ""))
      .catch(() => messages.show({ text: t("more.about.linkFailed"), tone: "error" }));
  }

  return (
    <Touchable role="link" aria-label={text} onPress={open} style={styles.link}>
      <Icon name={icon} size={16} tone="primary" />
      <AppText variant="smallStrong" tone="primary" numberOfLines={1} style={styles.text}>
        {text}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  text: { flex: 1 },
});
