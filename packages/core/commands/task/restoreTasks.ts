import { sql } from "drizzle-orm";

import { type TaskState, readTaskStates } from "../../rows/task/manyTasks";
import { recordForEach } from "../../rows/task/taskHistory";
import { updateTasks } from "../../rows/task/taskRows";
import { tasks } from "../../rows/task/taskTables";
import type { Tx } from "../../store/store";
import { restoreTask } from "./deleteTasks";

const mayOweSuccessor = (task: TaskState) => task.repeatRule !== null && task.completedAt !== null;

/** Gives the tasks that it restored, as they were. */
export async function restoreTasks(tx: Tx, taskIds: string[]): Promise<TaskState[]> {
  const deleted = await readTaskStates(tx.db, taskIds, ["deleted"]);
  const plain = deleted.filter((task) => !mayOweSuccessor(task));
  const status = sql`iif(${tasks.completedAt} is null, 'open', 'done')`;
  await updateTasks(tx, plain, { status, deletedAt: null });
  await recordForEach(tx, plain, { kind: "restored" });
  for (const task of deleted.filter(mayOweSuccessor)) await restoreTask(tx, task.id);
  return deleted;
}
