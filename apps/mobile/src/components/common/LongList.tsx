import { type Ref, useEffect, useState } from "react";

import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list";
import { Platform } from "react-native";

const GUTTERS = { paddingHorizontal: 16, paddingBottom: 32 };
// Left on, it keeps a row that is added at the top out of sight.
const NO_ANCHOR = { disabled: true };
// What phones use. In a browser it would be twice as much, and every change redraws those rows.
const DRAW_DISTANCE = 250;
// Rows off screen wait until the first screenful has been drawn, with its thumbnails.
const OPENING_MS = 200;
const SCREENFUL = 16;
// Left at 2, the first screenful is drawn and measured in six passes.
const FIRST_PASS = { initialDrawBatchSize: SCREENFUL };
// An iPhone has no key that hides the keyboard. A browser would leave the field on any scroll.
const DISMISS_MODE = Platform.OS === "web" ? "none" : "on-drag";

/** A list that can grow: only the rows on screen are mounted. */
export function LongList<Item>(props: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> }) {
  const [drawDistance, setDrawDistance] = useState(0);
  const hasRows = Boolean(props.data?.length);
  useEffect(() => {
    if (!hasRows) return setDrawDistance(0);
    const timer = setTimeout(() => setDrawDistance(DRAW_DISTANCE), OPENING_MS);
    return () => clearTimeout(timer);
  }, [hasRows]);
  const isLong = Number(props.data?.length) > SCREENFUL;
  const isFooterWaiting = isLong && drawDistance === 0;

  return (
    <FlashList
      contentContainerStyle={GUTTERS}
      maintainVisibleContentPosition={NO_ANCHOR}
      drawDistance={drawDistance}
      overrideProps={FIRST_PASS}
      keyboardDismissMode={DISMISS_MODE}
      keyboardShouldPersistTaps="handled"
      {...props}
      ListFooterComponent={isFooterWaiting ? null : props.ListFooterComponent}
    />
  );
}
