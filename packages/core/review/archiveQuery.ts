import { desc, eq } from "drizzle-orm";

import type { Db } from "../store/store";
import { type TaskSummary, selectTaskSummaries } from "../task/taskSummary";
import { tasks } from "../task/taskTables";

export const readArchive = (db: Db, limit: number): Promise<TaskSummary[]> =>
  selectTaskSummaries(db)
    .where(eq(tasks.status, "done"))
    .orderBy(desc(tasks.completedAt))
    .limit(limit);
