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

/** Paying the reduced amount too late would leave a debt, so it is then left out. */
export function withoutEndedDiscount(payment: Payment, day: WallDate): Payment {
  const ends = payment.sources.amount?.discountEnds;
  if (!ends || day <= ends) return payment;
  return { ...payment, amount: null, sources: { ...payment.sources, amount: undefined } };
}
