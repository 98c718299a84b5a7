import type { WeighedDate } from "../deadlines/weighDates";
import { clearWinner, ranked } from "../document/weigh";
import { checkDigitsOf } from "./checkDigits";
import type { Reference } from "./weighReferences";

/** Its check digits fail, or a camera may have taken a 0 for an O, which nothing would notice. */
const isDoubtful = ({ key, text, sentence }: Reference) =>
  checkDigitsOf(key) === "wrong" || (sentence.block.lines[0]?.box && /O\d|\d[OIl]/.test(text));

/** How far it is beside or below a date. */
function distanceOf({ sentence: { block } }: Reference, date: WeighedDate | undefined): number {
  const from = date?.sentence.block;
  return from && block.page === from.page && block.bottom > from.top
    ? 3 * (block.top - from.top) + Math.max(0, block.left - from.right, from.left - block.right)
    : Number.POSITIVE_INFINITY;
}

/** The nearest one, unless that is nearer still to another instalment, as when its own was not read. */
function onSlipOf(date: WeighedDate | undefined, references: Reference[], plan: WeighedDate[]) {
  const [nearest] = references
    .filter((each) => Number.isFinite(distanceOf(each, date)))
    .sort((a, b) => distanceOf(a, date) - distanceOf(b, date));
  return nearest && plan.every((other) => distanceOf(nearest, other) >= distanceOf(nearest, date))
    ? nearest
    : undefined;
}

/** What the transfer for a date has to quote. Each slip of a `plan` can have its own. */
export function chooseReference(
  date: WeighedDate | undefined,
  references: Reference[],
  plan: WeighedDate[],
): Reference | undefined {
  const [best, ...others] = ranked(references);
  if (!best) return;
  const equals = [
    best,
    ...others.filter(({ key, score }) => key.length === best.key.length && score >= best.score - 1),
  ];
  const isOnSlips =
    equals.some(({ key }) => key !== best.key) && equals.every(({ score }) => score >= 9);
  const reference = isOnSlips ? onSlipOf(date, equals, plan) : clearWinner(references);
  if (!reference || isDoubtful(reference)) return;
  return isOnSlips ? { ...reference, isForOnePayment: true } : reference;
}
