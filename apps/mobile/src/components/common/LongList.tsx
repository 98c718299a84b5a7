import { type RefObject, useCallback, useEffect, useRef, useState } from "react";

import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
  type ListRenderItemInfo,
} from "@shopify/flash-list";
import { Platform } from "react-native";

import { useCore } from "../../hooks/useCore";
import { IsRowInSight } from "../../hooks/useDeferredOutOfSight";
import { useWhileVisible } from "../../hooks/useWhileVisible";

const GUTTERS = { paddingHorizontal: 16, paddingBottom: 32 };
// By default FlashList holds the visible rows still, which hides a row that is added at the top.
const NO_ANCHOR = { disabled: true };
// How far past the screen rows are drawn. This is FlashList's default on phones; its default in a
// browser is twice as much.
const DRAW_DISTANCE = 250;
// Just enough to draw one row past the screen, so that a screen reader always finds a next one.
const NEXT_ROW = 8;
// Rows off screen wait for a scroll or a pause, so that no opening or keystroke has to draw them.
const SETTLING_MS = 800;
const SCREENFUL = 16;
// With FlashList's default of 2, the first screenful is drawn and measured in six passes.
const FIRST_PASS = { initialDrawBatchSize: SCREENFUL };
// An iPhone has no key that hides the keyboard. A browser would leave the field on any scroll.
const DISMISS_MODE = Platform.OS === "web" ? "none" : "on-drag";

type Props<Item> = FlashListProps<Item> & {
  ref?: RefObject<FlashListRef<Item> | null>;
  /** What it lists now, such as a search or a month. With another it returns to its top. */
  subject?: string;
};

/** A list that can grow: only the rows on screen are mounted. */
export function LongList<Item>({ ref, subject, renderItem, ...props }: Props<Item>) {
  const { store } = useCore();
  const ownRef = useRef<FlashListRef<Item>>(null);
  const list = ref ?? ownRef;
  const [settledOn, settleOn] = useState<string | undefined | null>(null);
  const isSettled = settledOn === subject;
  const scrolledAt = useRef(-SETTLING_MS);
  useEffect(() => {
    if (subject !== undefined && list.current?.getAbsoluteLastScrollOffset())
      list.current.scrollToTop();
  }, [subject, list]);
  useWhileVisible(
    useCallback(() => {
      let isCurrent = true;
      // Drawing them in the middle of a save would hold it up.
      const settle = () => store.settled().then(() => isCurrent && settleOn(subject));
      const timer = setTimeout(settle, SETTLING_MS);
      return () => {
        isCurrent = false;
        clearTimeout(timer);
      };
    }, [store, subject]),
  );
  function onScroll() {
    scrolledAt.current = performance.now();
    settleOn(subject);
  }

  const renderRow = useCallback(
    (row: ListRenderItemInfo<Item>) => {
      function isInSight(): boolean {
        // While the list moves, any row can be in sight by the next frame.
        if (!list.current || performance.now() - scrolledAt.current < SETTLING_MS) return true;
        const { startIndex, endIndex } = list.current.computeVisibleIndices();
        return row.index >= startIndex && row.index <= endIndex;
      }
      return <IsRowInSight value={isInSight}>{renderItem?.(row)}</IsRowInSight>;
    },
    [list, renderItem],
  );

  const isFooterWaiting = !isSettled && Number(props.data?.length) > SCREENFUL;

  return (
    <FlashList
      ref={list}
      contentContainerStyle={GUTTERS}
      maintainVisibleContentPosition={NO_ANCHOR}
      drawDistance={isSettled ? DRAW_DISTANCE : NEXT_ROW}
      onScroll={onScroll}
      renderItem={renderRow}
      overrideProps={FIRST_PASS}
      keyboardDismissMode={DISMISS_MODE}
      keyboardShouldPersistTaps="handled"
      {...props}
      ListFooterComponent={isFooterWaiting ? null : props.ListFooterComponent}
    />
  );
}
