import type { Payment } from "../payment/paymentSchema";

/**
 * A task's payment for use on any day, and without its pages. A reduced amount runs out, and an
 * instalment's sum is paid only once.
 */
export const undatedPayment = (payment: Payment): Payment => ({
  ...payment,
  ...(payment.sources.amount?.discountEnds && { amount: null }),
  ...(payment.instalments.length > 0 && { amount: null, reference: null }),
  instalments: [],
  sources: {},
});
