import { unicodeGlobal } from "../text/unicodePattern";
import type { Payment } from "./paymentSchema";

const GAP = "[ \\u00a0\\u202f.,'’/–-]{0,3}";

/** Finds a value however it is grouped, but not as a part of a longer word or number. */
const grouped = (value: string) => (value.match(unicodeGlobal`[\p{L}\d]`) ?? ["(?!)"]).join(GAP);
const alone = (pattern: string) => `(?<![a-z\\d]|\\d[.,/])${pattern}(?![a-z\\d]|[.,/]\\d)`;

/** A bare "15" may be a day, so an amount without its cents needs a currency beside it. */
function amountPatterns(amount: string, currency: string | null): string[] {
  const [units = "", cents] = amount.split(".");
  const number = `(?<!\\d[.,]?)${[...units].join("[ \\u00a0\\u202f.,'’]?")}`;
  const [end, sign] = ["(?![.,]?\\d)", `(?:[€£$]|${currency ?? "EUR"}(?![a-z]{2}))`];
  const whole = [`(?<=${sign}\\s?)${number}${end}`, `${number}(?=\\s?${sign}|[.,][–-])`];
  return [`${number}[.,]${cents}${end}`, ...(cents === "00" ? whole : [])];
}

/** A text for the notes. Sync writes those to a calendar, so what the payment holds is left out. */
export function withoutPayment(text: string, payment: Payment): string {
  const { currency, iban, sortCode, routingNumber, accountNumber, instalments } = payment;
  const sums = [payment, ...instalments];
  const references = sums.map(({ reference }) => reference);
  return [
    ...[iban, ...references, accountNumber, routingNumber, sortCode].flatMap((value) =>
      value ? alone(grouped(value)) : [],
    ),
    ...sums.flatMap(({ amount }) => (amount ? amountPatterns(amount, currency) : [])),
  ].reduce((rest, pattern) => rest.replace(new RegExp(pattern, "gi"), "…"), text);
}
