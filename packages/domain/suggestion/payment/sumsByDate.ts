import { daysBetween } from "../../time/wallTime";
import type { WeighedDate } from "../deadlines/weighDates";
import { has, named } from "../document/cues";
import type { Block } from "../document/document";
import { amountsWith } from "./amountsWith";
import type { Bill } from "./bill";
import type { Amount } from "./findAmounts";

/** Which of a bill's sums go with the proposed date, and which with others. */
export type SumsByDate = {
  date: WeighedDate | undefined;
  isInstalment: boolean;
  /** It is open and ahead, and the rest of its plan is paid. */
  isLastInstalment: boolean;
  asksForShare: boolean;
  withDate: Amount[];
  /** Where the date has no sum: the only one of the next sentence, if it is the first price. */
  priceAfterDate: Amount | undefined;
  withLaterDate: Set<Amount>;
  laterCells: Set<Block>;
  paid: Set<Amount>;
};

/** "Pay the deposit by 2 April", but not "the rent and deposit" or "the total less the deposit". */
const isForShareAlone = ({ close }: WeighedDate) =>
  !has(close, "total", "amountDue", "plus") &&
  named(close, "share").some(({ first: { previous }, last }) =>
    [previous.previous, previous, last.next].every(({ is }) => !is.and),
  );

function priceAfter({ sentence }: WeighedDate, sums: Amount[]): Amount | undefined {
  const { sentences } = sentence.block;
  const next = sentences[sentences.indexOf(sentence) + 1];
  const at = sums.findIndex(({ close }) => has(close, "amount"));
  return sums[at]?.sentence === next && sums[at + 1]?.sentence !== next ? sums[at] : undefined;
}

export function sumsByDate(
  { document, dates, demands, instalments }: Bill,
  date: WeighedDate | undefined,
  sums: Amount[],
): SumsByDate {
  const today = document.now.date;
  const dayOf = ({ due }: WeighedDate) => (due.date > today ? daysBetween(today, due.date) : 0);
  const sumsOf = (other: WeighedDate) => amountsWith(other, sums);
  const isInstalment = date !== undefined && instalments.includes(date);
  const payments = demands.filter(
    (other) => other === date || (other.action === "pay" && other.due.date >= today),
  );
  const withDate = payments
    .filter((other) => date && dayOf(other) === dayOf(date) && (other === date || !isInstalment))
    .flatMap(sumsOf);
  // Where the date has a sum of its own, any later day's is another price: "from 26 May, £70".
  const later = (withDate.length > 0 ? dates : payments)
    .filter(
      (other) =>
        date &&
        dayOf(other) > dayOf(date) &&
        (other.isScheduled || !other.isField || payments.includes(other)),
    )
    .flatMap(sumsOf);
  return {
    date,
    isInstalment,
    isLastInstalment:
      Boolean(date?.isOpen && dayOf(date) > 0) && dates.some(({ isPaid }) => isPaid),
    asksForShare: date !== undefined && isForShareAlone(date),
    withDate,
    priceAfterDate: date && withDate.length === 0 ? priceAfter(date, sums) : undefined,
    withLaterDate: new Set(later),
    laterCells: new Set(later.map(({ sentence }) => sentence.block)),
    paid: new Set(dates.filter(({ isPaid }) => isPaid).flatMap(sumsOf)),
  };
}
