import { catchUpSlot, dueOfSlot, slotAfterSkip } from "@packages/domain/repeat/occurrences";
import type { TaskChange } from "@packages/domain/task/taskHistory";

import { refusal } from "../../lib/refusal";
import { recordChanges } from "../../rows/task/taskHistory";
import { requireTask, updateTask } from "../../rows/task/taskRows";
import type { Task } from "../../rows/task/taskTables";
import type { Tx } from "../../store/store";
import { followInstalment } from "../payment/paymentCommands";
import { deleteTasks, restoreTask } from "./deleteTasks";
import { editTask } from "./editTask";

// Each command gives the task as it was, for `undoMoveInSeries`.

async function move(tx: Tx, task: Task, to: Partial<Task>, change: TaskChange): Promise<void> {
  await updateTask(tx, task, to);
  if (to.repeatSlot) await followInstalment(tx, task.id, to.repeatSlot.date);
  await recordChanges(tx, [{ taskId: task.id, change }], "app");
}

async function requireOpen(tx: Tx, taskId: string): Promise<Task> {
  const task = await requireTask(tx.db, taskId);
  if (task.status !== "open") throw refusal("due.notOpen");
  return task;
}

/** Skips the occurrences that are past. */
export async function catchUp(tx: Tx, taskId: string): Promise<Task> {
  const task = await requireOpen(tx, taskId);
  const repeatSlot = catchUpSlot(task, tx.now);
  const due = repeatSlot && dueOfSlot(repeatSlot);
  if (due) await move(tx, task, { due, repeatSlot }, { kind: "rescheduled", due });
  return task;
}

/** Moves on without an entry in the Archive. The last of a series goes to Recently deleted. */
export async function skipOccurrence(tx: Tx, taskId: string): Promise<Task> {
  const task = await requireOpen(tx, taskId);
  const repeatSlot = slotAfterSkip(task, tx.now.date);
  const to = repeatSlot ? { due: dueOfSlot(repeatSlot), repeatSlot } : {};
  await move(tx, task, to, { kind: "skipped", due: task.due });
  if (!repeatSlot) await deleteTasks(tx, [task]);
  return task;
}

/** Takes the due date away, and any repeat with it. */
export async function removeDue(tx: Tx, taskId: string): Promise<Task> {
  const task = await requireOpen(tx, taskId);
  await editTask(tx, taskId, { due: null });
  return task;
}

export async function undoMoveInSeries(tx: Tx, before: Task): Promise<void> {
  const { id, due, repeatRule, repeatSlot, eventMinutes } = before;
  const task = await requireTask(tx.db, id);
  await move(tx, task, { due, repeatRule, repeatSlot, eventMinutes }, { kind: "rescheduled", due });
  if (task.status === "deleted") await restoreTask(tx, id);
}
