import type { ComponentProps, ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { clockUntil, minutesUntil } from "@/domain/countdown";
import { useNow } from "@/hooks/useNow";
import { formatDuration } from "@/i18n/format";
import { AppText } from "../AppText";

interface CountdownProps extends Pick<ComponentProps<typeof AppText>, "variant" | "tone"> {
  name: string;
  target: Date;
  /** "Iftar in 01:02:03" in place of the bare figures. */
  asSentence?: boolean;
}

/** The only thing that renders every second. A screen reader gets it to the minute. */
export function Countdown({ name, target, asSentence, ...look }: CountdownProps): ReactElement {
  const { t } = useTranslation();
  const now = useNow("second");
  const sentence = (duration: string): string => t("prayer.timeLeft", { name, duration });
  const figures = clockUntil(target, now);
  return (
    <View
      accessible
      role="timer"
      aria-label={sentence(formatDuration(t, minutesUntil(target, now)))}
    >
      <AppText aria-hidden tabular centered maxFontSizeMultiplier={1.2} {...look}>
        {asSentence ? sentence(figures) : figures}
      </AppText>
    </View>
  );
}
