import { has } from "../document/cues";
import type { Block } from "../document/document";
import { neighbourOf, walk } from "../document/neighbours";
import { overlap } from "../text/word";
import type { Amount } from "./findAmounts";

// In line heights.
export const ROW_GAP = 2.5;

export type Result = "sum" | "remainder";

/** How the last sum of a column follows from those above it. `cents` are the sums by their cells. */
export function resultOf(cell: Block, cents: Map<Block, number>): Result | undefined {
  const below = neighbourOf(cell, "below", ROW_GAP);
  if (below && cents.has(below)) return;
  const column = walk(cell, "above", ROW_GAP).flatMap((above) => cents.get(above) ?? []);
  const [less = 0, whole = 0] = column;
  if (less !== 0 && whole - Math.abs(less) === cents.get(cell)) return "remainder";
  let sum = less;
  for (const each of column.slice(1)) {
    sum += each;
    if (sum === cents.get(cell)) return "sum";
  }
}

const yearOf = (cell: Block | undefined) =>
  Number(cell && /^\D{0,20}(20\d\d)(?:[/–-]\d{2,4})?\D{0,6}$/.exec(cell.text)?.[1]);

/** Whether it is printed only for comparison, under "2027" beside "2028" or under "Old" beside "New". */
export function isInOldColumn(cell: Block, cents: Map<Block, number>): boolean {
  const sides = (["before", "after"] as const).filter(
    (side) => cell[side] && cents.has(cell[side]),
  );
  return sides.some((side) =>
    walk(cell, "above", ROW_GAP).some((head) => {
      const other = head[side];
      if (!other || cents.has(head) || other.isProse) return false;
      return (
        yearOf(other) > yearOf(head) ||
        (has(other.cues, "newPrice") &&
          !has(head.cues, "newPrice", "total", "amountDue", "minimum"))
      );
    }),
  );
}

/** One of a column of sums, with no label beside it. */
export function isItem({ close, isField, sentence }: Amount, cells: Map<Block, number>): boolean {
  const { block } = sentence;
  const { before } = block;
  return (
    isField &&
    !close.some((cue) => overlap(cue, sentence) || (before && overlap(cue, before))) &&
    [neighbourOf(block, "above", ROW_GAP), neighbourOf(block, "below", ROW_GAP)].some(
      (cell) => cell && cells.has(cell) && cell.isBareValue,
    )
  );
}
