import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Chip } from "../Chip";
import { Icon } from "../Icon";
import { TitledRow } from "../TitledRow";
import { Touchable } from "../Touchable";

export interface Check {
  title: string;
  status: string;
  isFine: boolean;
  onPress?(): void;
}

export function CheckRow({ title, status, isFine, onPress }: Check): ReactElement {
  const { t } = useTranslation();
  const action = t(isFine ? "alerts.check.open" : "alerts.check.fix");
  const button = isFine ? (
    <Chip text={action} />
  ) : (
    <Chip text={action} fill="primary" ink="onPrimary" />
  );
  const mark = isFine ? (
    <Icon name="check-circle" tone="primary" />
  ) : (
    <Icon name="alert-triangle" tone="warning" />
  );
  const row = (
    <TitledRow title={title} subtitle={status} leading={mark} trailing={onPress && button} />
  );
  if (!onPress) return <View accessible>{row}</View>;
  return (
    <Touchable aria-label={[title, status, action].join(", ")} onPress={onPress}>
      {row}
    </Touchable>
  );
}
