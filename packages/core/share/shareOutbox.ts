import { DAY_MS } from "@packages/domain/time/wallTime";
import { and, eq, gte, notExists, sql } from "drizzle-orm";
import { v4 as newId } from "uuid";

import { batches } from "../store/batches";
import type { Db, Tx } from "../store/store";
import { tasks } from "../task/taskTables";
import { forgetTicks, readShares, updateShare } from "./shareRows";
import { type Share, type SharePayload, shareChanges, shareTicks } from "./shareTables";

const DONE_SHOWN_MS = 7 * DAY_MS;

/** The plus keeps SQLite on the index of completion times, and off the list's whole archive. */
export const recentlyDoneIn = ({ now }: Tx, { listId }: Share) =>
  and(
    sql`+${tasks.listId} = ${listId}`,
    eq(tasks.status, "done"),
    gte(tasks.completedAt, now.instant - DONE_SHOWN_MS),
  );

/** A done task with no tick gets one of the owner's. One that a recipient ticked needs none. */
async function tickCompleted(tx: Tx, share: Share): Promise<string[]> {
  const ticksOfTask = tx.db
    .select()
    .from(shareTicks)
    .where(and(eq(shareTicks.taskId, tasks.id), eq(shareTicks.shareId, share.id)));
  const unticked = await tx.db
    .select({ taskId: tasks.id })
    .from(tasks)
    .where(and(recentlyDoneIn(tx, share), notExists(ticksOfTask)));
  const ticks = unticked.map(({ taskId }) => ({ shareId: share.id, taskId, id: newId() }));
  for (const batch of batches(ticks)) await tx.db.insert(shareTicks).values(batch);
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

/** Call after any change to these lists or their tasks, deleting a list included. Ids may repeat. */
export async function queueShareChanges(tx: Tx, listIds: string[]): Promise<void> {
  for (const share of await readShares(tx.db)) {
    if (share.listId === null) {
      if (share.state !== "revoking") await updateShare(tx, share.id, { state: "revoking" });
    } else if (share.state !== "revoked" && listIds.includes(share.listId))
      await queueChange(tx, share);
  }
}

/** Everything in a link's outbox, as one change. */
export async function readOutbox(db: Db, shareId: string) {
  const rows = await db.select().from(shareChanges).where(eq(shareChanges.shareId, shareId));
  const all = (kind: keyof SharePayload) => new Set(rows.flatMap((row) => row.payload[kind]));
  return { isEmpty: rows.length === 0, ticks: all("ticks"), retract: all("retract") };
}
