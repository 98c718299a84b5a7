import { eq } from "drizzle-orm";

import { tasks } from "../../rows/task/taskTables";
import type { Db } from "../../store/store";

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
