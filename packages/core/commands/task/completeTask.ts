import type { Occurrence } from "@packages/domain/repeat/occurrences";
import { successorSlot } from "@packages/domain/repeat/occurrences";
import type { ChangeSource } from "@packages/domain/task/taskHistory";
import { momentAt } from "@packages/domain/time/timeZone";
import type { Instant } from "@packages/domain/time/wallTime";

import { findOpenInstance } from "../../queries/repeat/findOpenInstance";
import { findUntouchedSuccessor } from "../../queries/repeat/successorQueries";
import { recordChanges } from "../../rows/task/taskHistory";
import {
  UNEDITED,
  eraseTask,
  findTask,
  noteDoneAgain,
  updateTasks,
} from "../../rows/task/taskRows";
import type { Task } from "../../rows/task/taskTables";
import type { Tx } from "../../store/store";
import { createSuccessor } from "../repeat/successor";

export type Completion = {
  source?: ChangeSource;
  /** When the tap happened, for one that arrives later. */
  at?: Instant;
  /** The occurrence that was ticked, in a fixed repeat. */
  occurrence?: Occurrence | null;
  /** How many instances on the successor is. More than one when a restore has lost those between. */
  steps?: number;
};

/** A tick is no edit, so a successor that is ticked and unticked is still untouched. */
export const saveCompletion = (
  tx: Tx,
  targets: Pick<Task, "id" | "listId">[],
  at: Instant | null,
  successorId?: string | null,
) =>
  updateTasks(tx, targets, {
    status: at === null ? "open" : "done",
    completedAt: at,
    successorId,
    isUntouchedSuccessor: UNEDITED.isUntouchedSuccessor,
  });

/** Makes the next instance of a task that was done `at`, and gives its id, unless there is one. */
export async function continueSeries(
  tx: Tx,
  task: Task,
  { at, occurrence, steps = 1 }: Completion & { at: Instant },
): Promise<string | undefined> {
  const slot = successorSlot(task, momentAt(at, tx.now.zone).date, occurrence);
  return slot && !task.successorId ? createSuccessor(tx, task, slot, steps) : undefined;
}

/** False when the task was not open, so the same tick from two sources counts once. */
export async function completeTask(
  tx: Tx,
  taskId: string,
  { source = "app", at = tx.now.instant, occurrence, steps }: Completion = {},
): Promise<boolean> {
  const task = await findOpenInstance(tx.db, taskId, occurrence);
  if (!task) {
    if (source !== "link") await noteDoneAgain(tx, taskId);
    return false;
  }
  await saveCompletion(tx, [task], at, await continueSeries(tx, task, { at, occurrence, steps }));
  await recordChanges(tx, [{ taskId: task.id, change: { kind: "completed" }, at }], source);
  return true;
}

/** Takes the successor back too, unless that has been touched. */
export async function reopenTask(
  tx: Tx,
  taskId: string,
  source: ChangeSource = "app",
): Promise<boolean> {
  const task = await findTask(tx.db, taskId);
  if (task?.status !== "done") return false;
  const untouched = await findUntouchedSuccessor(tx.db, taskId);
  if (untouched) await eraseTask(tx, untouched);
  await saveCompletion(tx, [task], null, untouched ? null : undefined);
  await recordChanges(tx, [{ taskId, change: { kind: "reopened" } }], source);
  return true;
}
