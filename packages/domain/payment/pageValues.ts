import { withoutPlan } from "./paymentOn";
import { PAYMENT_FIELDS, type Payment, type PaymentField } from "./paymentSchema";

/** Tells pages by their files. */
type PageTest = (filePath: string) => boolean;

/** A value that was typed is on no page. */
export const fieldsReadOn = (
  { sources }: Pick<Payment, "sources">,
  isOn: PageTest,
): PaymentField[] =>
  PAYMENT_FIELDS.filter((field) => {
    const filePath = sources[field]?.filePath;
    return filePath && isOn(filePath);
  });

function without<Values extends Pick<Payment, "sources">>(values: Values, isOn: PageTest): Values {
  const fields = fieldsReadOn(values, isOn);
  const all = (value: unknown) => Object.fromEntries(fields.map((field) => [field, value]));
  return { ...values, ...all(null), sources: { ...values.sources, ...all(undefined) } };
}

/** A payment without what was read on some pages. The plan goes with the amount. */
export function withoutValuesOn(payment: Payment, isOn: PageTest): Payment {
  const rest = without(payment, isOn);
  return rest.amount === payment.amount
    ? { ...rest, instalments: rest.instalments.map((instalment) => without(instalment, isOn)) }
    : withoutPlan(rest);
}
