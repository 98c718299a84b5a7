import { firstIndexWhere } from "../../lib/firstIndexWhere";
import { type Pausable, pausableMap } from "../../time/pausable";
import { daysBetween } from "../../time/wallTime";
import { isDiscount } from "../deadlines/dateRole";
import type { WeighedDate } from "../deadlines/weighDates";
import { has, isWholly, named } from "../document/cues";
import { type Block, type Document, isProse } from "../document/document";
import { neighbourOf, rowOf, walk } from "../document/neighbours";
import { clearWinner, tally, weigh } from "../document/weigh";
import { LARGE_PRINT, isSmallPrint } from "../document/zones";
import { isLowerCase, overlap } from "../text/word";
import { ROW_GAP, isInOldColumn, resultOf } from "./columns";
import { isDoubtful, isMisread } from "./doubtfulAmount";
import { type Amount, isBound, isHypothetical, sumsDue } from "./findAmounts";

/** What has been found in a document that asks for money. */
export type Bill = {
  document: Document;
  amounts: Amount[];
  /** All that it has, and those by which something is asked. */
  dates: WeighedDate[];
  demands: WeighedDate[];
  instalments: WeighedDate[];
  /** It is a short message that gives an account. */
  asksForTransfer: boolean;
};

/** Few bills are paid longer in advance. */
const FAR_DAYS = 120;

/** The sums that go with a date: in its sentence, or else nearest in its row, or right above it. */
export function amountsWith(date: WeighedDate, all: Amount[]): Amount[] {
  const { block } = date.sentence;
  const firstOn = (page: number) =>
    firstIndexWhere(all, ({ sentence }) => sentence.block.page >= page);
  const values = all.slice(firstOn(block.page), firstOn(block.page + 1));
  const said = values.filter(({ sentence }) => sentence === date.sentence);
  if (said.length > 0) return said;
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
  // Where dates and sums take turns in a row, its end shows which comes first in each pair.
  const last = walk(block, "after").findLast(
    (cell) => isSum(cell) || (cell.isBareValue && cell.words.length === block.words.length),
  );
  const partner = last && (isSum(last) ? block.after : block.before);
  const paired = date.isField && partner?.isBareValue ? [partner] : [];
  const cell = [...paired, ...row, ...stacked].find(isSum);
  return values.filter(({ sentence }) => sentence.block === cell);
}

const centsOf = (key: string) => Math.round(Number(key) * 100);
const isTotal = ({ close, isField }: Amount) =>
  has(close, "total") || (isField && has(close, "included") && has(close, "part", "amount", "fee"));
const isPart = ({ close }: Amount) => has(close, "part") && !has(close, "included", "amountDue");

/** The second sum of "£145, of which £30 is for the rack". */
const isShareOf = (whole: Amount | undefined, { sentence, start, close }: Amount) =>
  whole?.sentence === sentence &&
  !has(close, "total", "amountDue", "pay") &&
  named(sentence.cues, "included").some((cue) => cue.end < start && /[,(]/.test(cue.first.gap));

const couldBeTime = ({ currency, sentence, key }: Amount) =>
  !currency && isProse(sentence.words) && /^1?\d\.[0-5][05]$/.test(key);

/** "Pay the deposit by 2 April", but not "the rent and deposit" or "the total less the deposit". */
const isForShareAlone = ({ close }: WeighedDate) =>
  !has(close, "total", "amountDue", "plus") &&
  named(close, "share").some(({ first: { previous }, last }) =>
    [previous.previous, previous, last.next].every(({ is }) => !is.and),
  );

/** In running text, a sum that follows from two just before it is what they come to. */
function isWorkedOut({ key }: Amount, earlier: Amount[]): boolean {
  const cents = earlier.map((each) => centsOf(each.key));
  return cents.some((a, index) =>
    cents.slice(index + 1).some((b) => a !== 2 * b && [a + b, a - b].includes(centsOf(key))),
  );
}

/** The sum to pay by a date, or the whole bill's where it has no date. */
export function* chooseAmount(
  { document, amounts, dates, demands, instalments, asksForTransfer }: Bill,
  date: WeighedDate | undefined,
): Pausable<Amount | undefined> {
  const sums = amounts.filter(
    (sum, index) =>
      Number(sum.key) > 0 &&
      !isShareOf(amounts[index - 1], sum) &&
      !couldBeTime(sum) &&
      !isBound(sum),
  );
  const counts = tally(sums.map(({ key }) => key));
  const hasSumDue = sumsDue(sums).length > 0;
  const cells = new Map(amounts.map(({ sentence, key }) => [sentence.block, centsOf(key)]));
  const results = new Map(
    yield* pausableMap(
      sums,
      (sum) => [sum, sum.isField && resultOf(sum.sentence.block, cells)] as const,
    ),
  );
  // "From September the fee is £52."
  const farAhead = new Set(
    dates.flatMap(({ due, phrase, isRange, sentence }) =>
      date &&
      phrase &&
      !isRange &&
      due.date > date.due.date &&
      daysBetween(date.due.date, due.date) > FAR_DAYS &&
      sentence !== date.sentence
        ? sentence
        : [],
    ),
  );
  const certain = sums.filter((sum) => !isHypothetical(sum) && !farAhead.has(sum.sentence));
  const prices = new Set(
    certain
      .filter(
        (sum) =>
          (has(sum.close, "amount", "pay", "total", "amountDue") &&
            !has(sum.close, "previous", "fee")) ||
          results.get(sum) ||
          counts.size === 1,
      )
      .map(({ key }) => key),
  );
  const plausible = new Set(
    certain
      .filter(
        ({ close, wide, sentence }) =>
          !isSmallPrint(sentence.block) &&
          !has(close, "previous", "next", "fee", "rate") &&
          !has(wide, "threat"),
      )
      .map(({ key }) => key),
  );
  const largestTotal = Math.max(
    ...sums
      .filter(
        (sum) => (isTotal(sum) || has(sum.close, "amountDue") || results.get(sum)) && !isPart(sum),
      )
      .map(({ key }) => Number(key)),
  );
  const today = document.now.date;
  const dayOf = ({ due }: WeighedDate) => (due.date > today ? daysBetween(today, due.date) : 0);
  const payments = demands.filter(
    (other) => other === date || (other.action === "pay" && other.due.date >= today),
  );
  const withDate = payments.flatMap((other) =>
    date && dayOf(other) === dayOf(date) && (other === date || !instalments.includes(date))
      ? amountsWith(other, sums)
      : [],
  );
  // Where the date has a sum of its own, any later day's is another price: "from 26 May, £70".
  const later = (withDate.length > 0 ? dates : payments).filter(
    (other) =>
      date &&
      dayOf(other) > dayOf(date) &&
      (other.isScheduled || !other.isField || payments.includes(other)),
  );
  const withOtherDate = new Set(later.flatMap((other) => amountsWith(other, sums)));
  const laterCells = new Set([...withOtherDate].map(({ sentence }) => sentence.block));
  const sentences = date?.sentence.block.sentences ?? [];
  const afterDate =
    date && withDate.length === 0 && sentences[sentences.indexOf(date.sentence) + 1];
  const asksForShare = date && isForShareAlone(date);
  const firstPrice = sums.find(({ close }) => has(close, "amount"));
  const oldPrices = new Set(
    sums
      .filter((sum) => sum.isField && !withDate.includes(sum))
      .map(({ sentence }) => sentence.block)
      .filter((cell) => isInOldColumn(cell, cells)),
  );
  const paid = new Set(dates.flatMap((other) => (other.isPaid ? amountsWith(other, sums) : [])));

  const candidates = yield* pausableMap(sums, (amount, index) => {
    const { close, wide, key, isField } = amount;
    const { block } = amount.sentence;
    const { size, before, above } = block;
    const result = results.get(amount);
    const isDue =
      has(close, "amountDue") || (isField && has(close, "due") && !has(close, "threat"));
    const isWithDate = withDate.includes(amount);
    const isInClause =
      isWithDate &&
      date &&
      (overlap(date.clause, amount) ||
        (date.isScheduled && block.isBareValue && before === date.sentence.block));
    const isShareDue =
      asksForShare &&
      (isField || isWithDate) &&
      !isTotal(amount) &&
      (has(close, "share") || (isField && before && has(before.cues, "share")));
    const hasLabelBeside = close.some(
      (cue) => overlap(cue, amount.sentence) || (before && overlap(cue, before)),
    );
    // In a text without layout, each cell has a line of its own, and sums add up by chance.
    const hasLabelAbove = !block.lines[0]?.box && above && !above.isBareValue && !above.after;
    const isItem =
      isField &&
      !isWithDate &&
      !hasLabelBeside &&
      !result &&
      [neighbourOf(block, "above", ROW_GAP), neighbourOf(block, "below", ROW_GAP)].some(
        (cell) => cell && cells.has(cell) && cell.isBareValue,
      );
    const score = weigh(document, "amount", amount, {
      dueLabel: isDue,
      inRunningText: !isField && (isDue || isTotal(amount)),
      underNextBill: !isField && has(amount.nearby, "next"),
      totalLabel: (isTotal(amount) && !isDue) || (result === "sum" && !before && !hasLabelAbove),
      amountLabel: has(close, "amount") && !has(close, "total", "amountDue"),
      onSlip: above?.before && has(above.before.cues, "slip") && has(close, "amount"),
      toBePaid: has(close, "pay", "due") && !isDue,
      request: !isField && has(wide, "ask"),
      withDate: isWithDate,
      inClauseOfDate: isInClause,
      priceAfterDate:
        amount === firstPrice &&
        amount.sentence === afterDate &&
        sums[index + 1]?.sentence !== afterDate,
      shareOfDate: isShareDue,
      instalmentOfDate: isWithDate && date && instalments.includes(date),
      discountOfDate:
        date &&
        isDiscount(date) &&
        (has(close, "discount") || (isWithDate && withDate.length === 1)) &&
        Number(key) > largestTotal / 3,
      minimum: isField && has(close, "minimum"),
      largePrint: size > LARGE_PRINT,
      smallPrint: !isField && !isWithDate && isSmallPrint(block),
      repeated: (counts.get(key) ?? 0) > 1,
      largestTotal: Number(key) === largestTotal,
      onlyPrice: prices.size === 1 && prices.has(key) && !(isField && (isDue || isTotal(amount))),
      onlySumOfBill:
        date?.action === "pay" && plausible.size === 1 && plausible.has(key) && amount.currency,
      onlySumOfMessage: asksForTransfer && counts.size === 1 && amount.currency,
      besideSumDue: hasSumDue && isTotal(amount) && !isDue,
      part:
        (isPart(amount) && !isInClause && !isShareDue) ||
        (has(close, "discount") && Number(key) <= largestTotal / 3),
      anotherBill:
        has(close, "previous", "next", "paid", "credit", "otherParty") || paid.has(amount),
      oldPrice: oldPrices.has(block),
      newTotal: result === "sum" && !isTotal(amount) && before && oldPrices.has(before),
      fee: has(close, "fee") && !has(close, "included"),
      rate: has(close, "rate"),
      inOffer: has(close, "offer") && !(isWithDate || isDue || isTotal(amount)),
      whenLate: has(isWithDate ? close : wide, "threat"),
      besidePlan:
        !isWithDate &&
        date?.isScheduled &&
        instalments.includes(date) &&
        !has(close, "instalment", "rate"),
      hypothetical: !isInClause && isHypothetical(amount),
      withOtherDate:
        !isWithDate && (withOtherDate.has(amount) || (result && above && laterCells.has(above))),
      inColumn: isItem,
      workedOut:
        !isField &&
        !isSmallPrint(block) &&
        isWorkedOut(amount, sums.slice(Math.max(0, index - 3), index)),
      addsUp: result === "sum" && (isTotal(amount) || isDue || !hasLabelAbove),
      remainder: result === "remainder" && !isDue && !hasSumDue,
    });
    const isAskedFor = isDue || isWithDate || has(close, "pay", "due");
    return Object.assign(amount, { score, isItem, isAskedFor, isDue: isDue || isWithDate });
  });
  const best = clearWinner(candidates);
  if (!best || isDoubtful(best, candidates, { document, dates, date })) return;
  // A sum that follows from those before it was read rightly.
  const earlier = amounts.filter(({ start }) => start < best.start).slice(-3);
  return isWorkedOut(best, earlier) || !isMisread(best, candidates) ? best : undefined;
}
