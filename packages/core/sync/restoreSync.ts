import { SYNC_KINDS } from "@packages/domain/sync/systemItem";
import { eq, ne, sql } from "drizzle-orm";

import { readSetting } from "../settings/setting";
import { batches } from "../store/batches";
import type { Db, Tx } from "../store/store";
import { readSyncTasks, taskIdsOf } from "./linkRows";
import { NO_SYNC, chooseSync, syncSettings } from "./syncChoice";
import { type Link, syncAttempts, syncLinks, syncStates } from "./syncTables";

/** The phone knows which of its items belong to the backup's tasks, also those written since. */
async function keepPhonesLinks({ db }: Tx, phone: Db): Promise<void> {
  const own = await phone.select().from(syncLinks).where(eq(syncLinks.isStray, false));
  const restored = await readSyncTasks(db, taskIdsOf(own));
  const links = own
    .filter(({ taskId }) => taskId && restored.has(taskId))
    .map((link): Link => ({ ...link, state: "linked", alertsAt: null, synced: null }));
  for (const batch of batches(links))
    await db
      .insert(syncLinks)
      .values(batch)
      .onConflictDoUpdate({
        target: [syncLinks.taskId, syncLinks.kind],
        set: {
          isStray: false,
          itemId: sql`excluded.item_id`,
          occurrence: sql`excluded.occurrence`,
          collectionId: sql`excluded.collection_id`,
        },
      });
  for (const batch of batches(await phone.select().from(syncAttempts)))
    await db.insert(syncAttempts).values(batch).onConflictDoNothing();
}

/**
 * Sync starts switched off. The backup may be from another phone, where the same id names another
 * event, so its links become strays: they can recognise their items, and delete nothing.
 */
export async function restoreSync(backup: Tx, phone: Db): Promise<void> {
  const { db } = backup;
  await db.update(syncLinks).set({ state: "linked" }).where(ne(syncLinks.state, "unlinked"));
  await db.update(syncLinks).set({ isStray: true });
  await keepPhonesLinks(backup, phone);
  await db.update(syncStates).set({ syncedAt: null });
  for (const kind of SYNC_KINDS)
    if ((await readSetting(db, syncSettings[kind])) !== NO_SYNC)
      await chooseSync(backup, kind, NO_SYNC);
}
