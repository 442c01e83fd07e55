import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useStore } from "zustand";
import { SPACING } from "@/constants/theme";
import { useRuntime } from "@/contexts/RuntimeContext";
import { useSetting } from "@/hooks/useSetting";
import { directionOf } from "@/i18n/languages";
import type { Notice } from "@/types/calendar";
import type { CivilDate } from "@/types/time";
import { AppText } from "../AppText";
import { Card } from "../Card";
import { Directed } from "../Directed";
import { Icon } from "../Icon";
import { IconButton } from "../IconButton";
import { Row } from "../Row";

/** Includes the first day, so that next year's notice shows even if it reuses the id. */
function keyOf({ id, from }: Notice): string {
  return `${from} ${id}`;
}

export function Notices({ today }: { today: CivilDate }): ReactElement[] {
  const { t } = useTranslation();
  const { calendar, settings } = useRuntime();
  const notices = useStore(calendar, ({ cached }) => cached?.calendar.notices) ?? [];
  const dismissed = useSetting("dismissedNotices");
  const wanted = useSetting("language");

  return notices
    .filter(({ from, until }) => from <= today && today <= until)
    .filter((notice) => !dismissed.includes(keyOf(notice)))
    .map((notice) => {
      const language = notice.text[wanted] ? wanted : "pt";
      const dismiss = (): void =>
        void settings.update({ dismissedNotices: [...dismissed, keyOf(notice)] });
      return (
        <Card key={notice.id} fill="goldTint" style={styles.card}>
          <Row gap="sm">
            <Icon name="message-square" size={16} tone="goldText" />
            <AppText variant="label" tone="goldText" style={styles.label}>
              {t("prayer.notice")}
            </AppText>
            <IconButton
              icon="x"
              look="muted"
              size={36}
              label={t("prayer.dismissNotice")}
              onPress={dismiss}
            />
          </Row>
          <Directed direction={directionOf(language)}>
            <AppText variant="small">{notice.text[language]}</AppText>
          </Directed>
        </Card>
      );
    });
}

const styles = StyleSheet.create({ card: { gap: 0, paddingTop: SPACING.xs }, label: { flex: 1 } });
