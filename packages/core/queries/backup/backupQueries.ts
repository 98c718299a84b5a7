import type { Counts } from "@packages/domain/backup/manifest";
import type { Instant } from "@packages/domain/time/wallTime";
import { type SQL, and, countDistinct, eq, gt, ne, notInArray } from "drizzle-orm";

import { attachments } from "../../rows/attachment/attachmentTables";
import { lists } from "../../rows/list/listTables";
import { tasks } from "../../rows/task/taskTables";
import type { Db } from "../../store/store";

const isKept = ne(tasks.status, "deleted");

/** As a person would count: without Recently deleted, and a photo that tasks share only once. */
export async function readCounts(db: Db): Promise<Counts> {
  const deleted = db.select({ id: tasks.id }).from(tasks).where(eq(tasks.status, "deleted"));
  async function countFiles(ofKind: SQL): Promise<number> {
    const [row] = await db
      .select({ files: countDistinct(attachments.filePath) })
      .from(attachments)
      .where(and(ofKind, notInArray(attachments.taskId, deleted)));
    return row?.files ?? 0;
  }
  return {
    lists: await db.$count(lists),
    tasks: await db.$count(tasks, isKept),
    photos: await countFiles(ne(attachments.kind, "voiceMemo")),
    memos: await countFiles(eq(attachments.kind, "voiceMemo")),
  };
}

export const countChangedSince = async (db: Db, instant: Instant): Promise<number> =>
  db.$count(tasks, and(isKept, gt(tasks.updatedAt, instant)));
