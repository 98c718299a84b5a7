import type { Due } from "../due/due";
import { withoutAmount } from "../payment/discount";
import { hasInstalmentOn, paymentOn } from "../payment/paymentOn";
import type { Payment } from "../payment/paymentSchema";
import type { DueCandidate } from "../suggestion/deadlines/offeredDates";

/** What was read belongs to the `proposed` date. Another instalment has its own sum, and a discount runs out. */
export function paymentByDue(
  read: Payment,
  proposed: DueCandidate | null,
  due: Due | null,
): Payment {
  const source = read.sources.amount ?? { boxes: [] };
  // A payment code that differs from the print holds the full sum.
  const payment =
    proposed?.role === "discount" && read.amount && !source.printed
      ? {
          ...read,
          sources: {
            ...read.sources,
            amount: { ...source, discountEnds: proposed.wasDue ?? proposed.due.date },
          },
        }
      : read;
  return due ? paymentForDate(payment, due) : payment;
}

/** A sum that was typed has no source, and so no discount. */
export function paymentForDate(payment: Payment, { date }: Due): Payment {
  if (hasInstalmentOn(payment, date)) return paymentOn(payment, date);
  return date > (payment.sources.amount?.discountEnds ?? date) ? withoutAmount(payment) : payment;
}
