import { INBOX_ID } from "@packages/domain/list/builtIns";
import { and, eq, inArray, isNull } from "drizzle-orm";

import { freeListName } from "../../queries/list/listNames";
import { readLists, requireList } from "../../rows/list/listRows";
import { lists } from "../../rows/list/listTables";
import { syncStates } from "../../rows/sync/syncTables";
import { updateEachTask } from "../../rows/task/manyTasks";
import { UNEDITED } from "../../rows/task/taskRows";
import { tasks } from "../../rows/task/taskTables";
import type { Db, Tx } from "../../store/store";
import { restoreTasks } from "../task/deleteTasks";

/** What deleting a list takes away. */
export async function readListState(db: Db, listId: string) {
  const { id, status, sortIndex } = tasks;
  const [list, held, imports] = await Promise.all([
    requireList(db, listId),
    db
      .select({ id, listId: tasks.listId, status, sortIndex })
      .from(tasks)
      .where(eq(tasks.listId, listId)),
    db.select({ kind: syncStates.kind }).from(syncStates).where(eq(syncStates.listId, listId)),
  ]);
  return { list, held, syncKinds: imports.map(({ kind }) => kind) };
}

/** The list is back in its place with its tasks in their order. A link that it had stays ended. */
export async function undoDeleteList(
  tx: Tx,
  { list, held, syncKinds }: Awaited<ReturnType<typeof readListState>>,
): Promise<void> {
  await tx.db
    .insert(lists)
    .values({ ...list, name: freeListName(await readLists(tx.db), list.name) });
  const inInbox = held.map((task) => ({ ...task, listId: INBOX_ID }));
  await updateEachTask(tx, inInbox, ["sortIndex"], { listId: list.id, ...UNEDITED });
  await restoreTasks(
    tx,
    held.flatMap((task) => (task.status === "deleted" ? [] : task.id)),
  );
  await tx.db
    .update(syncStates)
    .set({ listId: list.id })
    .where(and(inArray(syncStates.kind, syncKinds), isNull(syncStates.listId)));
}
