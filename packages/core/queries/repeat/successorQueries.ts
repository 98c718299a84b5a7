import { inArray } from "drizzle-orm";

import { findTask, selectTasks } from "../../rows/task/taskRows";
import { type Task, tasks } from "../../rows/task/taskTables";
import { readInBatches } from "../../store/batches";
import { isAmong } from "../../store/isAmong";
import type { Db } from "../../store/store";

export const findSuccessor = async (db: Db, { successorId }: Task): Promise<Task | null> =>
  successorId ? findTask(db, successorId) : null;

/** The successors that these very tasks made, while nothing has happened to them. */
export async function findUntouchedSuccessors(db: Db, taskIds: string[]): Promise<Task[]> {
  const madeBy = (ids: string[]) =>
    db.select({ id: tasks.successorId }).from(tasks).where(isAmong(tasks.id, ids));
  const made = await readInBatches(taskIds, (ids) =>
    selectTasks(db).where(inArray(tasks.id, madeBy(ids))),
  );
  return made.filter(
    (task) => task.isUntouchedSuccessor && task.status === "open" && !task.successorId,
  );
}

/** The instance as which a task that was just completed comes back. */
export async function readSuccessor(db: Db, taskId: string): Promise<Task | null> {
  const task = await findTask(db, taskId);
  return task && findSuccessor(db, task);
}
