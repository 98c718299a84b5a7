import type { Payment } from "./paymentSchema";

/** Whether a payment code and the print beside it disagree. */
export const differsFromPrint = ({ sources }: Payment): boolean =>
  Object.values(sources).some((source) => source?.printed);
