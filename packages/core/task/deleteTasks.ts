import type { ChangeSource } from "@packages/domain/task/taskHistory";

import type { Tx } from "../store/store";
import { readLatestInstant, recordChanges } from "./taskHistory";
import { requireTask, updateTask, updateTasks } from "./taskRows";
import type { Task } from "./taskTables";

/** Moves tasks to Recently deleted, with their media. */
export async function deleteTasks(
  tx: Tx,
  targets: Pick<Task, "id" | "listId">[],
  source: ChangeSource = "app",
): Promise<void> {
  // Dated by a clock that was set back, they would be erased as soon as it is put right.
  const deletedAt = Math.max(tx.now.instant, await readLatestInstant(tx.db));
  await updateTasks(tx, targets, { status: "deleted", deletedAt });
  await recordChanges(
    tx,
    targets.map(({ id }) => ({ taskId: id, change: { kind: "deleted" } })),
    source,
  );
}

export async function restoreTask(tx: Tx, taskId: string): Promise<void> {
  const task = await requireTask(tx.db, taskId);
  if (task.status !== "deleted") return;
  await updateTask(tx, task, {
    status: task.completedAt === null ? "open" : "done",
    deletedAt: null,
  });
  await recordChanges(tx, [{ taskId, change: { kind: "restored" } }], "app");
}
