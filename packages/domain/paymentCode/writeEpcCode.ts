import type { PaymentValues } from "../payment/paymentSchema";
import { checkDigitsOf } from "../suggestion/payment/checkDigits";

const MAX_BYTES = 331;
// Outside the European Economic Area the code needs the bank's BIC, which we don't keep.
const EEA =
  "AT BE BG CY CZ DE DK EE ES FI FR GR HR HU IE IS IT LI LT LU LV MT NL NO PL PT RO SE SI SK";

/** The text of an EPC code (version 2, in UTF-8), or null where the payment can't be one. */
export function writeEpcCode({ payee, iban, amount, currency, reference }: PaymentValues) {
  const isInEuros = currency === "EUR" || (!currency && !amount);
  if (!payee || !iban || !isInEuros || !EEA.includes(iban.slice(0, 2))) return null;
  const compact = reference?.replaceAll(" ", "") ?? "";
  const isStructured = compact.startsWith("RF") && checkDigitsOf(compact) === "right";
  const [bic, purpose] = ["", ""];
  const text = [
    ...["BCD", "002", "1", "SCT", bic, payee, iban, amount && `EUR${amount}`, purpose],
    ...(isStructured ? [compact] : ["", reference]),
  ]
    .join("\n")
    .trimEnd();
  return new TextEncoder().encode(text).length <= MAX_BYTES ? text : null;
}
