import type { ReactElement, ReactNode } from "react";
import { Card } from "./Card";
import { IconCircle, type IconCircleProps } from "./IconCircle";
import { LinkRow } from "./LinkRow";
import { TitledRow } from "./TitledRow";

interface SettingCardProps extends Pick<IconCircleProps, "icon" | "look"> {
  title: string;
  subtitle?: string;
  /** Makes the heading a link with a chevron. */
  onPress?(): void;
  children?: ReactNode;
}

export function SettingCard({
  icon,
  look,
  onPress,
  children,
  ...text
}: SettingCardProps): ReactElement {
  const leading = <IconCircle icon={icon} look={look} />;
  return (
    <Card>
      {onPress ? (
        <LinkRow {...text} leading={leading} onPress={onPress} />
      ) : (
        <TitledRow {...text} leading={leading} />
      )}
      {children}
    </Card>
  );
}
