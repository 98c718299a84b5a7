import { dueToText } from "@packages/domain/due/due";
import { tickedOccurrence } from "@packages/domain/share/tickedOccurrence";
import { momentAt } from "@packages/domain/time/timeZone";
import type { Instant } from "@packages/domain/time/wallTime";
import { and, eq } from "drizzle-orm";

import { wasSkipped } from "../../queries/repeat/wasSkipped";
import { requireTask } from "../../rows/task/taskRows";
import { tasks } from "../../rows/task/taskTables";
import type { Tx } from "../../store/store";
import { completeTask } from "../task/completeTask";
import { completeDeletedTask } from "../task/deleteTasks";

export async function completeByLink(tx: Tx, taskId: string, at: Instant): Promise<void> {
  const task = await requireTask(tx.db, taskId);
  if (task.status === "deleted") await completeDeletedTask(tx, taskId, "link", at);
  if (task.status !== "open") return;
  const tickedAt = momentAt(at, tx.now.zone);
  // A link shows a task that was skipped only once it is due, so an earlier tick meant the skipped one.
  const isEarly = task.repeatRule && task.due && dueToText(task.due) > dueToText(tickedAt);
  if (isEarly && (await tx.db.$count(tasks, and(eq(tasks.id, taskId), wasSkipped))) > 0) {
    // The outbox retracts an open task's ticks.
    tx.changed.lists.add(task.listId);
    return;
  }
  const occurrence = tickedOccurrence(task, tickedAt);
  await completeTask(tx, taskId, { source: "link", at, occurrence });
}
