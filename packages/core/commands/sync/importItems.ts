import { PRESET_COLORS } from "@packages/domain/list/builtIns";
import type { Operation } from "@packages/domain/sync/operation";
import type { SyncKind } from "@packages/domain/sync/systemItem";
import type { Region } from "@packages/domain/time/region";
import { v7 as newId } from "uuid";

import { readTranslator } from "../../queries/settings/translator";
import { readDefaultReminders } from "../../rows/reminder/reminderSettings";
import { findShareOfList } from "../../rows/share/shareRows";
import { saveLinks } from "../../rows/sync/linkRows";
import {
  readSyncState,
  searchOtherStoreAgain,
  updateSyncState,
} from "../../rows/sync/syncSettings";
import { backdateTasks } from "../../rows/sync/syncTasks";
import { updateTasks } from "../../rows/task/taskRows";
import type { Tx } from "../../store/store";
import { ensurePrivateList } from "../list/createList";
import { completeTask } from "../task/completeTask";
import { createTasks } from "../task/createTasks";

const LIST_COLORS = { calendar: PRESET_COLORS.blue, reminders: PRESET_COLORS.violet };

/** The list of the last import, or one with the store's name, or a new one. Never a shared one. */
async function ensureImportList(tx: Tx, kind: SyncKind, region: Region): Promise<string> {
  const { listId: lastId } = await readSyncState(tx.db, kind);
  if (lastId && !(await findShareOfList(tx.db, lastId))) return lastId;

  const name = (await readTranslator(tx.db, region)).t(`sync.${kind}.name`);
  const listId = await ensurePrivateList(tx, { name, colorHex: LIST_COLORS[kind] });
  await updateSyncState(tx, kind, { listId });
  return listId;
}

/** The user's items have alarms of their own. The app's have none, so their tasks remind again. */
export async function importItems(
  tx: Tx,
  kind: SyncKind,
  region: Region,
  operations: Operation<"createTask">[],
): Promise<void> {
  const listId = await ensureImportList(tx, kind, region);
  const defaults = await readDefaultReminders(tx.db);
  // Ids that rise go to the end of each index, so a large import rewrites few pages.
  const imports = operations.map((each) => ({ ...each, id: each.link.taskId || newId(), listId }));
  const own = imports.filter(({ link }) => link.origin === "app");

  const drafts = imports.map(({ id, link, item, values }) =>
    link.origin === "app"
      ? { ...values, id, listId, reminders: values.due ? defaults : undefined }
      : { ...values, id, listId, eventMinutes: item.minutes },
  );
  await createTasks(tx, drafts, "sync");
  await backdateTasks(
    tx,
    own.flatMap(({ id, item }) => (item.editedAt ? { id, listId, updatedAt: item.editedAt } : [])),
  );
  for (const { id, schedule, completes } of own) {
    if (schedule) await updateTasks(tx, [{ id, listId }], schedule);
    if (completes) await completeTask(tx, id, { source: "sync" });
  }
  await saveLinks(tx, [
    ...imports.map(({ id, link }) => ({ ...link, taskId: id, taskUpdatedAt: tx.now.instant })),
    ...own.flatMap(({ otherLink }) => otherLink ?? []),
  ]);
  if (own.length > 0) await searchOtherStoreAgain(tx, kind);
}
