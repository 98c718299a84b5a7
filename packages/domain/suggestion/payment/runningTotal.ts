import { has } from "../document/cues";
import { gapBetween } from "../document/neighbours";
import { ENOUGH } from "../document/weigh";
import type { Amount } from "./findAmounts";
import { centsOf, isTotal } from "./surveySums";
import type { WeighedAmount } from "./weighAmounts";

// A total is often not the end of a bill: payments come off it, and fees or an old balance on top.

/** More rows seldom stand between two totals. */
const MAX_ROWS = 4;
/** Enough for that many rows of several columns. */
const MAX_SUMS = 16;
// In line heights.
const TABLE_GAP = 3.5;

/** The next sums of its table or paragraph. Of a row's, the last one counts. */
function sumsAfter(total: Amount, amounts: Amount[]): Amount[] {
  const from = amounts.indexOf(total);
  const sums: Amount[] = [];
  let { block } = total.sentence;
  for (const sum of amounts.slice(from + 1, from + 1 + MAX_SUMS)) {
    const cell = sum.sentence.block;
    const isNear = total.isField
      ? sum.isField && cell.page === block.page && Math.abs(gapBetween(block, cell)) < TABLE_GAP
      : cell === block;
    if (!isNear) break;
    if (sum.isField && cell.before === block) sums.pop();
    if (centsOf(sum.key) !== 0) sums.push(sum);
    block = cell;
  }
  return sums.slice(0, MAX_ROWS);
}

const comesOff = ({ key, close }: Amount) =>
  Number(key) < 0 || has(close, "received", "share", "credit", "paid");

/** What it does to the total above it, in cents. A `part` can be a tax or a payment on account. */
function effectsOf(sum: Amount): number[] {
  const cents = Math.abs(centsOf(sum.key));
  return comesOff(sum) ? [-cents] : has(sum.close, "part") ? [cents, -cents] : [cents];
}

/** The later sum that this one goes into, as "Total" does into "Balance" by way of "Paid". */
function nextTotal(
  total: WeighedAmount,
  all: WeighedAmount[],
  amounts: Amount[],
): WeighedAmount | undefined {
  const sums = sumsAfter(total, amounts);
  let results = [centsOf(total.key)];
  for (const [index, sum] of sums.entries()) {
    const next =
      index > 0 && results.includes(centsOf(sum.key)) && all.find((each) => each === sum);
    if (next) {
      // What is due grows by a fee, but not by the instalments to come or by a donation.
      const takesOver =
        next.isDue ||
        (isTotal(next) &&
          (!total.isDue || sums.slice(0, index).some(({ close }) => has(close, "fee"))));
      const isCertain = next.score >= ENOUGH && !has(next.wide, "condition", "unless", "discount");
      return takesOver && isCertain ? next : undefined;
    }
    results = results.flatMap((result) => effectsOf(sum).map((effect) => result + effect));
  }
}

/** The sums without the totals on the way to the last one, which takes over the best one's score. */
export function carriedToEnd(
  best: WeighedAmount,
  all: WeighedAmount[],
  amounts: Amount[],
): { best: WeighedAmount; all: WeighedAmount[] } {
  const next = !best.isWithDate && nextTotal(best, all, amounts);
  if (!next) return { best, all };
  next.score = best.score;
  return carriedToEnd(
    next,
    all.filter(({ key }) => key !== best.key),
    amounts,
  );
}

/** A payment, a fee or an old balance follows it, and what that comes to was not read. */
export function isSubtotal(total: Amount, amounts: Amount[]): boolean {
  const changesIt = (sum: Amount) =>
    (comesOff(sum) ||
      has(sum.close, "fee") ||
      (has(sum.close, "previous") && has(sum.close, "total", "amountDue"))) &&
    !has(sum.close, "included", "threat", "condition", "discount");
  const change = total.isField && sumsAfter(total, amounts).findLast(changesIt);
  return Boolean(
    change && !amounts.some(({ key, start }) => key === total.key && start >= change.start),
  );
}
