import type { ComponentProps, ReactElement } from "react";
import { AppText } from "./AppText";

/** For tables of seven columns, which leave text little room to grow. */
export function CellText(props: ComponentProps<typeof AppText>): ReactElement {
  return (
    <AppText
      centered
      tabular
      numberOfLines={1}
      adjustsFontSizeToFit
      maxFontSizeMultiplier={1.2}
      {...props}
    />
  );
}
