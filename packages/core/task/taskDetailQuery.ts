import { readAttachments } from "../attachment/attachmentRows";
import type { Attachment } from "../attachment/attachmentTables";
import type { Db } from "../store/store";
import { findTask } from "./taskRows";
import type { Task } from "./taskTables";

export type TaskDetail = Task & {
  photo?: Attachment;
  proofPhoto?: Attachment;
  memos: Attachment[];
};

export async function readTaskDetail(db: Db, taskId: string): Promise<TaskDetail | null> {
  const [task, attachments] = await Promise.all([
    findTask(db, taskId),
    readAttachments(db, taskId),
  ]);
  const ofKind = (kind: Attachment["kind"]) =>
    attachments.filter((attachment) => attachment.kind === kind);
  return (
    task && {
      ...task,
      photo: ofKind("photo")[0],
      proofPhoto: ofKind("proofPhoto")[0],
      memos: ofKind("voiceMemo"),
    }
  );
}
