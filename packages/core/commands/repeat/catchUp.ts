import { catchUpSlot, dueOfSlot } from "@packages/domain/repeat/occurrences";

import { recordChanges } from "../../rows/task/taskHistory";
import { requireTask, updateTask } from "../../rows/task/taskRows";
import type { Task } from "../../rows/task/taskTables";
import type { Tx } from "../../store/store";
import { followInstalment } from "../payment/paymentCommands";

type Position = Pick<Task, "due" | "repeatSlot">;

async function moveInSeries(tx: Tx, task: Task, { due, repeatSlot }: Position): Promise<void> {
  await updateTask(tx, task, { due, repeatSlot });
  if (repeatSlot) await followInstalment(tx, task.id, repeatSlot.date);
  await recordChanges(tx, [{ taskId: task.id, change: { kind: "rescheduled", due } }], "app");
}

/** Skips the occurrences that are past. Gives the task as it was, for Undo. */
export async function catchUp(tx: Tx, taskId: string): Promise<Task> {
  const task = await requireTask(tx.db, taskId);
  const repeatSlot = catchUpSlot(task, tx.now);
  if (repeatSlot && task.status === "open")
    await moveInSeries(tx, task, { due: dueOfSlot(repeatSlot), repeatSlot });
  return task;
}

export const undoCatchUp = async (tx: Tx, before: Task): Promise<void> =>
  moveInSeries(tx, await requireTask(tx.db, before.id), before);
