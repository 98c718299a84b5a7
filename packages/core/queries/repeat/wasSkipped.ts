import { sql } from "drizzle-orm";

import { taskEvents, tasks } from "../../rows/task/taskTables";

/** For a query over `tasks`: its date was last changed by a skip, so it waits as a successor does. */
export const wasSkipped = sql`('skipped' is (
  select json_extract(moved.change, '$.kind') as kind from ${taskEvents} moved
  where moved.task_id = ${tasks}.id and kind in ('skipped', 'rescheduled')
  order by moved.id desc limit 1))`;
