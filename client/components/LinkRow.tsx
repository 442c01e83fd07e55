import type { ReactElement } from "react";
import { Icon } from "./Icon";
import { TitledRow, type TitledRowProps } from "./TitledRow";
import { Touchable } from "./Touchable";

interface LinkRowProps extends Omit<TitledRowProps, "trailing"> {
  onPress(): void;
}

export function LinkRow({ onPress, ...row }: LinkRowProps): ReactElement {
  return (
    <Touchable aria-label={row.title} accessibilityValue={{ text: row.subtitle }} onPress={onPress}>
      <TitledRow {...row} trailing={<Icon name="chevron-right" tone="textSecondary" />} />
    </Touchable>
  );
}
