import type { Ref } from "react";

import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list";

const GUTTERS = { paddingHorizontal: 16, paddingBottom: 32 };
// Left on, it keeps a row that is added at the top out of sight.
const NO_ANCHOR = { disabled: true };
// What phones use. In a browser it would be twice as much, and every change redraws those rows.
const DRAW_DISTANCE = 250;

/** A list that can grow: only the rows on screen are mounted. */
export const LongList = <Item,>(
  props: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> },
) => (
  <FlashList
    contentContainerStyle={GUTTERS}
    maintainVisibleContentPosition={NO_ANCHOR}
    drawDistance={DRAW_DISTANCE}
    keyboardShouldPersistTaps="handled"
    {...props}
  />
);
