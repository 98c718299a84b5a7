import { eq, isNotNull } from "drizzle-orm";

import { tasks } from "../../rows/task/taskTables";
import type { Db } from "../../store/store";

/** The series of every task that has a rule, whether open, done or deleted. */
export async function readRepeatSeries(db: Db): Promise<Set<string>> {
  const rows = await db
    .selectDistinct({ series: tasks.seriesId })
    .from(tasks)
    .where(isNotNull(tasks.repeatRule));
  return new Set(rows.map(({ series }) => series));
}

/** The instances of a series, oldest first. */
export const readSeries = (db: Db, seriesId: string) =>
  db
    .select({
      id: tasks.id,
      status: tasks.status,
      repeatRule: tasks.repeatRule,
      isUntouchedSuccessor: tasks.isUntouchedSuccessor,
    })
    .from(tasks)
    .where(eq(tasks.seriesId, seriesId))
    .orderBy(tasks.seriesPosition);
