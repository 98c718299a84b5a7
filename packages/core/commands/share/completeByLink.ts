import { dueToText } from "@packages/domain/due/due";
import { comesUpAt } from "@packages/domain/repeat/occurrences";
import { tickedOccurrence } from "@packages/domain/share/tickedOccurrence";
import { type Moment, momentAt } from "@packages/domain/time/timeZone";
import type { Instant } from "@packages/domain/time/wallTime";
import { eq } from "drizzle-orm";

import { skippedAt } from "../../queries/repeat/wasSkipped";
import { requireTask } from "../../rows/task/taskRows";
import { type Task, tasks } from "../../rows/task/taskTables";
import type { Db, Tx } from "../../store/store";
import { completeTask } from "../task/completeTask";
import { completeDeletedTask } from "../task/deleteTasks";

/** Whether a tick was made before a skip, or before the link showed the date that the skip gave. */
async function meantSkipped(db: Db, { id, due, repeatRule }: Task, tickedAt: Moment) {
  const ticked = dueToText(tickedAt);
  if (!repeatRule || !due || dueToText(due) <= ticked) return false;
  const [skip] = await db.select({ at: skippedAt }).from(tasks).where(eq(tasks.id, id));
  if (!skip?.at) return false;
  return tickedAt.instant <= skip.at || ticked < dueToText(comesUpAt(repeatRule, due));
}

export async function completeByLink(tx: Tx, taskId: string, at: Instant): Promise<void> {
  const task = await requireTask(tx.db, taskId);
  if (task.status === "deleted") await completeDeletedTask(tx, taskId, "link", at);
  if (task.status !== "open") return;
  const tickedAt = momentAt(at, tx.now.zone);
  if (await meantSkipped(tx.db, task, tickedAt)) {
    // The outbox retracts an open task's ticks.
    tx.changed.lists.add(task.listId);
    return;
  }
  const occurrence = tickedOccurrence(task, tickedAt);
  await completeTask(tx, taskId, { source: "link", at, occurrence });
}
