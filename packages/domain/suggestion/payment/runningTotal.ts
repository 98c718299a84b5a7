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
const MAX_TOTALS = 5;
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

/** What it can do to the total before it, in cents. A tax is a `part`, and so is a sum on account. */
function effectsOf(sum: Amount): number[] {
  const cents = Math.abs(centsOf(sum.key));
  return comesOff(sum) ? [-cents] : has(sum.close, "part", "pay") ? [cents, -cents] : [cents];
}

/** Whether `next`, which the sums `between` lead to from a total, is the one to pay instead. */
function takesOver(next: WeighedAmount, total: WeighedAmount, between: Amount[]): boolean {
  if (next.score < ENOUGH || has(next.wide, "condition", "unless", "discount")) return false;
  // What is due grows by a fee, but not by the instalments to come or by a donation.
  return (
    next.isDue || !total.isDue || (isTotal(next) && between.some(({ close }) => has(close, "fee")))
  );
}

/** The later sum that this one goes into, as "Total" does into "Balance" by way of "Paid". */
function nextTotal(total: WeighedAmount, all: WeighedAmount[], amounts: Amount[]) {
  const sums = sumsAfter(total, amounts);
  let results = [centsOf(total.key)];
  for (const [index, sum] of sums.entries()) {
    const isResult = index > 0 && results.includes(centsOf(sum.key));
    const next = isResult && all.find((each) => each === sum);
    if (next) return takesOver(next, total, sums.slice(0, index)) ? next : undefined;
    results = results.flatMap((result) => effectsOf(sum).map((effect) => result + effect));
  }
}

/**
 * The last total that the best sum goes into, with that one's score, and all sums but the totals on
 * the way. Nothing for a long running balance.
 */
export function carriedToEnd(best: WeighedAmount, all: WeighedAmount[], amounts: Amount[]) {
  let carried = { best, all };
  for (let count = 0; count < MAX_TOTALS; count++) {
    const total = carried.best;
    const next = !total.isWithDate && nextTotal(total, carried.all, amounts);
    if (!next) return carried;
    next.score = best.score;
    carried = { best: next, all: carried.all.filter(({ key }) => key !== total.key) };
  }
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

/** A row of totals has one for each column, and its label stands beside the first. */
export function opensRowOfTotals(total: WeighedAmount, all: WeighedAmount[]): boolean {
  const { block } = total.sentence;
  const next = all[all.indexOf(total) + 1];
  if (!total.isField || !next || next.key === total.key || next.isOldPrice) return false;
  const cell = next.sentence.block;
  return cell === block
    ? next.start === total.end + 1
    : cell === block.after && cell.isBareValue && total.label === block.before?.words;
}

/** A mere line of a table, which goes on with sums that may be asked for just as well. */
export const isOneRowOfMany = (sum: Amount, amounts: Amount[]): boolean =>
  sum.isField &&
  !isTotal(sum) &&
  sumsAfter(sum, amounts).some(
    ({ key, close }) => key !== sum.key && !has(close, "fee", "threat", "part", "included"),
  );
