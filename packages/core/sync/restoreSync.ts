import { SYNC_KINDS } from "@packages/domain/sync/systemItem";
import { eq, inArray, ne, sql } from "drizzle-orm";

import { readSetting } from "../settings/setting";
import { batches } from "../store/batches";
import type { Db, Tx } from "../store/store";
import { NO_SYNC, chooseSync, syncSettings } from "./syncChoice";
import { syncLinks, syncStates } from "./syncTables";

const linkAndItem = sql<string>`${syncLinks.id} || ${syncLinks.itemId}`;

/**
 * Sync starts switched off. A link that this phone doesn't have may be from another, where the same
 * id names another event, so it becomes a stray: it can recognise its item, and deletes nothing.
 */
export async function restoreSync(backup: Tx, phone: Db): Promise<void> {
  const { db } = backup;
  for (const kind of SYNC_KINDS)
    if ((await readSetting(db, syncSettings[kind])) !== NO_SYNC)
      await chooseSync(backup, kind, NO_SYNC);
  await db.update(syncStates).set({ mayDeleteTasks: false, mayDeleteItems: false, syncedAt: null });
  await db.update(syncLinks).set({ state: "linked" }).where(ne(syncLinks.state, "unlinked"));

  await db.update(syncLinks).set({ isStray: true });
  const own = await phone
    .select({ linkAndItem })
    .from(syncLinks)
    .where(eq(syncLinks.isStray, false));
  for (const batch of batches(own.map((link) => link.linkAndItem)))
    await db.update(syncLinks).set({ isStray: false }).where(inArray(linkAndItem, batch));
}
