import type { Due } from "../due/due";
import type { WallDate } from "../time/wallTime";
import type { Payment } from "./paymentSchema";

export const hasInstalmentOn = ({ instalments }: Payment, date: WallDate): boolean =>
  instalments.some((instalment) => instalment.date === date);

/**
 * The payment for another date of its series. Rent stays as it is. Of a plan, each instalment has
 * its own amount and reference, or none.
 */
export function paymentOn(payment: Payment, date: WallDate): Payment {
  if (payment.instalments.length === 0) return payment;
  const own = payment.instalments.find((instalment) => instalment.date === date);
  return {
    ...payment,
    amount: own?.amount ?? null,
    reference: own?.reference ?? null,
    sources: { ...payment.sources, amount: own?.sources.amount, reference: own?.sources.reference },
  };
}

/** The dates of a plan from the instalment that the payment is for, which may have been postponed. */
export function instalmentsLeft(payment: Payment, due: Due | null): WallDate[] {
  const own = payment.instalments.findLastIndex(
    ({ date, amount }) =>
      due && (date === due.date || (date < due.date && amount === payment.amount)),
  );
  return payment.instalments.slice(Math.max(own, 0)).map(({ date }) => date);
}
