import { AMOUNT } from "../suggestion/payment/findAmounts";

const IBAN = /\b[A-Z]{2}\d\d(?: ?[A-Z\d]{4}){3,}(?: ?[A-Z\d]{1,3}\b)?/g;
// Without a currency, "13.30" may as well be a time.
const BARE_NUMBER = /^[\d\s.,'’–-]+$/;

/** For titles and notes, which reach links, widgets and calendars. The page still has it all. */
export const withoutMoney = (text: string): string =>
  text.replace(IBAN, "…").replace(AMOUNT, (sum) => (BARE_NUMBER.test(sum) ? sum : "…"));
