import { Fragment, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { daysBetween } from "@/domain/civilDate";
import { upcomingEvents } from "@/domain/hijri/events";
import { useTimetable, useToday } from "@/hooks/useTimetable";
import { formatDate, formatHijriDate } from "@/i18n/format";
import { AppText } from "../AppText";
import { Card } from "../Card";
import { Chip } from "../Chip";
import { Divider } from "../Divider";
import { Row } from "../Row";

export function ComingEvents(): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const events = upcomingEvents(useTimetable().hijri, today);

  function howSoon(count: number): string {
    if (count === 0) return t("dates.today");
    return count === 1 ? t("dates.tomorrow") : t("dates.inDays", { count });
  }

  return (
    <Card>
      {events.map((event, index) => (
        <Fragment key={event.date}>
          {index > 0 && <Divider />}
          <View accessible>
            <Row gap="xs" spread>
              <AppText variant="bodyStrong">{t(`ramadan.events.${event.id}`)}</AppText>
              <Chip text={howSoon(daysBetween(today, event.date))} fill="goldTint" ink="goldText" />
            </Row>
            <AppText
              variant="small"
              tone="textSecondary"
            >{`${formatHijriDate(t, event)} · ${formatDate(t, event.date)}`}</AppText>
            {event.isNight && (
              <AppText variant="caption" tone="textSecondary">
                {t("ramadan.nightBefore")}
              </AppText>
            )}
          </View>
        </Fragment>
      ))}
    </Card>
  );
}
