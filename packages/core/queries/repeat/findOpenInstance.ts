import { type Occurrence, compareOccurrence } from "@packages/domain/repeat/occurrences";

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
  occurrence?: Occurrence | null,
): Promise<Task | null> {
  let task = await findTask(db, taskId);
  while (occurrence && task?.due && task.repeatRule?.mode === "fixed") {
    const { due, repeatRule, repeatSlot, status } = task;
    const order = compareOccurrence(occurrence, due, repeatRule);
    if (order < 0 && compareOccurrence(occurrence, repeatSlot ?? due, repeatRule) < 0) return null;
    if (status !== "done" || order <= 0) break;
    task = await findSuccessor(db, task);
  }
  return task?.status === "open" ? task : null;
}
