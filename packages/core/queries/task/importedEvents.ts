import type { WallDate } from "@packages/domain/time/wallTime";
import { sql } from "drizzle-orm";

import { places } from "../../rows/place/placeTables";
import { reminders } from "../../rows/reminder/reminderTables";
import { tasks } from "../../rows/task/taskTables";

/**
 * The minutes of a task that only stands for an imported event, and null for an ordinary task. An
 * event becomes one when the user postpones it, or gives it a reminder, a place or a repeat.
 */
export const eventLength = sql<number | null>`(case
  when ${tasks.eventMinutes} is not null and ${tasks.postponedCount} = 0 and ${tasks.repeatRule} is null
    and not exists (select 1 from ${reminders} where ${reminders.taskId} = ${tasks}.id)
    and not exists (select 1 from ${places} where ${places.taskId} = ${tasks}.id)
  then ${tasks.eventMinutes} end)`;

/** An event of an earlier day. It stays only in Calendar and Search. Without `today`, none is. */
export const isPastEvent = (today: WallDate = "") =>
  sql`(${tasks.due} is not null and ${tasks.due} < ${today} and ${eventLength} is not null)`;
