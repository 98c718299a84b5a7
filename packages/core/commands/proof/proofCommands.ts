import type { StoredPhoto } from "@packages/domain/attachment/storedPhoto";

import { findOpenInstance } from "../../queries/repeat/findOpenInstance";
import { readTaskDetail } from "../../queries/task/taskDetailQuery";
import { insertAttachments } from "../../rows/attachment/attachmentRows";
import type { Attachment } from "../../rows/attachment/attachmentTables";
import type { Tx } from "../../store/store";
import { addAttachment, removeAttachment } from "../attachment/attachmentCommands";
import { type Completion, completeTask, reopenTask } from "../task/completeTask";

/** What one tick did, and so what its Undo takes back. */
export type Tick = { taskId: string; proofId?: string; replacedProof?: Attachment };

/** Completes the task and keeps its proof, together. A task that is done already only gets the photo. */
export async function completeWithProof(
  tx: Tx,
  id: string,
  photo: StoredPhoto | null,
  completion: Completion = {},
): Promise<Tick & { didComplete: boolean }> {
  const taskId = (await findOpenInstance(tx.db, id, completion.occurrence))?.id ?? id;
  const didComplete = await completeTask(tx, taskId, completion);
  if (!photo) return { taskId, didComplete };
  const replacedProof = (await readTaskDetail(tx.db, taskId))?.proofPhoto;
  const proofId = await addAttachment(tx, taskId, { kind: "proofPhoto", ...photo });
  return { taskId, didComplete, proofId, replacedProof };
}

/** Unlike reopening, which keeps a proof photo, this leaves the task as it was before the tick. */
export async function undoTick(tx: Tx, { taskId, proofId, replacedProof }: Tick): Promise<void> {
  if (!(await reopenTask(tx, taskId)) || !proofId) return;
  await removeAttachment(tx, proofId);
  if (replacedProof) await insertAttachments(tx, [replacedProof]);
}
