import type { WallDate } from "../time/wallTime";
import { PAYMENT_FIELDS, type Payment, SUM_FIELDS } from "./paymentSchema";

export const hasInstalmentOn = ({ instalments }: Payment, date: WallDate): boolean =>
  instalments.some((instalment) => instalment.date === date);

/** Marks what a new bill may overrule: all that was read, and a typed amount or reference. */
export function carriedOver(payment: Payment): Payment {
  const sources = { ...payment.sources };
  for (const field of SUM_FIELDS)
    if (payment[field]) sources[field] ??= { boxes: [], wasTyped: true };
  for (const field of PAYMENT_FIELDS) {
    const source = sources[field];
    if (source) sources[field] = { ...source, isCarriedOver: true };
  }
  return { ...payment, sources };
}

/**
 * The payment for another date of its series. Rent stays as it is until a new bill is added. Of a
 * plan, each instalment has its own amount and reference, or none.
 */
export function paymentOn(payment: Payment, date: WallDate): Payment {
  if (payment.instalments.length === 0) return carriedOver(payment);
  const own = payment.instalments.find((instalment) => instalment.date === date);
  return {
    ...payment,
    instalmentDate: date,
    amount: own?.amount ?? null,
    reference: own?.reference ?? null,
    sources: { ...payment.sources, amount: own?.sources.amount, reference: own?.sources.reference },
  };
}

/** The dates of a plan from the instalment that the payment is for. */
export const instalmentsLeft = ({ instalments, instalmentDate }: Payment): WallDate[] =>
  instalments.map(({ date }) => date).filter((date) => date >= (instalmentDate ?? date));

/** The payment as one that stands alone. */
export const withoutPlan = (payment: Payment): Payment => ({
  ...payment,
  instalments: [],
  instalmentDate: null,
});
