import { type Link, STATES_WITHOUT_ITEM } from "@packages/domain/sync/link";
import { withoutTick } from "@packages/domain/sync/mergeValues";
import { SYNC_KINDS } from "@packages/domain/sync/systemItem";
import { eq, notInArray, or, sql } from "drizzle-orm";

import { chooseSync } from "../../commands/sync/chooseSync";
import { readSetting } from "../../rows/settings/setting";
import { PACKED_LINK, saveLinks, taskIdsOf } from "../../rows/sync/linkRows";
import { NO_SYNC, syncSettings } from "../../rows/sync/syncSettings";
import { syncLinks, syncStates } from "../../rows/sync/syncTables";
import { readSyncTasks } from "../../rows/sync/syncTasks";
import { tasks } from "../../rows/task/taskTables";
import { insertRows } from "../../store/insertRows";
import type { Db, Tx } from "../../store/store";

const selectLinks = (db: Db) => db.select({ link: PACKED_LINK.column }).from(syncLinks);

/** The phone knows which of its items belong to the backup's tasks, also those written since. */
async function keepCurrentLinks({ db }: Tx, phone: Db): Promise<void> {
  const own = await PACKED_LINK.read(
    selectLinks(phone).where(notInArray(syncLinks.state, STATES_WITHOUT_ITEM)),
  );
  const restored = await readSyncTasks(db, taskIdsOf(own));
  const links = own.flatMap((link): Link | [] => {
    if (restored.has(link.taskId))
      return { ...link, state: "linked", alertsAt: null, synced: null, repeat: null };
    // An item that outlasts its task, kept or still in question, doesn't bring that task back.
    return link.origin === "app" && ["taskDeleted", "ignored"].includes(link.state) ? link : [];
  });
  await insertRows(db, syncLinks, links, {
    target: [syncLinks.taskId, syncLinks.kind],
    set: {
      state: sql`case ${syncLinks.state} when 'unlinked' then 'ignored' else 'linked' end`,
      itemId: sql`excluded.item_id`,
      occurrence: sql`excluded.occurrence`,
      collectionId: sql`excluded.collection_id`,
    },
  });
}

/**
 * Only a reminder that is open reopens a restored task. An event's mark, or a reopening that the
 * backup had yet to send, may be older than a tick that was made since.
 */
async function forgetReopenings(tx: Tx): Promise<void> {
  const rows = await PACKED_LINK.read(
    selectLinks(tx.db)
      .innerJoin(tasks, eq(tasks.id, syncLinks.taskId))
      .where(or(eq(tasks.status, "open"), eq(syncLinks.kind, "calendar"))),
  );
  const links = rows.flatMap((link) =>
    link.synced?.system.isDone || link.synced?.app.isDone
      ? { ...link, synced: withoutTick(link.synced) }
      : [],
  );
  await saveLinks(tx, links);
}

/**
 * Sync starts switched off. The backup may be from another phone, where the same id names another
 * event, so its links must recognise their items again, and until then delete nothing unasked.
 */
export async function restoreSync(backup: Tx, phone: Db): Promise<void> {
  const { db } = backup;
  const { state, origin } = syncLinks;
  // The question about an import stands, since what may have replaced it has come in already.
  const afterRestore = sql`case
    when ${state} in ('ignored', 'unlinked') then 'unlinked'
    when ${state} = 'itemDeleted' and ${origin} = 'system' then 'itemDeleted'
    else 'searching' end`;
  await db.update(syncLinks).set({ state: afterRestore, isProvisional: false, repeat: null });
  await forgetReopenings(backup);
  await keepCurrentLinks(backup, phone);
  await db.update(syncStates).set({ syncedAt: null });
  for (const kind of SYNC_KINDS)
    if ((await readSetting(db, syncSettings[kind])) !== NO_SYNC)
      await chooseSync(backup, kind, NO_SYNC);
}
