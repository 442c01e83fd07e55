import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { SPACING } from "@/constants/theme";
import type { Fast } from "@/domain/hijri/ramadan";
import { clockTimeIn } from "@/domain/zonedTime";
import { useTimetable } from "@/hooks/useTimetable";
import { AppText } from "../AppText";
import { Card } from "../Card";
import { Figures } from "../Figures";
import { Countdown } from "../prayer/Countdown";
import { Row } from "../Row";

export function FastCard({ fast }: { fast: Fast }): ReactElement {
  const { t } = useTranslation();
  const { timeZone } = useTimetable();
  return (
    <Card style={styles.card}>
      <Row gap="xs" spread>
        <AppText variant="smallStrong" tone="primary">
          {t("ramadan.fastNumber", { number: fast.number, total: fast.daysInMonth })}
        </AppText>
        <Countdown
          asSentence
          name={t(`ramadan.${fast.next}`)}
          target={fast[fast.next]}
          variant="smallStrong"
        />
      </Row>
      <Figures
        variant="time"
        figures={[
          {
            value: clockTimeIn(fast.suhoor, timeZone),
            label: t(fast.isBroken ? "ramadan.suhoorTomorrow" : "ramadan.suhoor"),
            tone: "suhoor",
          },
          { value: clockTimeIn(fast.iftar, timeZone), label: t("ramadan.iftar"), tone: "warning" },
        ]}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 6, paddingVertical: SPACING.md } });
