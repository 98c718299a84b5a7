import { DAY_MS, type Instant } from "@packages/domain/time/wallTime";
import { and, desc, eq, lt } from "drizzle-orm";

import type { Db, Tx } from "../store/store";
import { selectTaskSummaries } from "../task/taskSummary";
import { tasks } from "../task/taskTables";

export const DAYS_IN_RECENTLY_DELETED = 30;

const isDeleted = eq(tasks.status, "deleted");

export async function readRecentlyDeleted(db: Db, limit: number) {
  const [newest, count] = await Promise.all([
    selectTaskSummaries(db).where(isDeleted).orderBy(desc(tasks.deletedAt)).limit(limit),
    db.$count(tasks, isDeleted),
  ]);
  return { tasks: newest, count };
}

/** Whole days, the one that has begun included. */
export const daysUntilErased = (deletedAt: Instant, now: Instant): number =>
  Math.max(1, DAYS_IN_RECENTLY_DELETED - Math.trunc(Math.max(0, now - deletedAt) / DAY_MS));

/** Their files go with the next sweep. */
export async function eraseDeletedTasks({ db }: Tx): Promise<void> {
  await db.delete(tasks).where(isDeleted);
}

export async function eraseExpiredTasks({ db, now }: Tx): Promise<void> {
  const expired = and(
    isDeleted,
    lt(tasks.deletedAt, now.instant - DAYS_IN_RECENTLY_DELETED * DAY_MS),
  );
  // A delete makes screens read again even when it finds nothing, so look first.
  if (await db.$count(tasks, expired)) await db.delete(tasks).where(expired);
}
