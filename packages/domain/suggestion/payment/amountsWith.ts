import { firstIndexWhere } from "../../lib/firstIndexWhere";
import type { WeighedDate } from "../deadlines/weighDates";
import { has, isWholly } from "../document/cues";
import type { Block } from "../document/document";
import { neighbourOf, rowOf, walk, walkTo } from "../document/neighbours";
import { isLowerCase } from "../text/word";
import { ROW_GAP } from "./columns";
import type { Amount } from "./findAmounts";

/** Where dates and sums take turns, the end of their run shows which comes first in each pair. */
function partnerOf(date: Block, isSum: (cell: Block | undefined) => boolean): Block | undefined {
  const isLikeDate = (cell: Block) => cell.isBareValue && cell.words.length === date.words.length;
  // A text without layout gives each cell of a table a line of its own.
  if (
    !date.lines[0]?.box &&
    !date.before &&
    !date.after &&
    isSum(date.above) &&
    isSum(date.below)
  ) {
    const end = walkTo(
      date,
      "below",
      ({ below }) => !below || !(isSum(below) || isLikeDate(below)),
    );
    return !date.isBareValue || isSum(end) ? date.below : date.above;
  }
  const last = walk(date, "after").findLast((cell) => isSum(cell) || isLikeDate(cell));
  return last && (isSum(last) ? date.after : date.before);
}

/** The sums that go with a date: in its sentence, or else nearest in its row, or right above it. */
export function amountsWith(date: WeighedDate, all: Amount[]): Amount[] {
  const { block } = date.sentence;
  const firstOn = (page: number) =>
    firstIndexWhere(all, ({ sentence }) => sentence.block.page >= page);
  const values = all.slice(firstOn(block.page), firstOn(block.page + 1));
  const said = values.filter(({ sentence }) => sentence === date.sentence);
  // A table's row that has run into the sentence above it: "… as follows: 15 March £50".
  const following = said.filter(({ start }) => start === date.end + 1);
  if (said.length > 0) return following.length > 0 ? following : said;
  const distanceOf = (cell: typeof block) =>
    Math.max(cell.left - block.right, block.left - cell.right);
  const row = date.isField ? rowOf(block).sort((a, b) => distanceOf(a) - distanceOf(b)) : [];
  // A row can give a charge, its costs and their total.
  const totals = values.filter(
    (value) => row.includes(value.sentence.block) && has(value.close, "total", "amountDue"),
  );
  if (totals.length === 1) return totals;
  // A sum in large print can be the first word of the sentence under it.
  const runsOn = block.words[0] && isLowerCase(block.words[0]);
  const next = neighbourOf(block, "below", 1.5);
  // On a slip, the sum's own label comes between the two.
  const under =
    next && has(date.wide, "instalment") && isWholly(next, "amount")
      ? neighbourOf(next, "below", 1.5)
      : next;
  const isSum = (cell: Block | undefined) => values.some(({ sentence }) => sentence.block === cell);
  // A new paragraph lies under all the sums of a table's last row alike.
  const endsTable = ({ before, after }: Block) =>
    !runsOn && [before, after].some((cell) => cell?.below === block && isSum(cell));
  const stacked = [neighbourOf(block, "above", runsOn ? ROW_GAP : 1.5), under].filter(
    (cell) => cell?.isBareValue && !endsTable(cell),
  );
  const partner = partnerOf(block, isSum);
  const paired = date.isField && partner?.isBareValue ? [partner] : [];
  const cell = [...paired, ...row, ...stacked].find(isSum);
  return values.filter(({ sentence }) => sentence.block === cell);
}
