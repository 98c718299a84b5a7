import type { TaskStatus } from "@packages/domain/task/taskSchema";
import { inArray, sql } from "drizzle-orm";

import { batches, readInBatches } from "../../store/batches";
import type { Db, Tx } from "../../store/store";
import { updateTasks } from "./taskRows";
import { type Task, tasks } from "./taskTables";

const stateColumns = {
  id: tasks.id,
  listId: tasks.listId,
  status: tasks.status,
  due: tasks.due,
  completedAt: tasks.completedAt,
  deletedAt: tasks.deletedAt,
  postponedCount: tasks.postponedCount,
  eventMinutes: tasks.eventMinutes,
  repeatRule: tasks.repeatRule,
};

export type TaskState = Pick<Task, keyof typeof stateColumns>;

/** Those of the tasks that still have one of these statuses. Of a series, the older comes first. */
export async function readTaskStates(
  db: Db,
  taskIds: string[],
  statuses: TaskStatus[],
): Promise<TaskState[]> {
  const found = await readInBatches(taskIds, (ids) =>
    db.select(stateColumns).from(tasks).where(inArray(tasks.id, ids)).orderBy(tasks.seriesPosition),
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
