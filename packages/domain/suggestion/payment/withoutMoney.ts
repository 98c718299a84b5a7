import { withCapital } from "../../text/letters";
import { AMOUNT } from "./findAmounts";
import type { PaymentReading } from "./paymentReading";

const IBAN = /\b[A-Z]{2}\d\d(?: ?[A-Z\d]{4}){3,}(?: ?[A-Z\d]{1,3}\b)?/g;
// Without a currency, "13.30" may as well be a time.
const BARE_NUMBER = /^[\d\s.,'’–-]+$/;

const withoutSums = (text: string) =>
  text.replace(AMOUNT, (sum) => (BARE_NUMBER.test(sum) ? sum : "…"));

/** For titles and notes, which reach links, widgets and calendars. The page still has it all. */
export const withoutMoney = (text: string): string => withoutSums(text.replace(IBAN, "…"));

export const hasSum = (text: string): boolean => withoutSums(text) !== text;
export const hasIban = (text: string): boolean => text.search(IBAN) >= 0;

// With the small word that leads to it, such as "to" or "auf". A title may end in the middle of one.
const ACCOUNT_START = String.raw`(?: [a-z]{1,4})?(?:^|[\s,:(]+)(?:IBAN|[Ii]ban\b|[Ss]ort [Cc]ode|(?=\d\d-\d\d-\d\d\b|[A-Z]{2}\d\d(?: ?[A-Z\d]{4}|$)))`;
const ACCOUNT_PART = String.raw`[\s,:.-]*(?:(?:[A-Z]{2,4} ?)?\d[A-Z\d]*|[Aa]cc(?:ount|t)?|number|no)\b`;
const ACCOUNT = new RegExp(String.raw`${ACCOUNT_START}(?:${ACCOUNT_PART})*\)?`, "g");

/** A title reads whole without the sum of "bill of …" and "pay Tom …", but not of "send me …". */
const NEEDLESS_SUM =
  / (?:of|in Höhe von|über|von|de|di|van) …|(?<!\b(?:me|us|mir|uns|moi|nous|mij|ons)) …(?=[.,]|$)/g;

/** For a short message whose sum, account and reference become its task's payment. */
export function titleWithoutMoney(title: string, { amount, reference }: PaymentReading): string {
  // A sum that the payment lacks would be lost.
  const rest = (amount ? withoutSums(title) : title).replace(ACCOUNT, "");
  const at = reference ? rest.lastIndexOf(reference.value) : -1;
  // A reference ends a message, and the word before it is its label.
  const kept = at > 0 ? rest.slice(0, at).replace(/,? \S+ $/, "") : rest;
  return withCapital(kept.replace(NEEDLESS_SUM, "").replace(/^[\s,.:…]+(?=[^\s,.:…])/, ""));
}
