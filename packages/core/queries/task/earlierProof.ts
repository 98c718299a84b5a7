import { sql } from "drizzle-orm";

import { type Attachment, attachments } from "../../rows/attachment/attachmentTables";
import { type Task, tasks } from "../../rows/task/taskTables";

/** A task that is reopened keeps its proof photo, but that proves nothing about a later tick. */
export const isEarlierProof = (proof: Attachment, { completedAt }: Task): boolean =>
  completedAt === null || proof.createdAt < completedAt;

/** The same, for a query over tasks and their attachments. */
export const notEarlierProof = sql`(${attachments.kind} <> 'proofPhoto' or ${attachments.createdAt} >= ${tasks.completedAt})`;
