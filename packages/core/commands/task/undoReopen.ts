import { refusal } from "../../lib/refusal";
import { findUntouchedSuccessors } from "../../queries/repeat/successorQueries";
import { findTask, updateTask } from "../../rows/task/taskRows";
import type { Db, Tx } from "../../store/store";
import { createSuccessor } from "../repeat/successor";
import { completeTask } from "./completeTask";

/** What reopening a task takes away. */
export async function readDoneState(db: Db, taskId: string) {
  const [task, [next]] = await Promise.all([
    findTask(db, taskId),
    findUntouchedSuccessors(db, [taskId]),
  ]);
  return { taskId, at: task?.completedAt, nextSlot: next?.repeatSlot };
}

/** The task is done at its old time again, and its successor is due when it was. */
export async function undoReopen(
  tx: Tx,
  { taskId, at, nextSlot }: Awaited<ReturnType<typeof readDoneState>>,
): Promise<void> {
  const task = await findTask(tx.db, taskId);
  if (task?.status !== "open" || !at) throw refusal("common.changedSince");
  if (nextSlot)
    await updateTask(tx, task, { successorId: await createSuccessor(tx, task, nextSlot, 1) });
  await completeTask(tx, taskId, { at });
}
