import type { AttachmentDraft } from "@packages/domain/attachment/attachmentSchema";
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
  const main = parts.findIndex(({ due }) => due && due.date === base.due?.date);
  const steps = base.dueKind && base.steps;
  const draftOf = (
    { title, due, repeatRule, notes, ocrText, partText }: SplitPart,
    position: number,
  ): FullDraft & Pick<TaskDraft, "dueKind"> => ({
    title,
    notes: [notes, base.notes].filter(Boolean).join("\n\n"),
    listId: base.listId,
    due,
    requireProof: false,
    repeatRule: due && repeatRule,
    eventMinutes: null,
    reminders: base.reminders,
    dueKind:
      position === main ? base.dueKind : base.dueKind && (due?.time ? "appointment" : "deadline"),
    attachments: pages.map((page, index) => ({
      ...page,
      kind: "photo",
      ocrLines: null,
      ...(index === 0 ? { ocrText, partText } : { ocrText: "", partText: "" }),
    })),
    place: null,
    steps: position === main ? steps : [],
    payment: position === main ? base.payment : null,
  });
  return createTasks(tx, parts.map(draftOf));
}
