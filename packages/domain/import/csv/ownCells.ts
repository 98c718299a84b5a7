import type { Due } from "../../due/due";
import { editedPayment } from "../../payment/editedPayment";
import type { Payment, PaymentValues } from "../../payment/paymentSchema";
import type { Repeating } from "../../repeat/occurrences";
import type { StepContent } from "../../step/stepSchema";
import { readRepeatCode, repeatCode } from "../../sync/repeatCode";

// The cells that our export writes in a form of its own, and how each is read back.

/** A spreadsheet would run such a cell, so it is written after an apostrophe. */
export const FORMULA = /^'*[=+\-@\t\r]/;

export const withoutApostrophe = (cell: string): string =>
  cell.startsWith("'") && FORMULA.test(cell) ? cell.slice(1) : cell;

export const stepsCell = (steps: StepContent[]): string =>
  steps.map(({ title, isDone }) => `[${isDone ? "x" : " "}] ${title}`).join("\n");

export const readStepsCell = (cell: string): StepContent[] =>
  (cell ? cell.split("\n") : []).map((line) => ({
    title: line.replace(/^\[[x ]?\]/i, ""),
    isDone: /^\[x\]/i.test(line),
  }));

/** "Every 2 weeks [2wf]": words for people, and a code that loses nothing. */
export const repeatCell = (words: string, task: Omit<Repeating, "successorId">): string =>
  `${words} [${repeatCode(task, task.due)}]`;

export function readRepeatCell(cell: string, due: Due | null) {
  const code = /\[(\w+)\]$/.exec(cell)?.[1];
  return code ? readRepeatCode(code.toLowerCase(), due) : null;
}

/**
 * "84.50 EUR | payee | account | reference". In cells of their own, a spreadsheet would take an
 * account and a reference for numbers, and drop leading zeros and late digits.
 */
export function paymentCell(payment: PaymentValues): string {
  const { amount, currency, payee, iban, sortCode, routingNumber, accountNumber } = payment;
  return [
    [amount, currency],
    [payee?.replaceAll("|", "/")],
    [iban, sortCode, accountNumber && routingNumber, accountNumber],
    [payment.reference],
  ]
    .map((values) => values.filter(Boolean).join(" "))
    .join(" | ")
    .trim();
}

const PAYMENT_CELL =
  /^([\d.]*) ?([A-Z]*) ?\|([^|]*)\| ?([A-Z]\w+)? ?(\d\d-\d\d-\d\d)? ?(\d{9}(?= \d))? ?(\d*) ?\|(.*)$/;

export function readPaymentCell(cell: string): Payment | undefined {
  const match = PAYMENT_CELL.exec(cell);
  if (!match) return;
  const [, amount, currency, payee, iban, sortCode, routingNumber, accountNumber, reference] =
    match;
  const typed = {
    amount,
    currency,
    payee,
    iban,
    sortCode,
    routingNumber,
    accountNumber,
    reference,
  };
  const { payment, errors, isEmpty } = editedPayment(null, typed);
  return isEmpty || Object.keys(errors).length > 0 ? undefined : payment;
}
