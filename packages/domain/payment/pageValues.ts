import { PAYMENT_FIELDS, type Payment, type PaymentField } from "./paymentSchema";

/** A payment, or one of its instalments. */
export type Values = Partial<Payment> & Pick<Payment, "amount" | "reference" | "sources">;

/** The fields that were read on a page, or from its code, whose file is not among `paths`. */
export const fieldsOfLostPages = ({ sources }: Values, paths: string[]): PaymentField[] =>
  PAYMENT_FIELDS.filter((field) =>
    [sources[field]?.filePath, sources[field]?.codePath].some(
      (path) => path && !paths.includes(path),
    ),
  );

export const needsLostPages = (payment: Payment, paths: string[]): boolean =>
  [payment, ...payment.instalments].some((values) => fieldsOfLostPages(values, paths).length > 0);

/** Empties those fields. Their sources stay, to say that the remaining pages may fill them. */
export function withoutLostValues(payment: Payment, paths: string[]): Payment {
  const emptied = <Each extends Values>(values: Each): Each => ({
    ...values,
    ...Object.fromEntries(fieldsOfLostPages(values, paths).map((field) => [field, null])),
  });
  return { ...emptied(payment), instalments: payment.instalments.map(emptied) };
}
