import { withoutPlan } from "../payment/paymentOn";
import type { Payment } from "../payment/paymentSchema";

/**
 * A task's payment for use on any day, and without its pages. A reduced amount runs out, and an
 * instalment's sum is paid only once. So is its reference, unless the whole plan shares it.
 */
export const undatedPayment = (payment: Payment): Payment => ({
  ...withoutPlan(payment),
  ...((payment.sources.amount?.discountEnds || payment.instalments.length > 0) && { amount: null }),
  ...(payment.instalments.some(({ reference }) => reference !== payment.reference) && {
    reference: null,
  }),
  sources: {},
});
