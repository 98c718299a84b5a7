import type { AttachmentDraft } from "@packages/domain/attachment/attachmentSchema";
import { hasInstalmentOn, paymentOn, withoutPlan } from "@packages/domain/payment/paymentOn";
import { withoutPayment } from "@packages/domain/payment/withoutPayment";
import type { SplitPart } from "@packages/domain/split/splitBlocks";
import type { FullDraft, TaskDraft } from "@packages/domain/task/taskSchema";

import { requirePro } from "../../queries/pro/proGate";
import type { Tx } from "../../store/store";
import { createTasks } from "../task/createTasks";

/** What had been chosen for the one task that is now split. */
export type SplitBase = Partial<TaskDraft>;

/** Each task gets every page, and all of them point at the same files. */
export async function splitPhoto(
  tx: Tx,
  pages: Omit<AttachmentDraft, "kind">[],
  parts: SplitPart[],
  base: SplitBase = {},
): Promise<string[]> {
  await requirePro(tx.db, "split");
  // A letter's payment and its things to bring belong to its date. A list's steps are now the tasks.
  const main =
    parts.find(({ isMain }) => isMain) ??
    parts.find(({ due }) => due && due.date === base.due?.date);
  const steps = base.dueKind && base.steps;
  const { payment } = base;
  function paymentOf(part: SplitPart) {
    const date = part.listDue?.date;
    if (payment && date && hasInstalmentOn(payment, date))
      // The rest of the plan are tasks of their own now.
      return withoutPlan(paymentOn(payment, date));
    return part === main ? payment : null;
  }
  const draftOf = (part: SplitPart): FullDraft & Pick<TaskDraft, "dueKind"> => ({
    title: part.title,
    notes: [payment ? withoutPayment(part.notes, payment) : part.notes, base.notes]
      .filter(Boolean)
      .join("\n\n"),
    listId: base.listId,
    due: part.due,
    requireProof: false,
    repeatRule: part.due && part.repeatRule,
    eventMinutes: null,
    reminders: base.reminders,
    dueKind:
      part === main ? base.dueKind : base.dueKind && (part.due?.time ? "appointment" : "deadline"),
    attachments: pages.map((page, index) => ({
      ...page,
      kind: "photo",
      ocrLines: null,
      ocrText: index === 0 ? part.ocrText : "",
      partText: index === 0 ? part.partText : "",
    })),
    place: null,
    steps: part === main ? steps : [],
    payment: paymentOf(part),
  });
  return createTasks(tx, parts.map(draftOf));
}
