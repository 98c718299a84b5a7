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
  const draftOf = ({ title, due, repeatRule, notes, ocrText, partText }: SplitPart): FullDraft => ({
    title,
    notes: [notes, base.notes].filter(Boolean).join("\n\n"),
    listId: base.listId,
    due,
    requireProof: false,
    repeatRule: due && repeatRule,
    eventMinutes: null,
    reminders: base.reminders,
    attachments: pages.map((page, index) => ({
      ...page,
      kind: "photo",
      ocrLines: null,
      ...(index === 0 ? { ocrText, partText } : { ocrText: "", partText: "" }),
    })),
    place: null,
    steps: [],
    payment: null,
  });
  return createTasks(tx, parts.map(draftOf));
}
