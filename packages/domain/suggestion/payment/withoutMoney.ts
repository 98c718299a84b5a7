import { AMOUNT } from "./findAmounts";

const IBAN = /\b[A-Z]{2}\d\d(?: ?[A-Z\d]{4}){3,}(?: ?[A-Z\d]{1,3}\b)?/g;
// Without a currency, "13.30" may as well be a time.
const BARE_NUMBER = /^[\d\s.,'’–-]+$/;

/** For titles and notes, which reach links, widgets and calendars. The page still has it all. */
export const withoutMoney = (text: string): string =>
  text.replace(IBAN, "…").replace(AMOUNT, (sum) => (BARE_NUMBER.test(sum) ? sum : "…"));

export const hasIban = (text: string): boolean => text.search(IBAN) >= 0;

// With the small word that leads to it, such as "to" or "auf". A title may end in the middle of one.
const FROM_ACCOUNT_ON =
  /(?: [a-z]{1,4})?[\s,:(]+(?:(?:IBAN|[Ii]ban|[Ss]ort [Cc]ode|\d\d-\d\d-\d\d)\b|[A-Z]{2}\d\d(?: ?[A-Z\d]{4}|$)).*/;

/** For a short message whose sum and account become its task's payment. */
export const titleWithoutMoney = (title: string): string =>
  withoutMoney(title.replace(FROM_ACCOUNT_ON, "")).replace(/ …$/, "");
