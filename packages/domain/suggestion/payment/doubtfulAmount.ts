import type { WeighedDate } from "../deadlines/weighDates";
import { has, named } from "../document/cues";
import type { Document, Value } from "../document/document";
import { ENOUGH } from "../document/weigh";
import { isSmallPrint } from "../document/zones";
import type { Bill } from "./bill";
import type { Amount } from "./findAmounts";
import { hasFeeOnTop, standsInForMissingSum } from "./missingSum";
import { isOneRowOfMany, isSubtotal, opensRowOfTotals } from "./runningTotal";
import { isPart } from "./surveySums";
import { SURE, type WeighedAmount } from "./weighAmounts";

/** Sums whose scores are closer than this are about as likely. */
const NEAR = 1.5;
/** Closer than this, chance decides between them. */
const LEVEL = 0.5;

/** Read only once, and either one digit from a sum that is about as likely, or without the comma that the others have. */
export function isMisread(best: WeighedAmount, all: WeighedAmount[]): boolean {
  const others = all.filter(({ key }) => key !== best.key);
  const isOneDigitOff = ({ key }: Amount) =>
    key.length === best.key.length &&
    Array.from(key).filter((digit, place) => digit !== best.key[place]).length === 1;
  const lostComma =
    !best.hasCents &&
    /^\d{4}/.test(best.sentence.block.text.replace(/^\D+/, "")) &&
    others.some(({ hasCents }) => hasCents);
  return (
    others.length === all.length - 1 &&
    (lostComma || others.some((other) => other.score > best.score - NEAR && isOneDigitOff(other)))
  );
}

/** "£45 for one child or £80 for two". With a date each, or as instalments, both hold. */
function isOneOfTwo(best: WeighedAmount, rival: WeighedAmount, dates: Value[]): boolean {
  const { sentence } = best;
  const [first, second] = best.start < rival.start ? [best, rival] : [rival, best];
  return (
    rival.sentence === sentence &&
    named(sentence.cues, "or").some(({ start }) => start > first.end && start < second.start) &&
    !has(sentence.cues, "instalment", "rate", "discount", "minimum") &&
    dates.filter((date) => date.sentence === sentence).length < 2
  );
}

/** "£100 plus VAT". */
const hasMoreOnTop = ({ sentence, end }: Amount, { text }: Document) =>
  named(sentence.cues, "plus").some(({ start }) => start === end + 1) ||
  text.startsWith(" + ", end);

/** "A deposit is due by 2 April" and "pay it plus the late fee by 2 April". */
function isForOtherThanTotal({ close, wide, sentence }: WeighedDate, total: Amount): boolean {
  if (has(wide, "or", "discount", "threat", "condition")) return false;
  if (has(close, "plus")) return has(close, "fee");
  const namesShare =
    has(close, "share") ||
    (!has(wide, "fee", "part") && sentence.words.some(({ gap, is }) => is.of && gap.includes("%")));
  const nearby = has(total.sentence.cues, "total") ? [] : total.nearby;
  return namesShare && !has([...total.wide, ...nearby], "share", "instalment");
}

/** The date has one sum of its own, and not the several items of a total. */
function isDateForOther(best: WeighedAmount, all: WeighedAmount[]): boolean {
  const [own, ...more] = all.filter(({ isWithDate }) => isWithDate);
  return own !== undefined && own.key !== best.key && own.score >= ENOUGH && more.length === 0;
}

/** "Including VAT" labels a total, or else the tax in a larger sum. */
const isTaxOrNet = (sum: Amount, all: Amount[]) =>
  isPart(sum) ||
  (has(sum.close, "part") &&
    !has(sum.close, "total") &&
    all.some(({ key }) => Number(key) > Number(sum.key)));

/** Whether the document gives reason to think that another sum than the best one is meant. */
export function isDoubtful(
  best: WeighedAmount,
  all: WeighedAmount[],
  bill: Bill,
  date: WeighedDate | undefined,
): boolean {
  const { document, amounts, dates } = bill;
  const rivals = all.filter(({ key, score }) => key !== best.key && score >= ENOUGH);
  const hasRivalWithin = (margin: number) =>
    rivals.some(({ score, isAskedFor }) => isAskedFor && score > best.score - margin);
  if (all.some((other) => other.key !== best.key && isOneOfTwo(best, other, dates))) return true;
  if (hasMoreOnTop(best, document) || hasFeeOnTop(best, all)) return true;
  if (date && !best.isDue && isForOtherThanTotal(date, best)) return true;
  if (isDateForOther(best, all)) return true;
  if (!best.isAskedFor && (isSubtotal(best, amounts) || opensRowOfTotals(best, all))) return true;
  if (!best.isDue && best.score <= SURE && isOneRowOfMany(best, amounts)) return true;
  if (hasRivalWithin(LEVEL) || standsInForMissingSum(best, rivals, bill, date)) return true;
  return (
    best.score < SURE &&
    (hasRivalWithin(NEAR) ||
      best.isItem ||
      (!best.isDue && isTaxOrNet(best, all)) ||
      (!best.isField && isSmallPrint(best.sentence.block)))
  );
}
