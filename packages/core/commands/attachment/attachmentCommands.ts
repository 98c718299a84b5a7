import {
  type AttachmentDraft,
  attachmentDraftSchema,
} from "@packages/domain/attachment/attachmentSchema";
import { and, eq } from "drizzle-orm";

import {
  deleteAttachments,
  findAttachment,
  insertAttachments,
  updateAttachment,
} from "../../rows/attachment/attachmentRows";
import { attachments } from "../../rows/attachment/attachmentTables";
import { oweReading } from "../../rows/reading/readingRows";
import { recordChanges } from "../../rows/task/taskHistory";
import { touchTask } from "../../rows/task/taskRows";
import type { Tx } from "../../store/store";

type AttachmentEdit = Partial<Omit<AttachmentDraft, "kind">>;

const editSchema = attachmentDraftSchema.omit({ kind: true }).partial();

/** Adds a memo, or replaces the proof photo. Pages are added by `changePages`. */
export async function addAttachment(
  tx: Tx,
  taskId: string,
  input: AttachmentDraft,
): Promise<string> {
  const draft = attachmentDraftSchema.parse(input);
  await touchTask(tx, taskId);
  if (draft.kind === "proofPhoto")
    await deleteAttachments(
      tx,
      and(eq(attachments.taskId, taskId), eq(attachments.kind, draft.kind)),
    );
  const [id] = await insertAttachments(tx, [{ ...draft, taskId }]);
  if (draft.kind === "proofPhoto" && !draft.ocrLines) await oweReading(tx, draft.filePath);
  await recordChanges(tx, [{ taskId, change: { kind: `${draft.kind}Added` } }], "app");
  return id as string;
}

/**
 * For text that the app has read or heard by itself, which is no edit of the task. Does nothing
 * when the attachment is gone: a slow reading may finish after its photo was replaced.
 */
export async function fillInAttachment(tx: Tx, id: string, edit: AttachmentEdit) {
  const row = await findAttachment(tx.db, id);
  if (row) await updateAttachment(tx, { ...row, ...editSchema.parse(edit) });
  return row;
}

export async function editAttachment(tx: Tx, id: string, edit: AttachmentEdit): Promise<void> {
  const row = await fillInAttachment(tx, id, edit);
  if (row) await touchTask(tx, row.taskId);
}

export async function removeAttachment(tx: Tx, id: string): Promise<void> {
  for (const taskId of await deleteAttachments(tx, eq(attachments.id, id)))
    await touchTask(tx, taskId);
}
