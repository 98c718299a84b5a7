import { type Pausable, pausableMap } from "../../time/pausable";
import { isDiscount } from "../deadlines/dateRole";
import { has } from "../document/cues";
import type { Block } from "../document/document";
import { evidenceOf, weighEvidence } from "../document/weigh";
import { LARGE_PRINT, isSmallPrint } from "../document/zones";
import { overlap } from "../text/word";
import type { Bill } from "./bill";
import { isInOldColumn, isItem } from "./columns";
import { type Amount, isHypothetical } from "./findAmounts";
import type { SumsByDate } from "./sumsByDate";
import { type Survey, isPart, isTotal, isWorkedOut } from "./surveySums";

export type WeighedAmount = Amount & {
  score: number;
  /** The document says to pay it, or gives it the proposed date. A mere total is not asked for. */
  isAskedFor: boolean;
  /** It is called due, or has the proposed date. */
  isDue: boolean;
  isWithDate: boolean;
  /** One of a column, with no label of its own. */
  isItem: boolean;
  isOldPrice: boolean;
};

/** A sum with less may have won only because the right one was missed. */
export const SURE = 6.5;

/** What several kinds of signs ask about a sum. */
type Role = ReturnType<typeof roleOf>;

function roleOf(amount: Amount, { date, withDate, asksForShare }: SumsByDate) {
  const { close, isField, sentence } = amount;
  const { before, isBareValue } = sentence.block;
  const isWithDate = withDate.includes(amount);
  const isCalledTotal = isTotal(amount);
  return {
    isCalledDue: has(close, "amountDue") || (isField && has(close, "due") && !has(close, "threat")),
    isCalledTotal,
    isWithDate,
    isInClause:
      isWithDate &&
      date &&
      (overlap(date.clause, amount) ||
        (date.isScheduled && isBareValue && before === date.sentence.block)),
    isShareDue:
      asksForShare &&
      (isField || isWithDate) &&
      !isCalledTotal &&
      (has(close, "share") || (isField && before && has(before.cues, "share"))),
  };
}

/** What the words around it call it. */
function wordSigns(amount: Amount, role: Role, { hasSumDue, largestTotal }: Survey) {
  const { close, wide, nearby, key, isField } = amount;
  const { isCalledDue, isCalledTotal, isWithDate, isInClause } = role;
  return {
    dueLabel: isCalledDue,
    inRunningText: !isField && (isCalledDue || isCalledTotal),
    underNextBill: !isField && has(nearby, "next"),
    amountLabel: has(close, "amount") && !has(close, "total", "amountDue"),
    toBePaid: has(close, "pay", "due") && !isCalledDue,
    request: !isField && has(wide, "ask"),
    minimum: isField && has(close, "minimum"),
    besideSumDue: hasSumDue && isCalledTotal && !isCalledDue,
    part:
      (isPart(amount) && !isInClause && !role.isShareDue) ||
      (has(close, "discount") && Number(key) <= largestTotal / 3),
    fee: has(close, "fee") && !has(close, "included"),
    rate: has(close, "rate"),
    inOffer: has(close, "offer") && !(isWithDate || isCalledDue || isCalledTotal),
    whenLate: has(isWithDate ? close : wide, "threat"),
    hypothetical: !isInClause && isHypothetical(amount),
  };
}

/** Which date it goes with. */
function dateSigns(amount: Amount, role: Role, survey: Survey, byDate: SumsByDate) {
  const { close, key, sentence } = amount;
  const { above } = sentence.block;
  const { isWithDate } = role;
  const { date, isInstalment } = byDate;
  return {
    withDate: isWithDate,
    inClauseOfDate: role.isInClause,
    priceAfterDate: amount === byDate.priceAfterDate,
    shareOfDate: role.isShareDue,
    instalmentOfDate: isWithDate && (isInstalment || byDate.isLastInstalment),
    discountOfDate:
      date &&
      isDiscount(date) &&
      (has(close, "discount") || (isWithDate && byDate.withDate.length === 1)) &&
      Number(key) > survey.largestTotal / 3,
    anotherBill:
      has(close, "previous", "next", "paid", "credit", "otherParty") || byDate.paid.has(amount),
    besidePlan:
      !isWithDate && date?.isScheduled && isInstalment && !has(close, "instalment", "rate"),
    withOtherDate:
      !isWithDate &&
      (byDate.withLaterDate.has(amount) ||
        (survey.results.get(amount) && above && byDate.laterCells.has(above))),
  };
}

/** Under "Amount", with "Currency" beside that or, in a text without layout, in the same line. */
const isOnSlip = ({ close, isField, sentence: { block } }: Amount) =>
  has(close, "amount") &&
  (has(block.above?.before?.cues ?? [], "slip") || (isField && has(close, "slip")));

/** Where and how it is printed. `oldPrices` are the cells that stand there only for comparison. */
function layoutSigns(amount: Amount, role: Role, survey: Survey, oldPrices: Set<Block>) {
  const { block } = amount.sentence;
  const { before, above } = block;
  const { isCalledDue, isCalledTotal, isWithDate } = role;
  const result = survey.results.get(amount);
  // In a text without layout, each cell has a line of its own, and sums add up by chance.
  const hasLabelAbove = !block.lines[0]?.box && above && !above.isBareValue && !above.after;
  return {
    totalLabel: (isCalledTotal && !isCalledDue) || (result === "sum" && !before && !hasLabelAbove),
    onSlip: isOnSlip(amount),
    largePrint: block.size > LARGE_PRINT,
    smallPrint: !amount.isField && !isWithDate && isSmallPrint(block),
    oldPrice: oldPrices.has(block),
    newTotal: result === "sum" && !isCalledTotal && before && oldPrices.has(before),
    inColumn: !isWithDate && !result && isItem(amount, survey.cells),
    addsUp: result === "sum" && (isCalledTotal || isCalledDue || !hasLabelAbove),
    remainder: result === "remainder" && !isCalledDue && !survey.hasSumDue,
  };
}

/** How it compares with the other sums. `earlier` are those just before it. */
function comparisonSigns(amount: Amount, role: Role, survey: Survey, earlier: Amount[]) {
  const { key, isField, sentence } = amount;
  return {
    repeated: (survey.counts.get(key) ?? 0) > 1,
    largestTotal: Number(key) === survey.largestTotal,
    onlyPrice: key === survey.onlyPrice && !(isField && (role.isCalledDue || role.isCalledTotal)),
    workedOut: !isField && !isSmallPrint(sentence.block) && isWorkedOut(amount, earlier),
  };
}

/** Scores each sum by how surely it is the one to pay by the proposed date. */
export function weighAmounts(
  { document, asksForTransfer }: Bill,
  survey: Survey,
  byDate: SumsByDate,
): Pausable<WeighedAmount[]> {
  const { sums, counts, cells, onlyPlausible } = survey;
  const oldPrices = new Set(
    sums
      .filter((sum) => sum.isField && !byDate.withDate.includes(sum))
      .map(({ sentence }) => sentence.block)
      .filter((cell) => isInOldColumn(cell, cells)),
  );
  return pausableMap(sums, (amount, index) => {
    const { close, key, currency } = amount;
    const role = roleOf(amount, byDate);
    const layout = layoutSigns(amount, role, survey, oldPrices);
    const earlier = sums.slice(Math.max(0, index - 3), index);
    const score = weighEvidence(document, "amount", amount, [
      ...evidenceOf(wordSigns(amount, role, survey)),
      ...evidenceOf(dateSigns(amount, role, survey, byDate)),
      ...evidenceOf(layout),
      ...evidenceOf(comparisonSigns(amount, role, survey, earlier)),
      ...evidenceOf({
        onlySumOfBill: byDate.date?.action === "pay" && key === onlyPlausible && currency,
        onlySumOfMessage: asksForTransfer && counts.size === 1 && currency,
      }),
    ]);
    const { isWithDate } = role;
    const isDue = role.isCalledDue || isWithDate;
    const isAskedFor = isDue || has(close, "pay", "due");
    return Object.assign(amount, {
      score,
      isItem: layout.inColumn,
      isOldPrice: layout.oldPrice,
      isAskedFor,
      isDue,
      isWithDate,
    });
  });
}
