import type { PaymentField } from "@packages/domain/payment/paymentSchema";

import type { Translator } from "./translator";

const inFours = (text: string) => text.replace(/.{4}(?=.)/g, "$& ");

/** A creditor reference or a Swiss QR reference. They are printed in groups, and pasted without. */
const STRUCTURED = /^(?:RF\d\d[A-Z\d]{1,21}|\d{27})$/;

/** As a bank's form takes it. */
export function pastedValue(field: PaymentField, value: string, { money }: Translator): string {
  const compact = value.replace(/[ -]/g, "");
  if (field === "amount") return money.typed(value);
  return field === "sortCode" || STRUCTURED.test(compact) ? compact : value;
}

/** As a letter prints it, to be compared with that. */
export function shownValue(field: PaymentField, value: string, { money }: Translator): string {
  if (field === "amount") return money.typed(value);
  if (field !== "iban" && !STRUCTURED.test(value)) return value;
  return /^\d/.test(value) ? value.replace(/\B(?=(?:\d{5})+$)/g, " ") : inFours(value);
}
