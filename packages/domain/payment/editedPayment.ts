import type { ZodError } from "zod";

import {
  EMPTY_PAYMENT,
  PAYMENT_FIELDS,
  type Payment,
  type PaymentField,
  SUM_FIELDS,
  VALUE_SCHEMAS,
  isEmptyPayment,
  paymentSchema,
} from "./paymentSchema";

/** The fields that were typed in. */
export type TypedPayment = Partial<Record<PaymentField, string>>;

/** A value that was changed no longer comes from the page. */
export function editedPayment(before: Payment | null, typed: TypedPayment) {
  const payment = paymentSchema.parse(before ?? EMPTY_PAYMENT);
  const errors: Partial<Record<PaymentField, ZodError>> = {};
  for (const field of PAYMENT_FIELDS) {
    const text = typed[field]?.trim();
    if (text === undefined) continue;
    const { data = null, error } = text ? VALUE_SCHEMAS[field].safeParse(text) : {};
    if (error) errors[field] = error;
    if (data !== payment[field]) payment.sources[field] = undefined;
    payment[field] = data;
  }
  const { reference, instalments } = payment;
  // Instalments often share one reference. A misread one must not come back with the next, and
  // one that was missing from all of them must not be typed again.
  const former = before?.reference ?? null;
  if (reference !== former && (former || instalments.every((each) => !each.reference)))
    for (const instalment of instalments.filter((each) => each.reference === former)) {
      instalment.reference = reference;
      instalment.sources.reference = undefined;
    }
  const own = instalments.find(({ date }) => date === payment.instalmentDate);
  for (const field of SUM_FIELDS)
    if (own && payment[field] !== before?.[field]) {
      own[field] = payment[field];
      own.sources[field] = undefined;
    }
  return { payment, errors, isEmpty: isEmptyPayment(payment) };
}
