import { EMPTY_PAYMENT, type PaymentValues, paymentSchema } from "../payment/paymentSchema";
import { checkDigitsOf } from "../suggestion/payment/checkDigits";

// Both formats are a list of fields, one on each line.
type FieldAt = (line: number) => string | null;

/** EPC069-12, known as GiroCode. It has a structured reference or a text, never both. */
function readEpc(field: FieldAt): Partial<PaymentValues> | null {
  if (field(1) !== "BCD" || !/^00[12]$/.test(field(2) ?? "") || field(4) !== "SCT") return null;
  const sum = field(8) ?? "EUR";
  if (!sum.startsWith("EUR")) return null;
  return {
    payee: field(6),
    iban: field(7),
    // Some programs write a zero where the payer chooses the amount.
    amount: /[1-9]/.test(sum) ? sum.slice(3) : null,
    currency: "EUR",
    reference: field(10) ?? field(11),
  };
}

/** The Swiss QR-bill, version 2. One for 0.00 is a notice that must not be paid, and is refused. */
function readSwiss(field: FieldAt): Partial<PaymentValues> | null {
  if (field(1) !== "SPC" || !field(2)?.startsWith("02") || field(31) !== "EPD") return null;
  const isStructured = field(28) !== "NON";
  if (isStructured && checkDigitsOf(field(29)?.toUpperCase() ?? "") !== "right") return null;
  return {
    iban: field(4),
    payee: field(6),
    amount: field(19),
    currency: field(20),
    reference: field(isStructured ? 29 : 30),
  };
}

/** Null for any other QR code, and for a payment code that has a fault. */
export function readPaymentCode(text: string): PaymentValues | null {
  const lines = text.split(/\r\n|[\r\n]/);
  const field: FieldAt = (line) => lines[line - 1]?.trim() || null;
  const { data } = paymentSchema.safeParse({
    ...EMPTY_PAYMENT,
    ...(readEpc(field) ?? readSwiss(field)),
  });
  return data?.iban ? data : null;
}
