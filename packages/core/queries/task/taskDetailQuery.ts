import type { Attachment } from "../../rows/attachment/attachmentTables";
import { type TaskParts, withParts } from "../../rows/content/taskParts";
import { findTask } from "../../rows/task/taskRows";
import type { Task } from "../../rows/task/taskTables";
import type { Db } from "../../store/store";

export type TaskDetail = Task &
  TaskParts & {
    repeats: boolean;
    pages: Attachment[];
    /** The first page. */
    photo?: Attachment;
    proofPhoto?: Attachment;
    memos: Attachment[];
  };

export async function readTaskDetail(db: Db, taskId: string): Promise<TaskDetail | null> {
  const [task, [parts]] = await Promise.all([
    findTask(db, taskId),
    withParts(db, [{ id: taskId }]),
  ]);
  if (!task || !parts) return null;
  const ofKind = (kind: Attachment["kind"]) =>
    parts.attachments.filter((attachment) => attachment.kind === kind);
  return {
    ...task,
    ...parts,
    repeats: task.repeatRule !== null,
    pages: ofKind("photo"),
    photo: ofKind("photo")[0],
    proofPhoto: ofKind("proofPhoto")[0],
    memos: ofKind("voiceMemo"),
  };
}
