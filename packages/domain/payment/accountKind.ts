import type { PaymentValues } from "./paymentSchema";

export const ACCOUNT_KINDS = ["iban", "sortCode", "routingNumber"] as const;
type AccountKind = (typeof ACCOUNT_KINDS)[number];

const BY_COUNTRY: Record<string, { currency: string; kind?: AccountKind }> = {
  AU: { currency: "AUD" },
  CA: { currency: "CAD" },
  CH: { currency: "CHF" },
  GB: { currency: "GBP", kind: "sortCode" },
  LI: { currency: "CHF" },
  US: { currency: "USD", kind: "routingNumber" },
};
const EURO_AREA = "AT BE BG CY DE EE ES FI FR GR HR IE IT LT LU LV MT NL PT SI SK";

export function usualCurrency(locale: string): string | undefined {
  const country = locale.slice(-2);
  return EURO_AREA.includes(country) ? "EUR" : BY_COUNTRY[country]?.currency;
}

/** The kind that the region's banks ask for, unless the payment has only another. */
export function accountKindOf(payment: PaymentValues | null, locale: string): AccountKind {
  const usual = BY_COUNTRY[locale.slice(-2)]?.kind ?? "iban";
  return [usual, ...ACCOUNT_KINDS].find((kind) => payment?.[kind]) ?? usual;
}

/** What a bank's form asks for after the amount, in its order. */
export const transferFields = (kind: AccountKind) =>
  ["payee", kind, ...(kind === "iban" ? [] : (["accountNumber"] as const)), "reference"] as const;
