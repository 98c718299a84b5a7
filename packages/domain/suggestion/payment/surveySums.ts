import { type Pausable, pausableMap } from "../../time/pausable";
import { daysBetween } from "../../time/wallTime";
import type { WeighedDate } from "../deadlines/weighDates";
import { has, named } from "../document/cues";
import { type Block, type Sentence, isProse } from "../document/document";
import { tally } from "../document/weigh";
import { isSmallPrint } from "../document/zones";
import type { Bill } from "./bill";
import { type Result, isItem, resultOf } from "./columns";
import { type Amount, isBound, isHypothetical, isSumDue } from "./findAmounts";

/** What a bill's sums show when they are taken together. */
export type Survey = {
  /** The amounts that could be the one to pay. */
  sums: Amount[];
  /** How often each key occurs. */
  counts: Map<string, number>;
  /** All amounts in cents, by their cells. */
  cells: Map<Block, number>;
  results: Map<Amount, Result | undefined>;
  hasSumDue: boolean;
  largestTotal: number;
  /** The key of the only sum that is called a price, */
  onlyPrice: string | undefined;
  /** and of the only one that nothing speaks against. */
  onlyPlausible: string | undefined;
};

/** Few bills are paid longer in advance. */
const FAR_DAYS = 120;

export const centsOf = (key: string): number => Math.round(Number(key) * 100);

export const isTotal = ({ close, isField }: Pick<Amount, "close" | "isField">): boolean =>
  has(close, "total") || (isField && has(close, "included") && has(close, "part", "amount", "fee"));

export const isPart = ({ close }: Pick<Amount, "close">): boolean =>
  has(close, "part") && !has(close, "included", "amountDue");

/** In running text, a sum that follows from two just before it is what they come to. */
export function isWorkedOut({ key }: Amount, earlier: Amount[]): boolean {
  const cents = earlier.map((each) => centsOf(each.key));
  return cents.some((a, index) =>
    cents.slice(index + 1).some((b) => a !== 2 * b && [a + b, a - b].includes(centsOf(key))),
  );
}

/** The second sum of "£145, of which £30 is for the rack". */
const isShareOf = (whole: Amount | undefined, { sentence, start, close }: Amount) =>
  whole?.sentence === sentence &&
  !has(close, "total", "amountDue", "pay") &&
  named(sentence.cues, "included").some((cue) => cue.end < start && /[,(]/.test(cue.first.gap));

const couldBeTime = ({ currency, sentence, key }: Amount) =>
  !currency && isProse(sentence.words) && /^1?\d\.[0-5][05]$/.test(key);

/** "From September the fee is £52." */
function sentencesFarAhead(dates: WeighedDate[], date: WeighedDate | undefined): Set<Sentence> {
  const isFarAhead = ({ due, phrase, isRange, sentence }: WeighedDate) =>
    date &&
    phrase &&
    !isRange &&
    due.date > date.due.date &&
    daysBetween(date.due.date, due.date) > FAR_DAYS &&
    sentence !== date.sentence;
  return new Set(dates.filter(isFarAhead).map(({ sentence }) => sentence));
}

const isCalledPrice = ({ close }: Amount) =>
  has(close, "amount", "pay", "total", "amountDue") && !has(close, "previous", "fee");

const isPlausible = ({ close, wide, sentence }: Amount) =>
  !isSmallPrint(sentence.block) &&
  !has(close, "previous", "next", "fee", "rate") &&
  !has(wide, "threat");

const onlyKeyOf = (sums: Amount[]) =>
  sums.every(({ key }) => key === sums[0]?.key) ? sums[0]?.key : undefined;

export function* surveySums(
  { amounts, dates }: Bill,
  date: WeighedDate | undefined,
): Pausable<Survey> {
  const sums = amounts.filter(
    (sum, index) =>
      Number(sum.key) > 0 &&
      !isShareOf(amounts[index - 1], sum) &&
      !couldBeTime(sum) &&
      !isBound(sum),
  );
  const counts = tally(sums.map(({ key }) => key));
  const cells = new Map(amounts.map(({ sentence, key }) => [sentence.block, centsOf(key)]));
  const results = new Map(
    yield* pausableMap(
      sums,
      (sum) => [sum, sum.isField ? resultOf(sum.sentence.block, cells) : undefined] as const,
    ),
  );
  const farAhead = sentencesFarAhead(dates, date);
  const certain = sums.filter((sum) => !isHypothetical(sum) && !farAhead.has(sum.sentence));
  const totals = sums.filter(
    (sum) => (isTotal(sum) || has(sum.close, "amountDue") || results.get(sum)) && !isPart(sum),
  );
  return {
    sums,
    counts,
    cells,
    results,
    // The rows under the head "Outstanding" are parts of what is due.
    hasSumDue: sums.some((sum) => isSumDue(sum) && !isItem(sum, cells)),
    largestTotal: Math.max(...totals.map(({ key }) => Number(key))),
    onlyPrice: onlyKeyOf(
      certain.filter((sum) => isCalledPrice(sum) || results.get(sum) || counts.size === 1),
    ),
    onlyPlausible: onlyKeyOf(certain.filter(isPlausible)),
  };
}
