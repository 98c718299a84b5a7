import type { WallDate } from "../../time/wallTime";
import { has, named } from "../document/cues";
import { type Document, type Sentence, lettered } from "../document/document";
import { neighbourOf, rowOf } from "../document/neighbours";
import { hasContact } from "../document/zones";
import { overlap } from "../text/word";
import type { Amount } from "./findAmounts";

// A shop's invoice seldom says "paid". It names how, or lists the payment under its total.

const SMALL_WORD = 3;
// In line heights.
const ROW_GAP = 1.5;

const sizeOf = ({ key }: Amount) => Math.abs(Number(key));

/** "Visa ending 4242" is how it was paid. "PayPal or transfer" and "PayPal to …" are how it can be. */
export function namesOneWay({ words, cues, block }: Sentence): boolean {
  const ways = named(cues, "checkout");
  const labels = named(cues, "method", "pay").filter(({ first }) => first === words[0]);
  return (
    !hasContact(block) &&
    ways.every((way, at) => {
      const before = ways[at - 1];
      return !before || (way.first.previous === before.last && !/[,/]/.test(way.first.gap));
    }) &&
    lettered(words).every(
      (word) =>
        [...ways, ...labels].some((cue) => overlap(cue, word)) ||
        (!word.is.to && (word.text.length <= SMALL_WORD || word.next.digits !== undefined)),
    )
  );
}

/** Whether a sum in the sentence or its row is less than the bill's, as a deposit is. */
export function isAboutPart(sentence: Sentence, amounts: Amount[]): boolean {
  const row = rowOf(sentence.block);
  const whole = Math.max(...amounts.map(sizeOf));
  return amounts.some(
    (sum) => (sum.sentence === sentence || row.includes(sum.sentence.block)) && sizeOf(sum) < whole,
  );
}

/** Whether it follows a sum in a table's row, and a further sum stands under that one. */
export function isOneRowOfMore({ block }: Sentence, amounts: Amount[]): boolean {
  const cells = new Set(amounts.filter(sizeOf).map(({ sentence }) => sentence.block));
  return (
    !block.isProse &&
    rowOf(block).some((cell) => {
      const below = cell.right < block.left && neighbourOf(cell, "below", ROW_GAP);
      return below && cells.has(cell) && cells.has(below);
    })
  );
}

/** "The fee for 2026 is paid", on a bill of 2027. The year of a full date may only say when it was paid. */
export const isAboutEarlierYear = ({ words }: Sentence, written: WallDate): boolean =>
  words.some(
    ({ digits, gap, previous, next }) =>
      digits === Number(written.slice(0, 4)) - 1 &&
      gap === " " &&
      !(previous.is.month || previous.previous.is.month) &&
      !(next.digits !== undefined && /^[/-]$/.test(next.gap)),
  );

export const givesTimeToPay = ({ sentences }: Document): boolean =>
  sentences.some(
    ({ cues, block }) =>
      block.zone !== "terms" &&
      (has(cues, "due") ||
        named(cues, "pay").some(({ last: { next } }) => next.is.by || next.is.within) ||
        named(cues, "terms").some(({ last: { next } }) => next.digits && next.end <= block.end)),
  );

/** The last total is followed by a payment of the same size, which was not for an earlier bill. */
export function listsItsPayment(amounts: Amount[]): boolean {
  const sums = amounts.filter((sum) => sum.isField && sizeOf(sum) > 0);
  const total = sums.findLast(({ close }) => has(close, "total", "amountDue"));
  if (!total) return false;
  const equals = sums.filter((sum) => sizeOf(sum) === sizeOf(total));
  const isPayment = ({ close, label, sentence, start }: Amount) =>
    (has(close, "received") || (has(close, "checkout") && !has(close, "amount"))) &&
    !has(close, "negation") &&
    // "Pay with PayPal" is a button. A payment that was made has its day.
    (!has(close, "pay") ||
      [...label, ...sentence.words].some((word) => word.digits && word.end < start));
  return (
    !equals.some(({ close }) => has(close, "previous")) &&
    equals.some((sum) => sum.start > total.start && isPayment(sum))
  );
}
