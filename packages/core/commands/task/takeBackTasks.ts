import { and, eq, inArray } from "drizzle-orm";

import { tasks } from "../../rows/task/taskTables";
import type { Tx } from "../../store/store";
import { deleteTasks } from "./deleteTasks";

/** Undo for a split or a template. A task that was ticked in the meantime stays done. */
export async function takeBackTasks(tx: Tx, taskIds: string[]): Promise<void> {
  const open = await tx.db
    .select({ id: tasks.id, listId: tasks.listId })
    .from(tasks)
    .where(and(inArray(tasks.id, taskIds), eq(tasks.status, "open")));
  await deleteTasks(tx, open);
}
