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

/** Gives each item of a page the nearest one on each of its four sides. Returns them from the top. */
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
  return sorted;
}

/** The neighbour on one side, unless a wider gap parts them. */
export function neighbourOf<Item extends Edges & Neighbours<Item>>(
  from: Item,
  side: keyof Neighbours<Item>,
  widestGap: number,
): Item | undefined {
  const next = from[side];
  const isClose =
    next && next.top - from.bottom <= widestGap && from.top - next.bottom <= widestGap;
  return isClose ? next : undefined;
}

/** The neighbour on one side, its neighbour and so on, as far as no wider gap parts them. */
export function walk<Item extends Edges & Neighbours<Item>>(
  from: Item,
  side: keyof Neighbours<Item>,
  widestGap = Infinity,
  steps = LONGEST_WALK,
): Item[] {
  const items: Item[] = [];
  let next = neighbourOf(from, side, widestGap);
  while (next && items.push(next) < steps) next = neighbourOf(next, side, widestGap);
  return items;
}

/** The first on such a walk that is wanted. */
export function walkTo<Item extends Edges & Neighbours<Item>>(
  from: Item,
  side: keyof Neighbours<Item>,
  isWanted: (item: Item) => unknown,
  widestGap = Infinity,
): Item | undefined {
  let next = neighbourOf(from, side, widestGap);
  for (let steps = 0; next && steps < LONGEST_WALK; steps++) {
    if (isWanted(next)) return next;
    next = neighbourOf(next, side, widestGap);
  }
}

export const rowOf = <Item extends Edges & Neighbours<Item>>(item: Item): Item[] =>
  walk(item, "before").concat(item, walk(item, "after"));
