import type { WallDate } from "@packages/domain/time/wallTime";

import { findTask } from "../../rows/task/taskRows";
import type { Task } from "../../rows/task/taskTables";
import type { Db } from "../../store/store";
import { findSuccessor } from "./successorQueries";

/**
 * The open task that an action from outside means. A notification or widget names the instance
 * that it was made from, and the series may have moved on since. Null when it is dealt with.
 */
export async function findOpenInstance(
  db: Db,
  taskId: string,
  occurrence?: WallDate | null,
): Promise<Task | null> {
  let task = await findTask(db, taskId);
  while (occurrence && task?.due && task.repeatRule?.mode === "fixed") {
    const { due, repeatSlot, status } = task;
    if (occurrence < due.date && occurrence < (repeatSlot ?? due).date) return null;
    if (status !== "done" || occurrence <= due.date) break;
    task = await findSuccessor(db, task);
  }
  return task?.status === "open" ? task : null;
}
