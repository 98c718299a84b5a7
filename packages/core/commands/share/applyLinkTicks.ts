import { desc, inArray } from "drizzle-orm";

import { forgetTicks, readOutbox, readTicksByTask } from "../../rows/share/shareRows";
import { type Share, shareTicks } from "../../rows/share/shareTables";
import { tasks } from "../../rows/task/taskTables";
import { batches } from "../../store/batches";
import type { Tx } from "../../store/store";
import { completeTask, reopenTask } from "../task/completeTask";
import { completeDeletedTask } from "../task/deleteTasks";

type Item = { id: string; ticks: string[] };

/** Completes the tasks that have new ticks, and reopens those whose last tick was taken back. */
export async function applyLinkTicks(tx: Tx, share: Share, items: Item[]): Promise<void> {
  const itemIds = items.map((item) => item.id);
  const outbox = await readOutbox(tx.db, share.id);
  const knownTicks = await readTicksByTask(tx.db, share.id, itemIds);
  const newestFirst = await tx.db
    .select({ id: tasks.id, listId: tasks.listId, status: tasks.status })
    .from(tasks)
    .where(inArray(tasks.id, itemIds))
    .orderBy(desc(tasks.seriesPosition));
  const statuses = new Map(newestFirst.map((task) => [task.id, task.status]));
  const unticked = new Set<string>();

  for (const { id: taskId, ticks } of items.filter((item) => statuses.has(item.id))) {
    const known = new Set(knownTicks.get(taskId));
    const shown = new Set(ticks);
    const fresh = [...shown].filter((id) => !known.has(id) && !outbox.retract.has(id));
    // A deleted task can't be reopened, so it keeps its ticks, and is compared again once it is
    // restored.
    const takenBack =
      statuses.get(taskId) === "deleted"
        ? []
        : [...known].filter((id) => !shown.has(id) && !outbox.ticks.has(id));

    await forgetTicks(tx, share.id, takenBack);
    if (fresh.length > 0) await completeByLink(tx, share.id, taskId, fresh);
    else if (known.size > 0 && takenBack.length === known.size) unticked.add(taskId);
  }

  // Reopening comes after all completing, because it erases an untouched successor, which may have
  // a new tick among these items. Newest first, so that a series is undone from its end.
  for (const { id, listId } of newestFirst)
    if (unticked.has(id) && listId === share.listId) await reopenTask(tx, id, "link");
}

async function completeByLink(tx: Tx, shareId: string, taskId: string, tickIds: string[]) {
  const wasOpen = await completeTask(tx, taskId, { source: "link" });
  if (!wasOpen) await completeDeletedTask(tx, taskId, "link");
  for (const ids of batches(tickIds))
    await tx.db.insert(shareTicks).values(ids.map((id) => ({ shareId, taskId, id })));
}
