import type { WeighedDate } from "../deadlines/weighDates";
import type { Document } from "../document/document";
import type { Amount } from "./findAmounts";

/** What has been found in a document that asks for money. */
export type Bill = {
  document: Document;
  amounts: Amount[];
  /** All that it has, and those by which something is asked. */
  dates: WeighedDate[];
  demands: WeighedDate[];
  instalments: WeighedDate[];
  /** It is a short message that gives an account. */
  asksForTransfer: boolean;
};
