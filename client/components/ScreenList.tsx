import { FlashList, type FlashListProps } from "@shopify/flash-list";
import type { ReactElement } from "react";
import { SIZE } from "@/constants/theme";
import { useBottomClearance } from "@/hooks/useBottomClearance";

/** A long list within the gutters, whose last row scrolls clear of the tab bar. */
export function ScreenList<Item>(props: FlashListProps<Item>): ReactElement {
  const paddingBottom = useBottomClearance();
  return (
    <FlashList
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      // Left on, a row added at the top would appear above the fold.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingHorizontal: SIZE.gutter, paddingBottom }}
      {...props}
    />
  );
}
