import type { FlashListRef } from "@shopify/flash-list";
import { type SharedValue, clamp } from "react-native-reanimated";

/** Within this distance of the list's top or bottom, a dragged row scrolls it. */
const EDGE = 56;
const MAX_POINTS_PER_MS = 1.4;

/** Follows a dragged row frame by frame: scrolls at the edges, and reports the position under it. */
export function trackDrag<Item>(
  list: () => FlashListRef<Item> | null,
  from: number,
  count: number,
  travel: SharedValue<number>,
  onPosition: (position: number) => void,
) {
  const rowAt = (index: number) =>
    index < count && list()?.props.data?.[index] ? list()?.getLayout(index) : undefined;
  const middleOf = (index: number) => {
    const row = rowAt(index);
    return row ? row.y + row.height / 2 : Number.NaN;
  };
  const scrolled = () => list()?.getAbsoluteLastScrollOffset() ?? 0;
  const headerHeight = list()?.getFirstItemOffset() ?? 0;
  const windowHeight = list()?.getWindowSize().height ?? 0;
  const { y = 0, height = 0 } = rowAt(from) ?? {};
  const startTop = y + headerHeight - scrolled();

  /** A row gives way once the dragged one covers half of it. */
  function position(): number {
    const top = startTop + travel.get() + scrolled() - headerHeight;
    let index = from;
    while (top + height > middleOf(index + 1)) index += 1;
    while (index <= from && top < middleOf(index - 1)) index -= 1;
    return index;
  }

  /** From -1 (up) to 1 (down), and only in the direction that the finger went. */
  function pull(): number {
    const moved = travel.get();
    const top = startTop + moved;
    return moved < 0
      ? clamp(Math.max(top - EDGE, moved) / EDGE, -1, 0)
      : clamp(Math.min(top + height + EDGE - windowHeight, moved) / EDGE, 0, 1);
  }

  let lastTime: number | undefined;
  let frame = requestAnimationFrame(function step(time) {
    const distance = pull() ** 3 * MAX_POINTS_PER_MS * Math.min(time - (lastTime ?? time), 50);
    lastTime = time;
    if (distance !== 0)
      list()?.scrollToOffset({ offset: Math.max(0, scrolled() + distance), animated: false });
    onPosition(position());
    frame = requestAnimationFrame(step);
  });

  return { startTop, height, position, stop: () => cancelAnimationFrame(frame) };
}
