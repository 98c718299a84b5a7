import type { WeighedDate } from "../deadlines/weighDates";
import { has, isWholly, named, occurs } from "../document/cues";
import type { Block } from "../document/document";
import { neighbourOf, rowOf } from "../document/neighbours";
import { isSmallPrint } from "../document/zones";
import type { Bill } from "./bill";
import { ROW_GAP } from "./columns";
import { isHypothetical, namesCurrency } from "./findAmounts";
import { unusedLabels } from "./looseLabels";
import { isPart, isTotal } from "./surveySums";
import { SURE, type WeighedAmount } from "./weighAmounts";

// Where the right sum was not read, the next best one wins. These are the gaps that it leaves.

/** The labels such as "Balance due" that have no figure. */
function blankLabels({ document, amounts, dates }: Bill): Block[] {
  const cells = new Set(amounts.map(({ sentence }) => sentence.block));
  const hasSum = (row: Block | undefined) => row && rowOf(row).some((cell) => cells.has(cell));
  // "To pay by" has its value where it has a date.
  const dated = new Set(dates.flatMap(({ label, sentence }) => [label[0], sentence.words[0]]));
  // With other words in it, it may be a heading, unless it goes on a table of sums.
  const isLabel = (block: Block) =>
    isWholly(block, "total", "amountDue", "amount", "minimum") ||
    (!/[.?!]$/.test(block.text) &&
      (block.text.endsWith(":") ||
        namesCurrency(block.text) ||
        hasSum(neighbourOf(block, "above", ROW_GAP))));
  return unusedLabels(document, amounts).filter(
    (block) =>
      !cells.has(block) &&
      (!dated.has(block.words[0]) || has(block.cues, "amount") || !has(block.cues, "due")) &&
      !(block.after && cells.has(block.after)) &&
      (has(block.cues, "amountDue", "minimum") || isTotal({ close: block.cues, isField: true })) &&
      !isPart({ close: block.cues }) &&
      !has(block.cues, "previous", "next", "threat") &&
      isLabel(block),
  );
}

/** A label without its figure speaks against every sum that it would have beaten. */
function isBeatenByBlank(best: WeighedAmount, rivals: WeighedAmount[], bill: Bill): boolean {
  const isRequested =
    best.isDue || (best.isAskedFor && (best.score >= SURE || has(best.wide, "ask")));
  // Of several sums that are called due, each may be for one part. A minimum beats them all.
  const mayBeMore = rivals.some(({ isDue }) => isDue) || occurs(bill.document, "minimum");
  if (isRequested && !mayBeMore) return false;
  return blankLabels(bill).some(
    ({ cues, start }) =>
      has(cues, "amountDue", "minimum") ||
      (!isRequested && (start > best.start || !has(best.close, "total"))),
  );
}

/** "Please pay £ by 3 May". */
const hasLostItsSum = ({ sentence }: WeighedDate, { document, amounts }: Bill) =>
  namesCurrency(document.text.slice(sentence.start, sentence.end)) &&
  !amounts.some((sum) => sum.sentence === sentence);

/** The date is an instalment's, and the sum that of them all. */
function isWholeOfPlan(best: WeighedAmount, date: WeighedDate, { instalments }: Bill): boolean {
  if (has(best.wide, "instalment", "rate", "share")) return false;
  const isCalledSo = has(date.isField ? [...date.wide, ...date.nearby] : date.close, "instalment");
  return instalments.includes(date)
    ? isCalledSo || date.isScheduled || instalments.length > 2
    : !best.isDue &&
        isTotal(best) &&
        named(date.close, "instalment").some(({ end }) => end < date.end);
}

/** Whether the bill shows that the sum to pay is another one, which was not read. */
export function standsInForMissingSum(
  best: WeighedAmount,
  rivals: WeighedAmount[],
  bill: Bill,
  date: WeighedDate | undefined,
): boolean {
  if (best.isWithDate || has(best.close, "minimum")) return false;
  if (date && isWholeOfPlan(best, date, bill)) return true;
  // What is called due is mostly what the date's sentence repeats.
  const mayDiffer = date && (!best.isDue || has(date.wide, "instalment", "share"));
  return (mayDiffer && hasLostItsSum(date, bill)) || isBeatenByBlank(best, rivals, bill);
}

/** A fee that has been charged follows a bare price, which is then not all. */
export const hasFeeOnTop = (best: WeighedAmount, all: WeighedAmount[]): boolean =>
  !best.isAskedFor &&
  !isTotal(best) &&
  (!best.isField || best.score < SURE) &&
  all.some(
    (sum) =>
      sum.start > best.start &&
      has(sum.close, "fee") &&
      !has(sum.wide, "included", "threat", "condition", "or", "may", "rate") &&
      !isHypothetical(sum) &&
      !isSmallPrint(sum.sentence.block),
  );
