import { PRESET_COLORS } from "@packages/domain/list/builtIns";
import { syncedAs } from "@packages/domain/sync/mergeValues";
import { readValues } from "@packages/domain/sync/syncValues";
import type { SystemItem } from "@packages/domain/sync/systemItem";
import { v7 as newId } from "uuid";

import { createList } from "../../commands/list/createList";
import { createTasks } from "../../commands/task/createTasks";
import { readTranslator } from "../../queries/settings/translator";
import { findShareOfList } from "../../rows/share/shareRows";
import { backdateTasks, readSyncTasks, saveLinks } from "../../rows/sync/linkRows";
import { readSyncState, searchOtherStoreAgain, updateSyncState } from "../../rows/sync/syncChoice";
import type { Link } from "../../rows/sync/syncTables";
import type { Tx } from "../../store/store";
import { newLink, refreshed } from "./pairs";
import type { SyncRun } from "./syncRun";

const LIST_COLORS = { calendar: PRESET_COLORS.blue, reminders: PRESET_COLORS.violet };

/** Once the list is shared or deleted, imports get a new one. */
async function ensureImportList(tx: Tx, { kind, region }: SyncRun): Promise<string> {
  const state = await readSyncState(tx.db, kind);
  if (state.listId && !(await findShareOfList(tx.db, state.listId))) return state.listId;
  const { t } = await readTranslator(tx.db, region);
  const listId = await createList(tx, {
    name: t(`sync.${kind}.name`),
    colorHex: LIST_COLORS[kind],
  });
  await updateSyncState(tx, kind, { listId });
  return listId;
}

/** The app's reminder that shows up after the search has been reopened, so its event is to follow. */
function reopenedEventLink(run: SyncRun, { origin, taskId, synced }: Link): Link | [] {
  if (run.kind !== "reminders" || origin !== "app" || !synced || !run.state.knowsItems) return [];
  const done = { ...synced.app, isDone: true };
  const link = newLink(run, taskId, "app", syncedAs(done, done, synced.zone));
  return { ...link, kind: "calendar", restsFrom: run.now.date };
}

/** What is among `own`, which an earlier install wrote, comes back as the app's task, with the id it had. */
export async function importItems(tx: Tx, run: SyncRun, items: SystemItem[], own: Set<SystemItem>) {
  const { zone } = run.now;
  const listId = await ensureImportList(tx, run);
  const marks = items.flatMap((item) => item.mark?.taskId ?? []);
  const takenIds = new Set((await readSyncTasks(tx.db, marks)).keys());
  const asNew = { status: "open" as const, updatedAt: tx.now.instant, isUntouchedSuccessor: false };

  const imports = items.map((item) => {
    const mark = own.has(item) && item.mark && !takenIds.has(item.mark.taskId) ? item.mark : null;
    // Ids that rise go to the end of each index, so a large import rewrites few pages.
    const id = mark?.taskId ?? newId();
    takenIds.add(id);
    const values = { ...readValues(item.values, zone), isDone: false };
    const link = mark
      ? newLink(run, id, "app", syncedAs(values, values, zone))
      : newLink(run, id, "system", syncedAs(values, item.values, zone));
    return {
      draft: { ...values, id, listId, eventMinutes: mark ? null : item.minutes },
      editedAt: mark && item.editedAt,
      link: refreshed(run, link, item, asNew),
    };
  });
  const drafts = imports.map(({ draft }) => draft);
  const links = imports.map(({ link }) => link);
  await createTasks(tx, drafts, "sync");
  await backdateTasks(
    tx,
    imports.flatMap(({ draft, editedAt }) => (editedAt ? { ...draft, updatedAt: editedAt } : [])),
  );
  await saveLinks(tx, [...links, ...links.flatMap((link) => reopenedEventLink(run, link))]);
  if (marks.length > 0) await searchOtherStoreAgain(tx, run.kind);
}
