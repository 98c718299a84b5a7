import { DAY_MS } from "@packages/domain/time/wallTime";
import { lt } from "drizzle-orm";

import { DAYS_IN_RECENTLY_DELETED } from "../../queries/review/recentlyDeleted";
import { eraseDeletedRows } from "../../rows/task/taskRows";
import { tasks } from "../../rows/task/taskTables";
import type { Tx } from "../../store/store";

export const eraseDeletedTasks = (tx: Tx): Promise<void> => eraseDeletedRows(tx);

export const eraseExpiredTasks = (tx: Tx): Promise<void> =>
  eraseDeletedRows(tx, lt(tasks.deletedAt, tx.now.instant - DAYS_IN_RECENTLY_DELETED * DAY_MS));
