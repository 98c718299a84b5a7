import { PRESET_COLORS } from "@packages/domain/list/listSchema";
import { syncedAs } from "@packages/domain/sync/mergeValues";
import { readValues } from "@packages/domain/sync/syncValues";
import type { SyncKind, SystemItem } from "@packages/domain/sync/systemItem";
import type { Region } from "@packages/platform/region";
import { v7 as newId } from "uuid";

import { createList } from "../list/createList";
import { readWording } from "../settings/wording";
import { findShareOfList } from "../share/shareRows";
import type { Tx } from "../store/store";
import { createTasks } from "../task/createTasks";
import { readSyncTasks, saveLinks } from "./linkRows";
import { newLink, refreshed } from "./pairs";
import { readSyncState, updateSyncState } from "./syncChoice";
import type { SyncRun } from "./syncRun";

const LIST_COLORS = { calendar: PRESET_COLORS.blue, reminders: PRESET_COLORS.violet };

/** Once the list is shared or deleted, imports get a new one. */
async function ensureImportList(tx: Tx, kind: SyncKind, region: Region): Promise<string> {
  const state = await readSyncState(tx.db, kind);
  if (state.listId && !(await findShareOfList(tx.db, state.listId))) return state.listId;
  const { t } = await readWording(tx.db, region);
  const listId = await createList(tx, {
    name: t(`sync.${kind}.name`),
    colorHex: LIST_COLORS[kind],
  });
  await updateSyncState(tx, kind, { listId });
  return listId;
}

/** An item that an earlier install wrote comes back as the app's own task, with the id it had. */
export async function importItems(tx: Tx, run: SyncRun, items: SystemItem[], region: Region) {
  const { zone } = run.now;
  const listId = await ensureImportList(tx, run.kind, region);
  const marks = items.flatMap((item) => item.mark ?? []);
  const takenIds = new Set((await readSyncTasks(tx.db, marks)).keys());
  const asNew = { status: "open" as const, updatedAt: tx.now.instant, isUntouchedSuccessor: false };

  const imports = items.map((item) => {
    // Ids that rise go to the end of each index, so a large import rewrites few pages.
    const id = item.mark && !takenIds.has(item.mark) ? item.mark : newId();
    takenIds.add(id);
    const isOwn = id === item.mark;
    const values = readValues(item.values, zone);
    const link = newLink(run, id, isOwn ? "app" : "system", syncedAs(values, values, zone));
    return {
      draft: { ...values, id, listId, eventMinutes: isOwn ? null : item.minutes },
      link: refreshed(run, link, item, asNew),
    };
  });
  const drafts = imports.map(({ draft }) => draft);
  const links = imports.map(({ link }) => link);
  await createTasks(tx, drafts, "sync");
  await saveLinks(tx, links);
}
