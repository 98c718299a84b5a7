import { DAY_MS } from "@packages/domain/time/wallTime";
import { and, eq, gte, inArray, notExists, or, sql } from "drizzle-orm";
import { v4 as newId } from "uuid";

import { forgetTicks, readShares, updateShare } from "../../rows/share/shareRows";
import { type Share, shareChanges, shareTicks } from "../../rows/share/shareTables";
import { tasks } from "../../rows/task/taskTables";
import { insertRows } from "../../store/insertRows";
import type { Tx } from "../../store/store";

const DONE_SHOWN_MS = 7 * DAY_MS;

/**
 * A "+" before a column stops SQLite from using its index. The list's index would walk every task
 * ever done in it.
 */
export const recentlyDoneIn = ({ now }: Tx, { listId }: Share) =>
  and(
    sql`+${tasks.listId} = ${listId}`,
    eq(tasks.status, "done"),
    gte(tasks.completedAt, now.instant - DONE_SHOWN_MS),
  );

/**
 * A done task with no tick gets one of the owner's. One that a recipient ticked needs none, unless the
 * owner has ticked it too: then it must stay done when the recipient takes their tick back.
 */
async function tickCompleted(tx: Tx, share: Share): Promise<string[]> {
  const ticksOfTask = tx.db
    .select()
    .from(shareTicks)
    .where(and(eq(shareTicks.taskId, tasks.id), eq(shareTicks.shareId, share.id)));
  const unticked = await tx.db
    .select({ taskId: tasks.id })
    .from(tasks)
    .where(
      and(
        recentlyDoneIn(tx, share),
        or(notExists(ticksOfTask), inArray(tasks.id, [...tx.changed.doneAgain])),
      ),
    );
  const ticks = unticked.map(({ taskId }) => ({ shareId: share.id, taskId, id: newId() }));
  await insertRows(tx.db, shareTicks, ticks);
  return ticks.map((tick) => tick.id);
}

async function retractReopened(tx: Tx, share: Share): Promise<string[]> {
  const ticks = await tx.db
    .select({ id: shareTicks.id })
    .from(shareTicks)
    .crossJoin(tasks)
    .where(
      and(
        eq(shareTicks.shareId, share.id),
        eq(tasks.id, shareTicks.taskId),
        eq(tasks.status, "open"),
      ),
    );
  const ids = ticks.map((tick) => tick.id);
  await forgetTicks(tx, share.id, ids);
  return ids;
}

export async function queueChange(tx: Tx, share: Share): Promise<void> {
  const payload = {
    ticks: await tickCompleted(tx, share),
    retract: await retractReopened(tx, share),
  };
  await tx.db
    .insert(shareChanges)
    .values({ id: newId(), shareId: share.id, payload })
    .onConflictDoUpdate({
      target: [shareChanges.shareId, shareChanges.payload],
      set: { sentAt: null },
    });
}

/** Queues a change for the link of each list that this transaction has changed since the last call. */
export async function updateOutbox(tx: Tx): Promise<void> {
  const { lists, doneAgain } = tx.changed;
  if (lists.size === 0) return;
  for (const share of await readShares(tx.db)) {
    if (share.listId === null) {
      if (share.state !== "revoking")
        await updateShare(tx, share.id, { state: "revoking", seqBeforeRestore: null });
    } else if (share.state !== "revoked" && lists.has(share.listId)) await queueChange(tx, share);
  }
  lists.clear();
  doneAgain.clear();
}
