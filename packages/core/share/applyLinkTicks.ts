import type { OwnerView } from "@packages/domain/share/shareProtocol";
import { and, inArray, ne, sql } from "drizzle-orm";

import { batches } from "../store/batches";
import type { Tx } from "../store/store";
import { completeTask, reopenTask } from "../task/completeTask";
import { tasks } from "../task/taskTables";
import { readOutbox } from "./shareOutbox";
import { forgetTicks, readTicksByTask } from "./shareRows";
import { type Share, shareTicks } from "./shareTables";

/** Completes the tasks that have new ticks, and reopens those whose last tick was taken back. */
export async function applyLinkTicks(tx: Tx, share: Share, { items }: OwnerView): Promise<void> {
  const itemIds = items.map((item) => item.id);
  const outbox = await readOutbox(tx.db, share.id);
  const knownTicks = await readTicksByTask(tx.db, share.id, itemIds);
  // A deleted task's ticks stay unseen, and so count when it is restored.
  const newestFirst = await tx.db
    .select({ id: tasks.id, listId: tasks.listId })
    .from(tasks)
    .where(and(inArray(tasks.id, itemIds), ne(tasks.status, "deleted")))
    .orderBy(sql`rowid desc`);
  const keptIds = new Set(newestFirst.map((task) => task.id));
  const unticked = new Set<string>();

  for (const { id: taskId, ticks } of items.filter((item) => keptIds.has(item.id))) {
    const known = new Set(knownTicks.get(taskId));
    const shown = new Set(ticks);
    const fresh = [...shown].filter((id) => !known.has(id) && !outbox.retract.has(id));
    const takenBack = [...known].filter((id) => !shown.has(id) && !outbox.ticks.has(id));

    await forgetTicks(tx, share.id, takenBack);
    if (fresh.length > 0) await completeByLink(tx, share.id, taskId, fresh);
    else if (known.size > 0 && takenBack.length === known.size) unticked.add(taskId);
  }

  // Last, since reopening erases an untouched successor, and this view may hold a tick on that.
  // A series is taken back from its end.
  for (const { id, listId } of newestFirst)
    if (unticked.has(id) && listId === share.listId) await reopenTask(tx, id, "link");
}

async function completeByLink(tx: Tx, shareId: string, taskId: string, tickIds: string[]) {
  if (await completeTask(tx, taskId, { source: "link" })) {
    // Completing made a tick of the owner's, which would keep the task done after a take-back.
    const own = await readTicksByTask(tx.db, shareId, [taskId]);
    await forgetTicks(tx, shareId, own.get(taskId) ?? []);
  }
  for (const ids of batches(tickIds))
    await tx.db.insert(shareTicks).values(ids.map((id) => ({ shareId, taskId, id })));
}
