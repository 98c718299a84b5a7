import { DAY_MS, type Instant } from "@packages/domain/time/wallTime";
import { desc, eq } from "drizzle-orm";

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
