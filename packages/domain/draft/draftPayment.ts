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

/** The form fills in the `usualCurrency` where none was read. That is no choice, unless a sum is typed with it. */
export function correctionOf(
  shown: Payment,
  edited: Payment,
  usualCurrency?: string,
): z.infer<typeof correctionSchema> {
  const isFilledIn =
    !shown.currency && edited.currency === usualCurrency && edited.amount === shown.amount;
  const changed = PAYMENT_FIELDS.filter(
    (field) => edited[field] !== shown[field] && !(field === "currency" && isFilledIn),
  );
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
    // Also where it equals what was read: a reduced sum that is typed doesn't run out.
    for (const field of PAYMENT_FIELDS)
      if (field in typed) edited.payment.sources[field] = undefined;
    payment = edited.isEmpty ? null : edited.payment;
  }
  if (!payment) return null;
  const own = onInstalment(payment, choices.instalmentDate ?? read?.instalmentDate);
  return due ? paymentForDate(own, due) : own;
}
