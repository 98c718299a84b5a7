import { textOfPage } from "@packages/domain/attachment/page";
import { completedPayment } from "@packages/domain/payment/completedPayment";
import { withoutAmount } from "@packages/domain/payment/discount";
import { carriedOver } from "@packages/domain/payment/paymentOn";
import {
  ACCOUNT_FIELDS,
  EMPTY_PAYMENT,
  type Payment,
} from "@packages/domain/payment/paymentSchema";
import type { Suggestion } from "@packages/domain/suggestion/suggestTask";
import { type Moment, momentAt } from "@packages/domain/time/timeZone";

import type { TaskDetail } from "../../queries/task/taskDetailQuery";
import type { Core } from "../core";
import { paymentFrom, readPaymentOf, readPaymentWith, suggestOn } from "./readPayment";

/** Reading takes a while, so it gives a change to make to the payment that the task has by then. */
type PaymentChange = (payment: Payment | null) => Payment | null;

function isFromStranger(bill: Payment, known: Payment): boolean {
  const accountOf = (payment: Payment) =>
    ACCOUNT_FIELDS.map((field) => payment[field] ?? "").join("");
  const differ = (a: string | null, b: string | null) => Boolean(a && b && a !== b);
  return differ(bill.payee, known.payee) && differ(accountOf(bill), accountOf(known));
}

/** The pages that a repeat's later instance got itself are this month's bill, if they are one. */
async function readNextBill(core: Core, task: TaskDetail): Promise<PaymentChange | undefined> {
  const own = task.pages.filter(({ createdAt }) => createdAt > task.createdAt);
  if (own.length === 0) return;
  const since = Math.min(...own.map(({ createdAt }) => createdAt));
  const { date } = momentAt(since, core.ports.clock.timeZone());
  const suggestion = await suggestOn(core, own.map(textOfPage), date);
  // Not for the task's date: the bill's own is offered, and a discount keeps its last day.
  const bill = await paymentFrom(core, own, suggestion, null);
  const isInCredit = suggestion.document?.isInCredit;
  if (!bill && !isInCredit) return;
  // Unlike a page that only says how to pay, these end last month's sum without giving another.
  const endsSum = isInCredit || (suggestion.due && !bill?.amount);
  return (payment) => {
    const isAdded = own.length < task.pages.length;
    if (payment && bill && isAdded && isFromStranger(bill, payment)) return payment;
    const isOutdated = endsSum && payment?.sources.amount?.isCarriedOver;
    return completedPayment(isOutdated ? withoutAmount(payment) : payment, bill, task.pages, since);
  };
}

/** What becomes of a task's payment, now that its pages have changed `since` then. `suggestion` is theirs. */
export async function followPages(
  core: Core,
  task: TaskDetail,
  suggestion: Suggestion,
  since: Moment,
): Promise<PaymentChange> {
  const { pages } = task;
  const isLater = task.seriesPosition > 1 && task.payment?.instalments.length === 0;
  const nextBill = isLater && (await readNextBill(core, task));
  if (nextBill) return nextBill;

  const read = await readPaymentWith(core, task, suggestion, since.date);
  // A task whose older pages have a payment lacks it on purpose, as a follow-up does.
  const older = pages.filter(({ createdAt }) => createdAt < since.instant);
  if (
    read &&
    !task.payment &&
    older.length > 0 &&
    (await readPaymentOf(core, { ...task, pages: older }))
  )
    return (payment) => payment;
  const settled = suggestion.document?.hasNothingToPay ? EMPTY_PAYMENT : null;
  const found = read && isLater ? carriedOver(read) : (read ?? settled);
  return (payment) => completedPayment(payment, found, pages, since.instant);
}
