import { isAllCapitals } from "../../text/letters";
import type { Pausable } from "../../time/pausable";
import { daysBetween } from "../../time/wallTime";
import { isDiscount } from "../deadlines/dateRole";
import type { WeighedDate } from "../deadlines/weighDates";
import { blocksWith, has, named, occurs, sentencesWith } from "../document/cues";
import { type Document, type Value, sourceOf } from "../document/document";
import { headOf } from "../document/labels";
import { rowOf, walk } from "../document/neighbours";
import { isFieldLabel } from "../heading/findHeading";
import { type Name, nameFrom } from "../heading/names";
import { type Span, isLowerCase } from "../text/word";
import { amountsWith } from "./amountsWith";
import type { Bill } from "./bill";
import { chooseAmount } from "./chooseAmount";
import { chooseReference } from "./chooseReference";
import { findAccount, findIbanShapes } from "./findAccount";
import { type Amount, currencyOf } from "./findAmounts";
import type { Instalment, PaymentReading, Sourced } from "./paymentReading";
import { type Reference, weighReferences } from "./weighReferences";

const MAX_INSTALMENTS = 24;

const sourced = (found: Value, value: string): Sourced => ({
  value,
  ...sourceOf(found.sentence.block, found),
});
const sourcedKey = (found: (Value & { key: string }) | undefined) =>
  found ? sourced(found, found.key) : null;
const sourcedText = (found: Reference | undefined) => (found ? sourced(found, found.text) : null);

/** Whether money goes with the proposed date. Many a letter names a sum and asks for none. */
export function asksForMoney(
  chosen: WeighedDate | undefined,
  isBill: boolean,
  amounts: Amount[],
): boolean {
  if (!chosen)
    return (
      isBill &&
      amounts.some(
        ({ isField, wide }) =>
          isField || (has(wide, "ask", "pay", "amountDue", "total") && !has(wide, "cancelled")),
      )
    );
  if (chosen.action === "attend") return has(chosen.close, "pay");
  if (chosen.action === "pay" || has(chosen.wide, "pay")) return true;
  // A reminder can be for papers, and name only the fine for not sending them.
  if (isBill)
    return amounts.some(
      ({ isField, wide }) =>
        isField ||
        (has(wide, "pay", "due", "amountDue", "total") &&
          !has(wide, "condition", "unless", "may", "threat")),
    );
  return (
    chosen.action === "renew" &&
    amounts.some(({ isField, close }) => isField || has(close, "amount", "pay"))
  );
}

/** The dates of a plan of payments, from the proposed one on: called so, or set one under another. */
export function findInstalments(
  demands: WeighedDate[],
  chosen: WeighedDate | undefined,
): WeighedDate[] {
  const dates = demands.filter((date) => date.action === "pay" && date.phrase && !isDiscount(date));
  const cells = new Set(
    dates.filter(({ isField }) => isField).map(({ sentence }) => sentence.block),
  );
  const isInSeries = (date: WeighedDate) =>
    new Set(
      dates
        .filter((other) =>
          date.isField ? other.isField && other.hasAmount : other.sentence === date.sentence,
        )
        .map(({ due }) => due.date),
    ).size > 2;
  const planned = dates.filter((date) => {
    const {
      wide,
      nearby,
      isField,
      sentence: { block },
    } = date;
    return (
      isInSeries(date) ||
      has(isField ? [...wide, ...nearby] : wide, "instalment") ||
      (isField && [block.above, block.below].some((cell) => cell && cells.has(cell)))
    );
  });
  // Of two mentions of a day, the one in a table or on a slip has the sum and the reference.
  const plan = planned
    .sort(
      (a, b) =>
        daysBetween(b.due.date, a.due.date) ||
        Number(b.isField) - Number(a.isField) ||
        a.start - b.start,
    )
    .filter(
      ({ due }, index, all) =>
        chosen && due.date >= chosen.due.date && due.date !== all[index - 1]?.due.date,
    );
  return plan.length > 1 && plan[0]?.due.date === chosen?.due.date
    ? plan.slice(0, MAX_INSTALMENTS)
    : [];
}

/** A row can give one sum two dates, each under its own head: "Due" and "Late after". */
function isSamePayment(a: WeighedDate, b: WeighedDate, amounts: Amount[]): boolean {
  const [first, second] = [a.sentence.block, b.sentence.block];
  if (!rowOf(first).includes(second) || headOf(first)?.text === headOf(second)?.text) return false;
  const [sum] = amountsWith(a, amounts);
  return !has(b.close, "instalment") && sum !== undefined && sum === amountsWith(b, amounts)[0];
}

/** Paying at once can bring a discount, and paying in parts a fee. */
const LEAST_SHARE_AT_ONCE = 0.85;

/** Among a plan's dates, the one for paying it all instead: "£298 by 20 January, or in instalments". */
function findPaymentInFull(document: Document, dates: WeighedDate[], plan: Instalment[]): number {
  const isChoice = sentencesWith(document, "instalment").some(({ cues }) => has(cues, "or", "may"));
  if (!isChoice || plan.length < 3) return -1;
  const sums = plan.map(({ amount }) => Number(amount?.value));
  const total = sums.reduce((all, sum) => all + sum);
  const isPart = (date: WeighedDate) => has(date.close, "instalment", "share", "part");
  return dates.findIndex((date, index) => {
    const sum = sums[index] ?? 0;
    const standsApart = dates.every(
      (other) => other === date || isPart(other) || other.isField !== date.isField,
    );
    const share = Math.round((100 * sum) / (total - sum)) / 100;
    // On the last date, that much is the balance.
    const isWhole = share >= LEAST_SHARE_AT_ONCE && share <= 1 && index < dates.length - 1;
    return isWhole && !isPart(date) && standsApart;
  });
}

/** Each instalment with its own sum and reference, or none. `amount` is the first one's. */
function readPlan(
  { document, instalments, amounts }: Bill,
  amount: Amount | undefined,
  references: Reference[],
): Instalment[] {
  const dates = instalments.filter(
    (date, index) =>
      !instalments.slice(0, index).some((each) => isSamePayment(each, date, amounts)),
  );
  if (dates.length < 2) return [];
  const quoted = dates.map((date) => chooseReference(date, references, instalments));
  const plan = dates.map((date, index) => {
    const [own, ...more] = index === 0 ? [amount] : amountsWith(date, amounts);
    const reference = quoted[index];
    const isTaken =
      reference?.isForOnePayment && quoted.findIndex((each) => each?.key === reference.key) < index;
    return {
      date: sourced(date, date.due.date),
      amount: more.length === 0 ? sourcedKey(own) : null,
      reference: isTaken ? null : sourcedText(reference),
    };
  });
  // Whoever pays it all by the proposed date owes no instalment.
  const inFull = findPaymentInFull(document, dates, plan);
  return inFull === 0 ? [] : plan.filter((_, index) => index !== inFull);
}

/** Who is named as the account's holder, with the legal form that a bank checks. Otherwise the sender. */
function findPayee(document: Document, sender: Name | undefined): Sourced | null {
  const names = blocksWith(document, "payee").flatMap((block) =>
    named(block.cues, "payee").flatMap(({ last: { next } }) => {
      if (next.start < block.end)
        return (
          (!isLowerCase(next) &&
            !/[·/-]/.test(next.gap) &&
            (next.gap.includes(":") || !isAllCapitals(block.text)) &&
            nameFrom(next, block, true)) ||
          []
        );
      const cell = [block.after, ...walk(block, "below", 1, 2)].find(
        (each) =>
          each &&
          !/\d{3}/.test(each.text) &&
          !has(each.cues, "payee", "slip", "otherNumber") &&
          !isFieldLabel(each),
      );
      return (cell && nameFrom(cell.words[0], cell)) ?? [];
    }),
  );
  const name = names[0] ?? sender;
  if (!name) return null;
  const legalForm = named(name.block.cues, "legalForm").find(
    ({ first }) => first === name.words.at(-1)?.next,
  );
  // The dot of "S.A." is part of it.
  const span = {
    start: name.start,
    end: legalForm ? legalForm.end + Number(legalForm.last.gap === ".") : name.end,
  };
  // A logo can take several lines.
  const logo = name.words.some(({ start }) => start === name.start) ? name.words : [];
  const value = [
    ...logo.filter(({ end }) => end <= span.start).map(({ raw }) => raw),
    document.text.slice(span.start, span.end).trim(),
    ...logo.filter(({ start }) => start >= span.end).map(({ raw }) => raw),
  ].join(" ");
  return { value, ...sourceOf(name.block, span) };
}

/** How to pay by the proposed date, and the instalments. `dates` are all that the document has. */
export function* readPayment(
  bill: Bill,
  chosen: WeighedDate | undefined,
  sender: Name | undefined,
  dates: Span[],
): Pausable<{ payment: PaymentReading | null; instalments: Instalment[] }> {
  const { document, amounts } = bill;
  const date = bill.instalments[0] ?? chosen;
  const isBill =
    !date || (date.action === "pay" && amounts.length > 0) || has(date.close, "pay", "due");
  // A form can be "due" as well.
  const namesMoney = amounts.length > 0 || occurs(document, "pay", "amountDue", "total");
  const amount = yield* chooseAmount(bill, date);
  const ibanShapes = yield* findIbanShapes(document);
  const { iban, sortCode, routingNumber, accountNumber } = yield* findAccount(document, ibanShapes);
  const accounts = [sortCode, routingNumber, accountNumber].flatMap((number) => number ?? []);
  const references = yield* weighReferences(
    document,
    [...dates, ...amounts],
    [...accounts, ...ibanShapes],
  );

  const payment = {
    amount: sourcedKey(amount),
    currency: amount ? currencyOf(amount, document) : null,
    payee: findPayee(document, sender),
    iban: sourcedKey(iban),
    sortCode: sourcedKey(sortCode),
    routingNumber: sourcedKey(routingNumber),
    accountNumber: sourcedKey(accountNumber),
    reference: sourcedText(chooseReference(date, references, bill.instalments)),
  };
  return {
    // Any letter has a reference, and many an account at their foot.
    payment:
      amount || (isBill && (iban || accountNumber || (payment.reference && namesMoney)))
        ? payment
        : null,
    instalments: readPlan(bill, amount, references),
  };
}
