import { readAttachments } from "../../rows/attachment/attachmentRows";
import type { Attachment } from "../../rows/attachment/attachmentTables";
import { findTask } from "../../rows/task/taskRows";
import type { Task } from "../../rows/task/taskTables";
import type { Db } from "../../store/store";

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
