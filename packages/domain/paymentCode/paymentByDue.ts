import type { Due } from "../due/due";
import { hasInstalmentOn, paymentOn } from "../payment/paymentOn";
import type { Payment } from "../payment/paymentSchema";
import type { DueCandidate } from "../suggestion/deadlines/offeredDates";

/** What was read belongs to the `proposed` date. Another instalment has its own sum, and a discount runs out. */
export function paymentByDue(
  payment: Payment,
  proposed: DueCandidate | null,
  due: Due | null,
): Payment {
  if (!due) return payment;
  if (hasInstalmentOn(payment, due.date)) return paymentOn(payment, due.date);
  const missesDiscount = proposed?.role === "discount" && due.date > proposed.due.date;
  if (!missesDiscount || payment.sources.amount?.printed) return payment;
  return { ...payment, amount: null, sources: { ...payment.sources, amount: undefined } };
}

/** A payment that was checked by hand still follows a new date. A sum that was typed is no discount. */
export function checkedPaymentByDue(
  checked: Payment,
  read: Payment | null,
  proposed: DueCandidate | null,
  due: Due,
): Payment {
  return paymentByDue(checked, checked.amount === read?.amount ? proposed : null, due);
}
