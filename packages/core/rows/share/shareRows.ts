import { and, eq, inArray } from "drizzle-orm";

import { isAmong } from "../../store/isAmong";
import type { Db, Tx } from "../../store/store";
import type { SharePayload } from "./sharePayloadSchema";
import { type Share, shareChanges, shareTicks, shares } from "./shareTables";

export const readShares = (db: Db): Promise<Share[]> => db.select().from(shares);

export async function findShare(db: Db, id: string): Promise<Share | null> {
  const [share] = await db.select().from(shares).where(eq(shares.id, id));
  return share ?? null;
}

export async function updateShare({ db }: Tx, id: string, patch: Partial<Share>): Promise<void> {
  await db.update(shares).set(patch).where(eq(shares.id, id));
}

export async function forgetTicks({ db }: Tx, shareId: string, tickIds: string[]): Promise<void> {
  if (tickIds.length > 0)
    await db
      .delete(shareTicks)
      .where(and(eq(shareTicks.shareId, shareId), isAmong(shareTicks.id, tickIds)));
}

/** A list has one link at most. */
export async function findShareOfList(db: Db, listId: string): Promise<Share | null> {
  const [share] = await db.select().from(shares).where(eq(shares.listId, listId));
  return share ?? null;
}

/** For at most as many tasks as a link holds. */
export async function readTicksByTask(db: Db, shareId: string, taskIds: string[]) {
  const rows = await db
    .select()
    .from(shareTicks)
    .where(and(inArray(shareTicks.taskId, taskIds), eq(shareTicks.shareId, shareId)));
  const byTask = new Map(taskIds.map((taskId) => [taskId, [] as string[]]));
  for (const { taskId, id } of rows) byTask.get(taskId)?.push(id);
  return byTask;
}

/** Everything in a link's outbox, as one change. */
export async function readOutbox(db: Db, shareId: string) {
  const rows = await db.select().from(shareChanges).where(eq(shareChanges.shareId, shareId));
  const all = (kind: keyof SharePayload) => new Set(rows.flatMap((row) => row.payload[kind]));
  return { isEmpty: rows.length === 0, ticks: all("ticks"), retract: all("retract") };
}

/** The last `seq` that this very phone sent. Null if, for all it knows, another serves the link. */
export const seqServedHere = ({ state, seq, seqBeforeRestore }: Share): number | null =>
  state === "active" || state === "revoked" ? seq : seqBeforeRestore;
