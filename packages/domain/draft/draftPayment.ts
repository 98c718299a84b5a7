import { z } from "zod";

import type { Due } from "../due/due";
import { wallDateSchema } from "../due/dueSchema";
import { editedPayment } from "../payment/editedPayment";
import { hasInstalmentOn, paymentOn } from "../payment/paymentOn";
import { PAYMENT_FIELDS, type Payment } from "../payment/paymentSchema";
import { paymentForDate } from "../paymentCode/paymentByDue";

/** What was typed over a draft's payment, and for which instalment. An empty text removes a value. */
const correctionSchema = z.object({
  instalmentDate: wallDateSchema.nullable(),
  typed: z.partialRecord(z.enum(PAYMENT_FIELDS), z.string()),
});

/** Only what the person changed is kept, so that the rest still follows the pages and the date. */
export const paymentChoicesSchema = z.object({
  corrections: z.array(correctionSchema),
  /** The instalment whose date was last chosen. A day that is picked afterwards is still for it. */
  instalmentDate: wallDateSchema.optional(),
});
export type PaymentChoices = z.infer<typeof paymentChoicesSchema>;

export function correctionOf(shown: Payment, edited: Payment): z.infer<typeof correctionSchema> {
  const changed = PAYMENT_FIELDS.filter((field) => edited[field] !== shown[field]);
  const typed = Object.fromEntries(changed.map((field) => [field, edited[field] ?? ""]));
  return { instalmentDate: shown.instalmentDate, typed };
}

const onInstalment = (payment: Payment, date?: string | null) =>
  date && hasInstalmentOn(payment, date) ? paymentOn(payment, date) : payment;

/** What was `read` on a draft's pages, with the person's choices, for its due date. */
export function draftPayment(read: Payment | null, choices: PaymentChoices, due: Due | null) {
  let payment = read;
  for (const { instalmentDate, typed } of choices.corrections) {
    const edited = editedPayment(payment && onInstalment(payment, instalmentDate), typed);
    payment = edited.isEmpty ? null : edited.payment;
  }
  if (!payment) return null;
  const own = onInstalment(payment, choices.instalmentDate ?? read?.instalmentDate);
  return due ? paymentForDate(own, due) : own;
}
