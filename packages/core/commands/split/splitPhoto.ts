import type { AttachmentDraft } from "@packages/domain/attachment/attachmentSchema";
import type { SplitPart } from "@packages/domain/split/splitBlocks";
import type { TaskDraft } from "@packages/domain/task/taskSchema";

import { requirePro } from "../../queries/pro/proGate";
import type { Tx } from "../../store/store";
import { createTasks } from "../task/createTasks";

/** What every task of a split has in common. */
export type SplitBase = Pick<TaskDraft, "listId" | "notes" | "reminders">;

/** Each task gets an attachment of its own, and all of them point at the same files. */
export async function splitPhoto(
  tx: Tx,
  photo: Omit<AttachmentDraft, "kind">,
  parts: SplitPart[],
  base: SplitBase = {},
): Promise<string[]> {
  await requirePro(tx.db, "split");
  return createTasks(
    tx,
    parts.map(({ title, due, notes, ocrText }) => ({
      ...base,
      title,
      due,
      notes: [notes, base.notes].filter(Boolean).join("\n\n"),
      attachments: [{ ...photo, kind: "photo", ocrText, ocrLines: null }],
    })),
  );
}
