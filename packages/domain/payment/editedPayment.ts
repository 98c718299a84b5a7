import type { ZodError } from "zod";

import {
  EMPTY_PAYMENT,
  PAYMENT_FIELDS,
  type Payment,
  type PaymentField,
  VALUE_SCHEMAS,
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
  const { amount, iban, accountNumber, reference } = payment;
  // Instalments often share one reference. A misread one must not come back with the next.
  for (const instalment of payment.instalments)
    if (before?.reference && instalment.reference === before.reference) {
      instalment.reference = reference;
      if (reference !== before.reference) instalment.sources.reference = undefined;
    }
  return { payment, errors, isEmpty: !(amount || iban || accountNumber || reference) };
}
