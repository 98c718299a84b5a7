import type { Payment } from "../payment/paymentSchema";
import { withoutPayment } from "../payment/withoutPayment";
import { asPrivate } from "../task/privateNotes";
import { NOTES_MAX } from "../task/taskSchema";

type Proposed = { notes?: string; isPrivate: boolean };

/** What a shared text leaves in its task's notes. `label` words the line that keeps them from sync. */
export function draftNotes({ notes, isPrivate }: Proposed, payment: Payment | null, label: string) {
  if (!notes) return notes;
  const rest = payment ? withoutPayment(notes, payment) : notes;
  return isPrivate ? asPrivate(rest, label).slice(0, NOTES_MAX) : rest;
}
