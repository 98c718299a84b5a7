import { DAY_MS, type Instant } from "@packages/domain/time/wallTime";
import { and, desc, eq, lt } from "drizzle-orm";

import { tasks } from "../../rows/task/taskTables";
import type { Db } from "../../store/store";
import { selectTaskSummaries } from "../task/taskSummary";

export const DAYS_IN_RECENTLY_DELETED = 30;

const isDeleted = eq(tasks.status, "deleted");

export async function readRecentlyDeleted(db: Db, limit: number) {
  const [newest, count] = await Promise.all([
    selectTaskSummaries(db).where(isDeleted).orderBy(desc(tasks.deletedAt)).limit(limit),
    db.$count(tasks, isDeleted),
  ]);
  return { tasks: newest, count };
}

/** Rounded up, and never less than 1. */
export const daysUntilErased = (deletedAt: Instant, now: Instant): number =>
  Math.max(1, DAYS_IN_RECENTLY_DELETED - Math.trunc(Math.max(0, now - deletedAt) / DAY_MS));

export async function readExpiredIds(db: Db, now: Instant): Promise<string[]> {
  const isExpired = and(isDeleted, lt(tasks.deletedAt, now - DAYS_IN_RECENTLY_DELETED * DAY_MS));
  return (await db.select({ id: tasks.id }).from(tasks).where(isExpired)).map(({ id }) => id);
}
