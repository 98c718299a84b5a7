import type { WeighedDate } from "../deadlines/weighDates";
import { has, named } from "../document/cues";
import type { Document, Value } from "../document/document";
import { walk } from "../document/neighbours";
import { ENOUGH } from "../document/weigh";
import { isSmallPrint } from "../document/zones";
import { ROW_GAP } from "./columns";
import type { Amount } from "./findAmounts";
import { looseLabels } from "./looseLabels";
import type { WeighedAmount } from "./weighAmounts";

/** A sum with less may have won only because the right one was missed. */
const SURE = 6.5;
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

/** A deposit or a late fee stands under it, and what that comes to was not read. */
function isSubtotal({ sentence, isField, key }: Amount, all: Amount[]): boolean {
  if (!isField) return false;
  const under = walk(sentence.block, "below", ROW_GAP);
  const last = all.findLast((sum) => under.includes(sum.sentence.block));
  return (
    last?.isField === true &&
    has(last.close, "share", "received", "fee") &&
    !has(last.close, "included", "threat", "condition") &&
    !all.some((sum) => sum.key === key && sum.start >= last.start)
  );
}

/** Whether the document gives reason to think that another sum than the best one is meant. */
export function isDoubtful(
  best: WeighedAmount,
  all: WeighedAmount[],
  { document, dates, date }: { document: Document; dates: Value[]; date: WeighedDate | undefined },
): boolean {
  const rivals = all.filter(({ key, score }) => key !== best.key && score >= ENOUGH);
  if (all.some((other) => other.key !== best.key && isOneOfTwo(best, other, dates))) return true;
  if (hasMoreOnTop(best, document) || (date && !best.isDue && isForOtherThanTotal(date, best)))
    return true;
  if (!best.isAskedFor && isSubtotal(best, all)) return true;
  if (rivals.some(({ score, isAskedFor }) => isAskedFor && score > best.score - LEVEL)) return true;
  if (best.score >= SURE) return false;
  const hasRival = rivals.some(({ score, isAskedFor }) => isAskedFor && score > best.score - NEAR);
  if (hasRival || best.isItem || (!best.isField && isSmallPrint(best.sentence.block))) return true;
  // The figure beside "Amount due" was not read, and a total need not be the same.
  return !best.isAskedFor && looseLabels(document, all).some(({ cues }) => has(cues, "amountDue"));
}
