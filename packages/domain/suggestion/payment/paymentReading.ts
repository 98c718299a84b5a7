import type { WallDate } from "../../time/wallTime";
import type { Source } from "../document/document";

/** A value, and where it was read. */
export type Sourced<Value = string> = Source & { value: Value };

/** What a document says about paying it. A value that is in doubt is left out. */
export type PaymentReading = {
  /** With a dot and two places: "1124.60". */
  amount: Sourced | null;
  /** "EUR". */
  currency: string | null;
  payee: Sourced | null;
  /** Without spaces. Its checksum holds. */
  iban: Sourced | null;
  /** "00-59-23". */
  sortCode: Sourced | null;
  routingNumber: Sourced | null;
  /** Goes with the sort code or the routing number. */
  accountNumber: Sourced | null;
  reference: Sourced | null;
};

export type Instalment = Pick<PaymentReading, "amount" | "reference"> & { date: Sourced<WallDate> };
