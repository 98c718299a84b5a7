import { dueOfSlot, slotAfterCatchUp, slotAfterSkip } from "@packages/domain/repeat/occurrences";
import type { RepeatSlot } from "@packages/domain/repeat/seriesDates";
import type { TaskChange } from "@packages/domain/task/taskHistory";

import { refusal } from "../../lib/refusal";
import { type TaskParts, withParts } from "../../rows/content/taskParts";
import { recordChanges } from "../../rows/task/taskHistory";
import { requireTask, updateTask } from "../../rows/task/taskRows";
import type { Task } from "../../rows/task/taskTables";
import type { Tx } from "../../store/store";
import { followInstalment, setPayment } from "../payment/paymentCommands";
import { tickOnly } from "../step/stepCommands";
import { deleteTasks, restoreTask } from "./deleteTasks";
import { editTask } from "./editTask";

/** Each command gives the task as it was, for `undoMoveInSeries`. */
export type BeforeMove = Task & TaskParts;

async function move(tx: Tx, task: Task, to: Partial<Task>, change: TaskChange): Promise<void> {
  await updateTask(tx, task, to);
  await recordChanges(tx, [{ taskId: task.id, change }], "app");
}

const skipOf = ({ due }: Task): TaskChange => ({ kind: "skipped", due });

/** The task becomes what its successor would have been. */
async function moveOn(tx: Tx, task: Task, repeatSlot: RepeatSlot) {
  await move(tx, task, { due: dueOfSlot(repeatSlot), repeatSlot }, skipOf(task));
  await followInstalment(tx, task.id, repeatSlot.date);
  await tickOnly(tx, task.id, []);
}

async function requireOpen(tx: Tx, taskId: string): Promise<BeforeMove> {
  const [task] = await withParts(tx.db, [await requireTask(tx.db, taskId)], "attachments");
  if (task?.status !== "open") throw refusal("due.notOpen");
  return task;
}

/** Skips the occurrences that are past. */
export async function catchUp(tx: Tx, taskId: string): Promise<BeforeMove> {
  const task = await requireOpen(tx, taskId);
  const repeatSlot = slotAfterCatchUp(task, tx.now);
  if (repeatSlot) await moveOn(tx, task, repeatSlot);
  return task;
}

/** Moves on without an entry in the Archive. The last of a series goes to Recently deleted. */
export async function skipOccurrence(tx: Tx, taskId: string): Promise<BeforeMove> {
  const task = await requireOpen(tx, taskId);
  const repeatSlot = slotAfterSkip(task, tx.now.date);
  if (repeatSlot) await moveOn(tx, task, repeatSlot);
  else {
    await recordChanges(tx, [{ taskId, change: skipOf(task) }], "app");
    await deleteTasks(tx, [task]);
  }
  return task;
}

/** Takes the due date away, and any repeat with it. */
export async function removeDue(tx: Tx, taskId: string): Promise<BeforeMove> {
  const task = await requireOpen(tx, taskId);
  await editTask(tx, taskId, { due: null });
  return task;
}

export async function undoMoveInSeries(tx: Tx, before: BeforeMove): Promise<void> {
  const { id, due, repeatRule, repeatSlot, eventMinutes, payment, steps } = before;
  const task = await requireTask(tx.db, id);
  await move(tx, task, { due, repeatRule, repeatSlot, eventMinutes }, { kind: "rescheduled", due });
  if (payment?.instalments.length) await setPayment(tx, id, payment);
  await tickOnly(
    tx,
    id,
    steps.flatMap((step) => (step.isDone ? step.id : [])),
  );
  if (task.status === "deleted") await restoreTask(tx, id);
  await updateTask(tx, task, { isUntouchedSuccessor: before.isUntouchedSuccessor });
}
