import { ValidationErrorsIBAN, validateIBAN } from "ibantools";

/** Not every bank keeps to its country's own check digits, so only the IBAN's count. */
export const isIban = (compact: string): boolean =>
  validateIBAN(compact).errorCodes.every(
    (code) => code === ValidationErrorsIBAN.WrongAccountBankBranchChecksum,
  );

export const isRoutingNumber = (digits: string): boolean =>
  /^\d{9}$/.test(digits) &&
  Array.from(digits).reduce((sum, digit, at) => sum + Number(digit) * Number("371"[at % 3]), 0) %
    10 ===
    0;

/** "005923" as "00-59-23". */
export const asSortCode = (digits: string): string => digits.replace(/^(..)(..)/, "$1-$2-");
