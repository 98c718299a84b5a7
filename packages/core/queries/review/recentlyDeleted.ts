import { groupBy } from "@packages/domain/lib/groupBy";
import {
  DAYS_IN_RECENTLY_DELETED,
  type RunDays,
  daysLeft,
} from "@packages/domain/sweep/deletedDays";
import { DAY_MS, type Instant } from "@packages/domain/time/wallTime";
import { and, desc, eq, lt } from "drizzle-orm";

import { tasks } from "../../rows/task/taskTables";
import type { Db } from "../../store/store";
import { selectTaskSummaries } from "../task/taskSummary";

const isDeleted = eq(tasks.status, "deleted");

export async function readRecentlyDeleted(db: Db, limit: number) {
  const [newest, count] = await Promise.all([
    selectTaskSummaries(db).where(isDeleted).orderBy(desc(tasks.deletedAt)).limit(limit),
    db.$count(tasks, isDeleted),
  ]);
  return { tasks: newest, count };
}

export async function readExpiredIds(db: Db, now: Instant, runDays: RunDays): Promise<string[]> {
  const old = await db
    .select({ id: tasks.id, deletedAt: tasks.deletedAt })
    .from(tasks)
    .where(and(isDeleted, lt(tasks.deletedAt, now - DAYS_IN_RECENTLY_DELETED * DAY_MS)));
  return [...groupBy(old, (task) => task.deletedAt ?? now)]
    .filter(([deletedAt]) => daysLeft(deletedAt, now, runDays) <= 0)
    .flatMap(([, together]) => together.map(({ id }) => id));
}
