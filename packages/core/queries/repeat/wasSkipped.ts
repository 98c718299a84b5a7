import type { Instant } from "@packages/domain/time/wallTime";
import { sql } from "drizzle-orm";

import { taskEvents, tasks } from "../../rows/task/taskTables";

/** For a query over `tasks`: the time of the skip that last changed its date, or null if something else did. */
export const skippedAt = sql<Instant | null>`(
  select case json_extract(moved.change, '$.kind') when 'skipped' then moved.at end
  from ${taskEvents} moved
  where moved.task_id = ${tasks}.id and json_extract(moved.change, '$.kind') in ('skipped', 'rescheduled')
  order by moved.id desc limit 1)`;

/** Such a task waits as a successor does. */
export const wasSkipped = sql`(${skippedAt} is not null)`;
