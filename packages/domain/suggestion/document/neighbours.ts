import { type Edges, heightOf } from "../../attachment/edges";
import type { Neighbours } from "./document";

/** No row of a page has more cells, so the time grows in step with the page. */
const REACH = 24;
const LONGEST_WALK = 14;
// In line heights.
const FAR_BELOW = 7;

export const gapBetween = (upper: Edges, lower: Edges): number => lower.top - upper.bottom;

const areLevel = (upper: Edges, lower: Edges) =>
  Math.min(upper.bottom, lower.bottom) - lower.top >
  0.4 * Math.min(heightOf(upper), heightOf(lower));

/** Gives each item of a page the nearest one on each of its four sides. */
export function linkNeighbours<Item extends Edges & Neighbours<Item>>(items: Item[]) {
  const sorted = [...items].sort((a, b) => a.top - b.top);
  sorted.forEach((upper, index) => {
    const { left, right, bottom } = upper;
    for (let next = index + 1; next < index + REACH; next++) {
      const lower = sorted[next];
      if (!lower || (lower.top > bottom + FAR_BELOW && upper.below)) break;
      if (lower.top < bottom && areLevel(upper, lower)) {
        const first = left < lower.left ? upper : lower;
        const second = first === upper ? lower : upper;
        if (!first.after || second.left < first.after.left) first.after = second;
        if (!second.before || first.right > second.before.right) second.before = first;
      } else if (left < lower.right && lower.left < right) {
        upper.below ??= lower;
        if (!lower.above || bottom > lower.above.bottom) lower.above = upper;
      }
    }
  });
}

/** The neighbour on one side, its neighbour and so on, as far as no wider gap parts them. */
export function walk<Item extends Edges & Neighbours<Item>>(
  from: Item,
  side: keyof Neighbours<Item>,
  widestGap = Number.POSITIVE_INFINITY,
): Item[] {
  const items: Item[] = [];
  let last = from;
  for (let next = from[side]; next && items.length < LONGEST_WALK; next = next[side]) {
    if (next.top - last.bottom > widestGap || last.top - next.bottom > widestGap) break;
    items.push(next);
    last = next;
  }
  return items;
}

export const rowOf = <Item extends Edges & Neighbours<Item>>(item: Item): Item[] => [
  ...walk(item, "before"),
  item,
  ...walk(item, "after"),
];
