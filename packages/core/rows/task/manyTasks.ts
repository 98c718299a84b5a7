import type { TaskStatus } from "@packages/domain/task/taskSchema";
import { isNotNull, sql } from "drizzle-orm";

import { batches, readInBatches } from "../../store/batches";
import { isAmong } from "../../store/isAmong";
import type { Db, Tx } from "../../store/store";
import { selectTasks, updateTasks } from "./taskRows";
import { type Task, tasks } from "./taskTables";

/** Those of the tasks that still have one of these statuses. */
export async function findTasks(
  db: Db,
  taskIds: string[],
  statuses: TaskStatus[],
): Promise<Task[]> {
  const found = await readInBatches(taskIds, (ids) =>
    selectTasks(db).where(isAmong(tasks.id, ids)),
  );
  return found.filter((task) => statuses.includes(task.status));
}

/** Enough for `updateTasks`. Whole rows take several times as long to read. */
export type TaskRef = Pick<Task, "id" | "listId">;

/** Like `findTasks`, for a change that doesn't depend on what the tasks hold. */
export async function findTaskRefs(db: Db, taskIds: string[], statuses: TaskStatus[]) {
  const { id, listId, status, repeatRule } = tasks;
  const found = await readInBatches(taskIds, (ids) =>
    db
      .select({ id, listId, status, repeats: isNotNull(repeatRule).mapWith(Boolean) })
      .from(tasks)
      .where(isAmong(id, ids)),
  );
  return found.filter((task) => statuses.includes(task.status));
}

/** Gives each task its own value for `keys`, and all of them the `patch`, in a statement for each batch. */
export async function updateEachTask<Key extends Exclude<keyof Task, "title" | "notes">>(
  tx: Tx,
  targets: Pick<Task, "id" | "listId" | NoInfer<Key>>[],
  keys: Key[],
  patch: Parameters<typeof updateTasks>[2] = {},
): Promise<void> {
  for (const batch of batches(targets)) {
    const ownValues = keys.map((key) => {
      const stored = batch.map((task) => [
        task.id,
        task[key] === null ? null : tasks[key].mapToDriverValue(task[key]),
      ]);
      const byId = JSON.stringify(Object.fromEntries(stored));
      return [key, sql`json_extract(${byId}, '$.' || json_quote(${tasks.id}))`];
    });
    await updateTasks(tx, batch, { ...Object.fromEntries(ownValues), ...patch });
  }
}
